import { useEffect } from 'react';

import { useOwnMemberships } from '../../data/agencies';
import { useCurrentAgency } from '../../data/currentAgency';
import { useNotificationStatus } from '../../data/notificationStatus';
import { useServices } from '../../services/ServicesContext';
import { LocalNotifications } from './LocalNotifications';
import { useNotificationPress } from './useNotificationPress';
import { usePushTokenRegistration } from './usePushTokenRegistration';

/** Keeps the phone's notifications consistent with the user's shifts and messages. */
export function NotificationSync() {
  const { push } = useServices();
  const { member } = useCurrentAgency();
  const memberships = useOwnMemberships(member.userId).data ?? [member];
  const usesLocalNotifications = useNotificationStatus()?.usesLocalNotifications;
  usePushTokenRegistration(member.userId);
  useNotificationPress(memberships);

  useEffect(() => {
    // Triggers from before the phone had a push token would duplicate the server's pushes.
    if (usesLocalNotifications === false) {
      void push.replaceReminders([]);
    }
  }, [push, usesLocalNotifications]);

  return usesLocalNotifications ? <LocalNotifications memberships={memberships} /> : null;
}
