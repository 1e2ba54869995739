import type { PushPayload } from '@dutymark/domain';
import type { PushService } from '@dutymark/mobile/src/services/pushService';
import { noop } from 'es-toolkit';
import type { Functions } from 'firebase/functions';

import { appendOutput, type PhoneStore } from './phoneState';
import { subscribeToDevPushes } from './subscribeToDevPushes';

export function createFakePushService(phone: PhoneStore, functions: Functions): PushService {
  const displayNotification = (payload: PushPayload) =>
    appendOutput(phone, 'notifications', payload);

  return {
    getPermission: () => Promise.resolve(phone.getState().notificationPermission),

    requestPermission() {
      const { notificationPermission, promptResponse } = phone.getState();
      if (notificationPermission === 'undetermined') {
        phone.setState({ notificationPermission: promptResponse });
      }
      return Promise.resolve(phone.getState().notificationPermission);
    },

    getToken: () => Promise.resolve(phone.getState().pushToken),

    onMessage: (listener) =>
      phone.subscribe(
        (state) => state.notifications,
        (notifications, previous) =>
          notifications.slice(previous.length).forEach((payload) => listener(payload)),
      ),

    // The app listens for presses throughout a session, so that subscription drives the polling.
    onPress(listener) {
      const { pushToken } = phone.getState();
      const stopPolling =
        pushToken === null
          ? noop
          : subscribeToDevPushes(
              functions,
              pushToken,
              (payload) => void displayNotification(payload),
            );
      const unsubscribe = phone.subscribe(
        (state) => state.pressedNotification,
        (payload) => {
          if (payload !== null) {
            phone.setState({ pressedNotification: null });
            listener(payload);
          }
        },
        { fireImmediately: true },
      );
      return () => {
        stopPolling();
        unsubscribe();
      };
    },

    displayNotification,
    replaceReminders: (reminders) => Promise.resolve(phone.setState({ reminders })),
    clearNotifications: () => Promise.resolve(phone.setState({ notifications: [], reminders: [] })),
    canScheduleExactReminders: () => Promise.resolve(true),
    openSettings: () => appendOutput(phone, 'openedUrls', 'settings:notifications'),
    openAlarmSettings: () => appendOutput(phone, 'openedUrls', 'settings:alarms'),
  };
}
