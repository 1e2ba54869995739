import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';

import type { KeyValueStorage } from '../services/services';

/** A query whose key starts with this value is stored on the phone and survives a restart. */
export const PERSISTED_KEY_PREFIX = 'persisted';

export function getQueryCacheStorageKey(userId: string | null): string {
  return `queryCache:${userId ?? 'signedOut'}`;
}

/** Returns the props of `PersistQueryClientProvider` for one user's cache. */
export function createQueryCache(storage: KeyValueStorage, userId: string | null) {
  const client = new QueryClient({
    defaultOptions: {
      // `sendRequest` reports the offline state as an error, so nothing is paused.
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });
  client.setQueryDefaults([PERSISTED_KEY_PREFIX], { gcTime: Infinity });

  return {
    client,
    persistOptions: {
      persister: createAsyncStoragePersister({
        storage,
        key: getQueryCacheStorageKey(userId),
        throttleTime: 250,
      }),
      maxAge: Infinity,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ queryKey, state }: Query) =>
          queryKey[0] === PERSISTED_KEY_PREFIX && state.data !== undefined,
      },
    },
  };
}
