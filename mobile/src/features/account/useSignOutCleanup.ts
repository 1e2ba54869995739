import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { callFunction } from '../../data/callFunction';
import type { Services } from '../../services/services';
import { useServices } from '../../services/ServicesContext';
import { useSessionStore } from '../../store/session';

/** The id of the last user who may have registered this phone's push token. */
const PUSH_USER_STORAGE_KEY = 'pushUserId';

async function releasePreviousPushToken(
  { firebase, push, storage }: Services,
  userId: string | null,
): Promise<null> {
  const previousUserId = await storage.getItem(PUSH_USER_STORAGE_KEY);
  const pushToken = await push.getToken();
  if (previousUserId !== null && previousUserId !== userId && pushToken !== null) {
    await callFunction(firebase.functions, 'releasePushToken', {
      userId: previousUserId,
      pushToken,
    });
  }
  // Another user can have signed in during the request.
  if (useSessionStore.getState().userId === userId) {
    await (userId === null
      ? storage.removeItem(PUSH_USER_STORAGE_KEY)
      : storage.setItem(PUSH_USER_STORAGE_KEY, userId));
  }
  return null;
}

/**
 * Stops the previous user's notifications, however their session ended. After an offline sign-out
 * the push token is released on reconnection, also across a restart.
 */
export function useSignOutCleanup(userId: string | null): void {
  const services = useServices();

  useEffect(
    () =>
      useSessionStore.subscribe((session, previous) => {
        if (previous.userId !== null && previous.userId !== session.userId) {
          void services.push.clearNotifications();
        }
      }),
    [services],
  );

  useQuery({
    queryKey: ['pushTokenRelease'],
    queryFn: () => releasePreviousPushToken(services, userId),
    networkMode: 'online',
    retry: true,
    staleTime: Infinity,
  });
}
