import { onAuthStateChanged } from 'firebase/auth';
import { useEffect } from 'react';

import type { KeyValueStorage, Services } from '../services/services';
import { hideToast, resolveConfirmation } from '../store/overlays';
import { useSessionStore, type Session } from '../store/session';
import { getQueryCacheStorageKey } from './queryCache';

const SESSION_STORAGE_KEY = 'session';

async function restoreSession(storage: KeyValueStorage): Promise<void> {
  try {
    const storedSession = await storage.getItem(SESSION_STORAGE_KEY);
    useSessionStore.setState(JSON.parse(storedSession ?? '{}') as Partial<Session>);
  } finally {
    useSessionStore.setState({ isRestored: true });
  }
}

function storeSession(
  storage: KeyValueStorage,
  { userId, selectedAgencyId }: Session,
  previous: Session,
): void {
  void storage.setItem(SESSION_STORAGE_KEY, JSON.stringify({ userId, selectedAgencyId }));
  if (previous.userId !== null && previous.userId !== userId) {
    void storage.removeItem(getQueryCacheStorageKey(previous.userId));
    hideToast();
    resolveConfirmation(false);
  }
}

/**
 * Keeps the session store equal to Firebase Auth's state. Auth can take 60 s to start on a bad
 * network, so the app renders from the stored session until Auth reports.
 */
export function useSessionSync({ firebase, storage }: Services): void {
  const isRestored = useSessionStore((state) => state.isRestored);

  useEffect(() => {
    if (!isRestored) {
      void restoreSession(storage);
      return;
    }
    const unsubscribeFromStore = useSessionStore.subscribe((session, previous) =>
      storeSession(storage, session, previous),
    );
    const unsubscribeFromAuth = onAuthStateChanged(firebase.auth, (user) =>
      useSessionStore.setState({ userId: user?.uid ?? null }),
    );
    return () => {
      unsubscribeFromStore();
      unsubscribeFromAuth();
    };
  }, [firebase, isRestored, storage]);
}
