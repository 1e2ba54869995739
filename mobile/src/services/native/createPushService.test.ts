import { MINUTE_MS } from '@dutymark/domain';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { delay, range } from 'es-toolkit';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { createMemoryStorage } from '../../testing/createMemoryStorage';
import { describePlatform } from '../../testing/describePlatform';
import { createPushService } from './createPushService';

// The library's JavaScript, including its validators, runs over a fake of its native module.
jest.mock('@notifee/react-native', () => {
  const { createFakeNotifeeModule } = jest.requireActual('../../testing/createFakeNotifeeModule');
  jest.requireActual('react-native').NativeModules.NotifeeApiModule = createFakeNotifeeModule();
  return jest.requireActual('@notifee/react-native');
});

const nativeModule = NativeModules.NotifeeApiModule;
const PAYLOAD = {
  messageId: 'message',
  agencyId: 'agency',
  topic: 'announcement',
  title: 'Harbour Care',
  body: 'Use the side door.',
  shiftId: null,
};
let service;

function buildReminder(messageId, minuteOffset) {
  return { payload: { ...PAYLOAD, messageId }, triggerAt: Date.now() + minuteOffset * MINUTE_MS };
}

const listTriggerIds = () => [...nativeModule.triggers.keys()];

async function displayPayload(payload = PAYLOAD) {
  await service.displayNotification(payload);
  return nativeModule.notifications.at(-1);
}

function emitEvent(type, notification) {
  DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail: { notification } });
}

beforeEach(() => {
  nativeModule.resetState();
  service = createPushService(createMemoryStorage());
});

describe('replaceReminders', () => {
  test('cancels the triggers that are no longer listed and ignores past reminders', async () => {
    await service.replaceReminders([buildReminder('removed', 10), buildReminder('kept', 20)]);

    await service.replaceReminders([buildReminder('kept', 20), buildReminder('past', -1)]);

    expect(listTriggerIds()).toEqual(['kept']);
  });

  test('schedules only the nearest 50', async () => {
    await service.replaceReminders(
      range(70, 0, -1).map((index) => buildReminder(`${index}`, index)),
    );

    expect(listTriggerIds()).toEqual(range(1, 51).map(String));
  });

  test.each([
    ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    ...(Platform.OS === 'android' ? [['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE']] : []),
  ])('with the alarm setting %s uses %s', async (alarmSetting, expectedAlarmType) => {
    nativeModule.settings.android.alarm = AndroidNotificationSetting[alarmSetting];

    await service.replaceReminders([buildReminder('reminder', 10)]);

    const { alarmManager } = nativeModule.triggers.get('reminder');
    expect(alarmManager.type).toBe(AlarmType[expectedAlarmType]);
  });
});

test('clearNotifications also removes the triggers of a concurrent replaceReminders', async () => {
  await displayPayload();

  await Promise.all([
    service.replaceReminders([buildReminder('reminder', 10)]),
    service.clearNotifications(),
  ]);

  expect(listTriggerIds()).toEqual([]);
  expect(nativeModule.notifications).toEqual([]);
});

test('displays and schedules nothing without the permission', async () => {
  nativeModule.settings.authorizationStatus = AuthorizationStatus.DENIED;

  await service.replaceReminders([buildReminder('reminder', 10)]);

  expect(listTriggerIds()).toEqual([]);
  expect(await displayPayload()).toBeUndefined();
});

test('escapes the body on Android, where it is HTML', async () => {
  const body = '<b>Ratio</b> 1 < 2\nThanks';

  const notification = await displayPayload({ ...PAYLOAD, body });

  expect(notification.body).toBe(
    Platform.select({ ios: body, android: '&lt;b&gt;Ratio&lt;/b&gt; 1 &lt; 2<br>Thanks' }),
  );
});

test('onMessage reports deliveries until it is unsubscribed', async () => {
  const listener = jest.fn();
  const unsubscribe = service.onMessage(listener);
  const notification = await displayPayload();

  emitEvent(EventType.DELIVERED, notification);
  emitEvent(EventType.DISMISSED, notification);
  unsubscribe();
  emitEvent(EventType.DELIVERED, notification);

  expect(listener.mock.calls).toEqual([[PAYLOAD]]);
});

describe('onPress', () => {
  async function listReportedPresses() {
    const listener = jest.fn();
    service.onPress(listener);
    await delay(0);
    return listener.mock.calls.flat();
  }

  test('reports the notification that launched the app', async () => {
    nativeModule.initialNotification = { notification: await displayPayload() };

    expect(await listReportedPresses()).toEqual([PAYLOAD]);
  });

  test('reports once a press that is both an event and the initial notification', async () => {
    const notification = await displayPayload();
    nativeModule.initialNotification = { notification };
    emitEvent(EventType.PRESS, notification);

    expect(await listReportedPresses()).toEqual([PAYLOAD]);
  });

  test('reports a press that arrived in the background', async () => {
    const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
    service = createPushService(createMemoryStorage());
    const [handleEvent] = onBackgroundEvent.mock.lastCall;

    await handleEvent({ type: EventType.PRESS, detail: { notification: await displayPayload() } });

    expect(await listReportedPresses()).toEqual([PAYLOAD]);
  });
});

describePlatform('ios', () => {
  test.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('status %s is %s', async (status, expectedPermission) => {
    nativeModule.settings.authorizationStatus = AuthorizationStatus[status];

    expect(await service.getPermission()).toBe(expectedPermission);
  });
});

describePlatform('android', () => {
  test.each([
    [33, 'undetermined'],
    [32, 'denied'],
  ])('status DENIED on API level %d is %s before a request', async (apiLevel, expected) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    nativeModule.settings.authorizationStatus = AuthorizationStatus.DENIED;

    expect(await service.getPermission()).toBe(expected);
    expect(await service.requestPermission()).toBe('denied');
  });
});
