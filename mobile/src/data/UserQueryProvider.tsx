import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactNode } from 'react';

import type { KeyValueStorage } from '../services/services';
import { useServices } from '../services/ServicesContext';
import { useSessionStore } from '../store/session';
import { createQueryCache } from './queryCache';

/** Drops a throttled write that fires after `userId` signed out and their cache was removed. */
function restrictWritesToSession(storage: KeyValueStorage, userId: string | null): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    async setItem(key, value) {
      if (useSessionStore.getState().userId === userId) {
        await storage.setItem(key, value);
      }
    },
  };
}

/** Render with `key={userId}`, so that no cache or component state passes between users. */
export function UserQueryProvider({
  userId,
  children,
}: {
  userId: string | null;
  children: ReactNode;
}) {
  const { storage } = useServices();
  const [queryCache] = useState(() =>
    createQueryCache(restrictWritesToSession(storage, userId), userId),
  );
  return <PersistQueryClientProvider {...queryCache}>{children}</PersistQueryClientProvider>;
}
