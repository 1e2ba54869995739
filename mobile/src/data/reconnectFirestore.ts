import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

import { useConnectivityStore } from '../store/connectivity';

/** Opens a new connection, on which the server confirms every listener again. */
export function reconnectFirestore(firestore: Firestore): void {
  if (useConnectivityStore.getState().isOnline) {
    void disableNetwork(firestore);
    void enableNetwork(firestore);
  }
}
