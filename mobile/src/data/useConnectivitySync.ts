import { onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { useEffect } from 'react';

import type { Services } from '../services/services';
import { useConnectivityStore } from '../store/connectivity';

/** Passes connectivity changes to the store, React Query and Firestore. */
export function useConnectivitySync({ connectivity, firebase }: Services): void {
  useEffect(
    () =>
      connectivity.subscribe((isOnline) => {
        if (isOnline === useConnectivityStore.getState().isOnline) {
          return;
        }
        useConnectivityStore.setState({ isOnline });
        onlineManager.setOnline(isOnline);
        // Firestore gets no connectivity events on a phone and would back off for up to 60 s.
        void (isOnline ? enableNetwork : disableNetwork)(firebase.firestore);
      }),
    [connectivity, firebase],
  );
}
