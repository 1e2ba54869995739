import { hashKey, skipToken, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import {
  onSnapshot,
  queryEqual,
  refEqual,
  type DocumentReference,
  type FirestoreError,
  type Query,
} from 'firebase/firestore';
import { useEffect, useEffectEvent, useReducer, useState } from 'react';

import { useIsOnline } from '../store/connectivity';
import { OFFLINE_ERROR } from './errors';
import { PERSISTED_KEY_PREFIX } from './queryCache';
import { reconnectFirestore } from './reconnectFirestore';
import { superviseListener, type SnapshotHandler } from './superviseListener';

export interface LiveResult<Data> {
  /** The last result that the server confirmed; undefined before the first. */
  data: Data | undefined;
  /** Why the result is not live. With `data`, it means that the data is stale. */
  error: Error | null;
  /** Device time at which `data` was last known to be current. */
  updatedAt: number;
  /** Replaces the listener. */
  refetch: () => void;
}

interface LiveQueryOptions<Source> {
  /** Identifies the cached result. Include the agency id and each parameter of `source`. */
  key: QueryKey;
  /** Null disables the listener. */
  source: Source | null;
  /** Stores the result on the phone. The set of persisted keys must be bounded. */
  isPersisted?: boolean;
  /** Keeps listening, but a snapshot does not re-render the component. */
  isHidden?: boolean;
}

type LiveSource = Query<unknown> | DocumentReference<unknown>;

function isSameSource(first: LiveSource | null, second: LiveSource | null): boolean {
  if (first === null || second === null) {
    return first === second;
  }
  if (first.type === 'document') {
    return second.type === 'document' && refEqual(first, second);
  }
  return second.type !== 'document' && queryEqual(first, second);
}

/** Returns the same object for as long as `source` describes the same query or document. */
function useStableSource(source: LiveSource | null): LiveSource | null {
  const [stableSource, setStableSource] = useState(source);
  if (!isSameSource(source, stableSource)) {
    setStableSource(source);
  }
  return stableSource;
}

function listenToSource(
  source: LiveSource,
  onData: SnapshotHandler,
  onError: (error: FirestoreError) => void,
): () => void {
  const options = { includeMetadataChanges: true };
  return source.type === 'document'
    ? onSnapshot(
        source,
        options,
        (snapshot) => onData(snapshot.data() ?? null, snapshot.metadata),
        onError,
      )
    : onSnapshot(
        source,
        options,
        ({ docs, metadata }) =>
          onData(
            docs.map((document) => document.data()),
            metadata,
          ),
        onError,
      );
}

/** Feeds React Query from a snapshot listener. A document that does not exist gives null. */
export function useLiveQuery<Document>(
  options: LiveQueryOptions<Query<Document>>,
): LiveResult<Document[]>;
export function useLiveQuery<Document>(
  options: LiveQueryOptions<DocumentReference<Document>>,
): LiveResult<Document | null>;
export function useLiveQuery({
  key,
  source,
  isPersisted,
  isHidden,
}: LiveQueryOptions<LiveSource>): LiveResult<unknown> {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const stableSource = useStableSource(source);
  const queryKey = isPersisted ? [PERSISTED_KEY_PREFIX, ...key] : key;
  const queryHash = hashKey(queryKey);
  const { data, dataUpdatedAt } = useQuery({
    queryKey,
    queryFn: skipToken,
    notifyOnChangeProps: isHidden ? [] : undefined,
  });
  const [listenerError, setListenerError] = useState<Error | null>(null);
  const [attemptCount, refetch] = useReducer((count: number) => count + 1, 0);
  const getQueryKey = useEffectEvent(() => queryKey);

  useEffect(() => {
    if (stableSource === null) {
      return;
    }
    const listenerKey = getQueryKey();
    const stopListener = superviseListener({
      startListener: (onData, onError) =>
        listenToSource(stableSource, onData, (error) => {
          onError(error);
          // A denial can mean that the membership has ended, so its listener must be confirmed now.
          if (error.code === 'permission-denied') {
            reconnectFirestore(stableSource.firestore);
          }
        }),
      hasStoredData: () => queryClient.getQueryData(listenerKey) !== undefined,
      onServerData: (serverData) => queryClient.setQueryData(listenerKey, serverData),
      // Writing the same data updates only `dataUpdatedAt`.
      onLiveEnd: () => queryClient.setQueryData(listenerKey, (storedData: unknown) => storedData),
      onErrorChange: setListenerError,
    });
    return () => {
      stopListener();
      setListenerError(null);
    };
  }, [attemptCount, queryClient, queryHash, stableSource]);

  return {
    data,
    error: isOnline ? listenerError : OFFLINE_ERROR,
    updatedAt: dataUpdatedAt,
    refetch,
  };
}
