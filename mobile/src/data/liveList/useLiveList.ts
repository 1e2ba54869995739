import { MINUTE_MS, SECOND_MS } from '@dutymark/domain';
import { useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { REQUEST_TIMEOUT_MS, sendRequest } from '../callFunction';
import { AppError, getErrorDetails } from '../errors';
import { useLiveQuery, type LiveResult } from '../useLiveQuery';
import { fetchListState, type ListSource } from './fetchListState';
import { buildLatestWritesQuery } from './listQueries';
import { applyLatestWrites, hasMissedWrites, type ListDocument, type ListState } from './listState';

const FETCH_TIMEOUT_MS = 2 * MINUTE_MS;
const RETRY_INTERVAL_MS = 15 * SECOND_MS;
const MAX_LAG_MS = 5 * SECOND_MS;

const SLOW_FETCH_ERROR = new AppError('timeout', 'Timed out waiting for the fetch of a list.');

export interface LiveListOptions<Document> extends ListSource<Document> {
  isEnabled?: boolean;
}

/** The prefix of the query key of each cached `ListState` of `collection`. */
export function getListKeyPrefix({ path }: { path: string }): QueryKey {
  return ['liveList', path];
}

export function getListKey<Document>({ collection, filter }: ListSource<Document>): QueryKey {
  return [...getListKeyPrefix(collection), ...filter.key];
}

export function isListTooLarge(error: Error | null): boolean {
  return getErrorDetails(error).reason === 'list_too_large';
}

/** Returns an error once `isWaiting` has held for `timeoutMs` without a change of `updatedAt`. */
function useSlowFetchError(isWaiting: boolean, timeoutMs: number, updatedAt: number): Error | null {
  const [error, setError] = useState<Error | null>(null);
  useEffect(() => {
    if (!isWaiting) {
      return;
    }
    const timer = setTimeout(() => setError(SLOW_FETCH_ERROR), timeoutMs);
    return () => {
      clearTimeout(timer);
      setError(null);
    };
  }, [isWaiting, timeoutMs, updatedAt]);
  return error;
}

/**
 * A live, unordered list that grows with the agency; only admins can read it. The full SDK spends
 * milliseconds on each document of a listener's result, so the list is fetched once and then kept
 * current by a small listener on the collection's latest writes.
 *
 * That listener never delivers a write that commits after `LATEST_WRITE_COUNT` later ones, so
 * screens use `useReconciledList`, which finds it.
 */
export function useLiveList<Document extends ListDocument>({
  isEnabled = true,
  isHidden,
  ...source
}: LiveListOptions<Document> & { isHidden: boolean }): LiveResult<Document[]> {
  const queryClient = useQueryClient();
  const listKey = getListKey(source);
  const listenerKey = ['latestWrites', source.collection.path];
  // Components share both results, so updates read the cache and not the values of one render.
  const getListQuery = () => queryClient.getQueryState<ListState<Document>>(listKey);
  const getLatestWrites = () => queryClient.getQueryData<Document[]>(listenerKey) ?? [];

  const listener = useLiveQuery({
    key: listenerKey,
    source: isEnabled ? buildLatestWritesQuery(source.collection) : null,
    isHidden,
  });
  const isActive = isEnabled && !isHidden && listener.data !== undefined;

  const { data, dataUpdatedAt, error, isFetching, refetch } = useQuery({
    queryKey: listKey,
    queryFn: () =>
      sendRequest(
        () => fetchListState(source, getListQuery()?.data, getLatestWrites()),
        FETCH_TIMEOUT_MS,
      ),
    enabled: ({ state }) => isActive && !isListTooLarge(state.error),
    staleTime: Infinity,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
    // `applyWrites` already keeps unchanged documents, without comparing their fields.
    structuralSharing: false,
    notifyOnChangeProps: isHidden ? [] : undefined,
  });
  const isLagging = data !== undefined && data.latestWrites !== listener.data;
  const slowFetchError = useSlowFetchError(
    isActive && isFetching && (data === undefined || isLagging),
    data === undefined ? REQUEST_TIMEOUT_MS : MAX_LAG_MS,
    dataUpdatedAt,
  );

  useEffect(() => {
    const { data: state, status, fetchStatus } = getListQuery() ?? {};
    // A running fetch would overwrite the update, and the update would clear a failed one's error.
    if (!isActive || state === undefined || fetchStatus !== 'idle' || status === 'error') {
      return;
    }
    const latestWrites = getLatestWrites();
    if (hasMissedWrites(state, latestWrites)) {
      void refetch();
    } else if (state.latestWrites !== latestWrites) {
      const { matchesDocument } = source.filter;
      queryClient.setQueryData(listKey, applyLatestWrites(state, latestWrites, matchesDocument));
    }
  });

  return {
    data: data?.documents,
    error: listener.error ?? error ?? slowFetchError,
    updatedAt: error || isLagging ? dataUpdatedAt : listener.updatedAt,
    refetch() {
      listener.refetch();
      if (data === undefined && slowFetchError) {
        // `refetch` would keep waiting for the first request.
        void queryClient.resetQueries({ queryKey: listKey, exact: true });
      } else if (isActive) {
        void refetch({ cancelRefetch: false });
      }
    },
  };
}
