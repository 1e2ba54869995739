import type { PushPayload } from '@dutymark/domain';
import { lightColors } from '@dutymark/theme';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { difference, escape, Mutex, sortBy } from 'es-toolkit';
import { Linking, Platform } from 'react-native';

import type { LocalReminder, NotificationPermission, PushService } from '../pushService';
import type { KeyValueStorage } from '../services';
import { createPressDispatcher } from './createPressDispatcher';

const CHANNEL = {
  id: 'messages',
  name: 'Shift reminders and messages',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
/** iOS keeps 64 triggers; Notifee documents a limit of 50 for Android. */
const MAX_TRIGGER_COUNT = 50;
/** Android 13, the first version with a notification permission prompt. */
const PERMISSION_PROMPT_API_LEVEL = 33;
const PERMISSION_REQUESTED_KEY = 'hasRequestedNotificationPermission';

/** Notifee renders text as HTML on Android. */
function formatText(text: string): string {
  return Platform.OS === 'android' ? escape(text).replaceAll('\n', '<br>') : text;
}

function buildNotification(payload: PushPayload): Notification {
  const body = formatText(payload.body);
  return {
    id: payload.messageId,
    title: formatText(payload.title),
    body,
    // Notifee refuses null values in `data`.
    data: { payload: JSON.stringify(payload) },
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      color: lightColors.accent,
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
    ios: { sound: 'default' },
  };
}

function emitPayload(
  notification: Notification | undefined,
  listener: (payload: PushPayload) => void,
): void {
  const payloadJson = notification?.data?.payload;
  if (typeof payloadJson === 'string') {
    listener(JSON.parse(payloadJson) as PushPayload);
  }
}

async function canScheduleExactReminders(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function reconcileTriggers(reminders: LocalReminder[]): Promise<void> {
  const nearestReminders = sortBy(reminders, ['triggerAt'])
    .filter(({ triggerAt }) => triggerAt > Date.now())
    .slice(0, MAX_TRIGGER_COUNT);
  const obsoleteIds = difference(
    await notifee.getTriggerNotificationIds(),
    nearestReminders.map(({ payload }) => payload.messageId),
  );
  await Promise.all(obsoleteIds.map((id) => notifee.cancelTriggerNotification(id)));

  await notifee.createChannel(CHANNEL);
  // Without the alarm permission, Android drops an exact trigger and reports no error.
  const alarmType = (await canScheduleExactReminders())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  for (const { payload, triggerAt } of nearestReminders) {
    // Notifee throws for a `timestamp` that passed during the preceding calls.
    if (triggerAt > Date.now()) {
      await notifee.createTriggerNotification(buildNotification(payload), {
        type: TriggerType.TIMESTAMP,
        timestamp: triggerAt,
        alarmManager: { type: alarmType },
      });
    }
  }
}

/** Local notifications only: there is no push vendor. This is the only module that uses Notifee. */
export function createPushService(storage: KeyValueStorage): PushService {
  const pressDispatcher = createPressDispatcher();
  const triggerMutex = new Mutex();

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      emitPayload(detail.notification, pressDispatcher.dispatchPress);
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));

  async function getPermission(): Promise<NotificationPermission> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return 'granted';
    }
    // Android reports `DENIED` before the first request too.
    const canPrompt =
      Platform.OS === 'android' && Platform.Version >= PERMISSION_PROMPT_API_LEVEL
        ? (await storage.getItem(PERMISSION_REQUESTED_KEY)) === null
        : authorizationStatus === AuthorizationStatus.NOT_DETERMINED;
    return canPrompt ? 'undetermined' : 'denied';
  }

  async function replaceReminders(reminders: LocalReminder[]): Promise<void> {
    await triggerMutex.acquire();
    try {
      await reconcileTriggers((await getPermission()) === 'granted' ? reminders : []);
    } finally {
      triggerMutex.release();
    }
  }

  return {
    getPermission,
    replaceReminders,
    canScheduleExactReminders,
    getToken: () => Promise.resolve(null),
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

    async requestPermission() {
      await notifee.requestPermission();
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermission();
    },

    onMessage: (listener) =>
      notifee.onForegroundEvent(({ type, detail }) => {
        if (type === EventType.DELIVERED) {
          emitPayload(detail.notification, listener);
        }
      }),

    onPress(listener) {
      void notifee
        .getInitialNotification()
        .then((initial) => emitPayload(initial?.notification, pressDispatcher.dispatchPress));
      return pressDispatcher.subscribe(listener);
    },

    async displayNotification(payload) {
      if ((await getPermission()) === 'granted') {
        await notifee.createChannel(CHANNEL);
        await notifee.displayNotification(buildNotification(payload));
      }
    },

    async clearNotifications() {
      await replaceReminders([]);
      await notifee.cancelDisplayedNotifications();
    },
  };
}
