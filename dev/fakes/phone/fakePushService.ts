import type { PushService } from '@dutymark/mobile/src/services/pushService';
import { noop } from 'es-toolkit';
import type { Functions } from 'firebase/functions';

import { appendOutput, type PhoneStore } from './phoneState';
import { subscribeToDevPushes } from './subscribeToDevPushes';

export function createFakePushService(phone: PhoneStore, functions: Functions): PushService {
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

    onMessage(listener) {
      const { pushToken } = phone.getState();
      if (pushToken === null) {
        return noop;
      }
      return subscribeToDevPushes(functions, pushToken, (payload) => {
        void appendOutput(phone, 'notifications', payload);
        listener(payload);
      });
    },

    onPress: (listener) =>
      phone.subscribe(
        (state) => state.pressedNotification,
        (payload) => {
          if (payload !== null) {
            phone.setState({ pressedNotification: null });
            listener(payload);
          }
        },
        { fireImmediately: true },
      ),

    displayNotification: (payload) => appendOutput(phone, 'notifications', payload),
    replaceReminders: (reminders) => Promise.resolve(phone.setState({ reminders })),
    clearNotifications: () => Promise.resolve(phone.setState({ notifications: [], reminders: [] })),
    canScheduleExactReminders: () => Promise.resolve(true),
    openSettings: () => appendOutput(phone, 'openedUrls', 'settings:notifications'),
    openAlarmSettings: () => appendOutput(phone, 'openedUrls', 'settings:alarms'),
  };
}
