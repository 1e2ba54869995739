import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../services/ServicesContext';
import { useAction } from './useAction';

const QUERY_KEY = ['notificationStatus'];

/** The phone's notification settings, read again on each return to the foreground. */
export function useNotificationStatus() {
  const { push } = useServices();
  return useQuery({
    queryKey: QUERY_KEY,
    async queryFn() {
      const permission = await push.getPermission();
      const pushToken = permission === 'granted' ? await push.getToken() : null;
      return {
        permission,
        pushToken,
        /** Without a push token, the app displays messages and schedules reminders itself. */
        usesLocalNotifications: permission === 'granted' && pushToken === null,
        canScheduleExactReminders: await push.canScheduleExactReminders(),
      };
    },
  }).data;
}

/** Shows the system's permission prompt. */
export function useRequestNotificationPermission() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  return useAction(async () => {
    await push.requestPermission();
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  });
}
