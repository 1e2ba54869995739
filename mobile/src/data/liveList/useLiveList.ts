import { MINUTE_MS, SECOND_MS } from '@dutymark/domain';
import { useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import type { CollectionReference } from 'firebase/firestore';
import { useEffect } from 'react';

import { sendRequest } from '../callFunction';
import { getErrorDetails } from '../errors';
import { useLiveQuery, type LiveResult } from '../useLiveQuery';
import {
  buildLatestWritesQuery,
  buildListQuery,
  buildMissedWritesQuery,
  fetchDocuments,
  type ListFilter,
} from './listQueries';
import {
  applyWrites,
  getLatestWriteTime,
  hasMissedWrites,
  type ListDocument,
  type ListState,
} from './listState';

const FETCH_TIMEOUT_MS = 2 * MINUTE_MS;
const RETRY_INTERVAL_MS = 15 * SECOND_MS;

export interface LiveListOptions<Document> {
  collection: CollectionReference<Document>;
  filter: ListFilter<Document>;
  isEnabled?: boolean;
}

/** The prefix of the query key of each cached `ListState` of `collection`. */
export function getListKeyPrefix({ path }: { path: string }): QueryKey {
  return ['liveList', path];
}

export function getListKey<Document>({ collection, filter }: LiveListOptions<Document>): QueryKey {
  return [...getListKeyPrefix(collection), ...filter.key];
}

/** Fetches once, and again only after a failure that a retry can fix. */
function useFetchedOnce<Data>(key: QueryKey, isEnabled: boolean, fetchData: () => Promise<Data>) {
  return useQuery({
    queryKey: key,
    queryFn: () => sendRequest(fetchData, FETCH_TIMEOUT_MS),
    enabled: ({ state }) => isEnabled && getErrorDetails(state.error).reason !== 'list_too_large',
    staleTime: Infinity,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
    // `applyWrites` already keeps unchanged documents, without comparing their fields.
    structuralSharing: false,
  });
}

/**
 * A live, unordered list that grows with the agency; only admins can read it. The full SDK spends
 * milliseconds on each document of a listener's result, so the list is fetched once and then kept
 * current by a small listener on the collection's latest writes.
 */
export function useLiveList<Document extends ListDocument>({
  collection,
  filter,
  isEnabled = true,
  isHidden,
}: LiveListOptions<Document> & { isHidden?: boolean }): LiveResult<Document[]> {
  const queryClient = useQueryClient();
  const key = getListKey({ collection, filter });

  const listener = useLiveQuery({
    key: ['latestWrites', collection.path],
    source: isEnabled ? buildLatestWritesQuery(collection) : null,
    isHidden,
  });
  const latestWrites = isEnabled ? listener.data : undefined;

  // The cursor is taken before the fetch, so a write that the fetch misses is applied afterwards.
  const list = useFetchedOnce<ListState<Document>>(key, latestWrites !== undefined, async () => ({
    cursor: getLatestWriteTime(latestWrites ?? []),
    documents: await fetchDocuments(buildListQuery(collection, filter.constraint)),
  }));
  const storedState = list.data;

  const cursor = storedState?.cursor ?? Infinity;
  const isBehind = hasMissedWrites(cursor, latestWrites ?? []);
  const missedWritesKey = ['missedWrites', collection.path, isBehind && cursor];
  const missedWrites = useFetchedOnce(missedWritesKey, isBehind, () =>
    fetchDocuments(buildMissedWritesQuery(collection, cursor)),
  );

  const writes = isBehind ? missedWrites.data : latestWrites;
  const state = storedState && applyWrites(storedState, writes ?? [], filter.matchesDocument);
  useEffect(() => {
    // A fetch can replace the stored state between the render and this effect.
    if (state !== storedState && queryClient.getQueryData(key) === storedState) {
      queryClient.setQueryData(key, state);
    }
  });

  const fetchError = list.error ?? missedWrites.error;
  return {
    data: state?.documents,
    error: listener.error ?? fetchError,
    updatedAt: fetchError ? list.dataUpdatedAt : listener.updatedAt,
    refetch() {
      listener.refetch();
      if (latestWrites !== undefined) {
        void list.refetch({ cancelRefetch: false });
      }
    },
  };
}
