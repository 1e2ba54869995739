import { skipToken, useQuery } from '@tanstack/react-query';
import { doc, getDocFromServer, updateDoc } from 'firebase/firestore';

import { getRootCollections } from '../../data/collections';
import { useNotificationStatus } from '../../data/notificationStatus';
import { useServices } from '../../services/ServicesContext';

/**
 * Stores this phone's push token, or null without permission, on the document of `userId`. It runs
 * again on foreground and on reconnect, so the most recently used phone receives the pushes.
 */
export function usePushTokenRegistration(userId: string): void {
  const { firestore } = useServices().firebase;
  const status = useNotificationStatus();

  async function registerPushToken(pushToken: string | null): Promise<string | null> {
    const userReference = doc(getRootCollections(firestore).users, userId);
    const user = (await getDocFromServer(userReference)).data();
    if (user?.pushToken !== pushToken) {
      await updateDoc(userReference, { pushToken });
    }
    return pushToken;
  }

  useQuery({
    queryKey: ['registeredPushToken', status?.pushToken],
    queryFn: status ? () => registerPushToken(status.pushToken) : skipToken,
  });
}
