import { buildPushPayload, MINUTE_MS } from '@dutymark/domain';
import { parseTestTime } from '@dutymark/domain/testing';

import { seedOtherAgencyShift } from '../support/clockScreen';
import { expect, test } from '../support/fixtures';
import { seedMessages } from '../support/seedMessages';

const PUSH_TOKEN = 'token-1';

async function expectStoredToken(agency, expectedToken) {
  const userReference = agency.rootCollections.users.doc(agency.worker.userId);
  await expect.poll(async () => (await userReference.get()).data().pushToken).toBe(expectedToken);
}

function pollNotificationTitles(phone) {
  return expect.poll(async () => (await phone.getState()).notifications.map(({ title }) => title));
}

function pollReminderTitles(phone) {
  return expect.poll(async () =>
    (await phone.getState()).reminders.map(({ payload }) => payload.title),
  );
}

async function readPayload(agency, expectedTopic) {
  const messages = await agency.readCollection('messages');
  return buildPushPayload(messages.find(({ topic }) => topic === expectedTopic));
}

test('acceptance check 7: a late shift shows Late and sends the worker a push', async ({
  agency,
  openPhone,
  server,
}) => {
  await agency.seedShift();
  const workerPhone = await openPhone(agency.worker, { pushToken: PUSH_TOKEN });
  const adminPhone = await openPhone(agency.owner);
  await expect(adminPhone.getByRole('heading', 'Scheduled · 1')).toBeVisible();
  await expectStoredToken(agency, PUSH_TOKEN);
  await workerPhone.page.waitForResponse(/listDevPushes/);

  await server.setTime('2027-01-12T09:06');
  await server.runJobs();

  await expect(adminPhone.getByRole('heading', 'Late · 1')).toBeVisible();
  await pollNotificationTitles(workerPhone).toEqual(['You’re late to clock in']);
  await expect(adminPhone.getButton('Inbox, 1 unread')).toBeVisible();
  expect((await server.listDeliveries()).emails).toMatchObject([
    { to: agency.owner.email, subject: 'Harbour Care: Amara Obi is late' },
  ]);
});

test('registers the push token after the explained permission request', async ({
  agency,
  openPhone,
}) => {
  const phone = await openPhone(agency.worker, {
    pushToken: PUSH_TOKEN,
    notificationPermission: 'undetermined',
  });

  await phone.pressButton('Turn on notifications');

  await expectStoredToken(agency, PUSH_TOKEN);
  await expect(phone.getText('Never miss a clock-in')).toBeHidden();
});

test('a dismissed permission prompt stays dismissed after a restart', async ({
  agency,
  openPhone,
}) => {
  const phone = await openPhone(agency.worker, { notificationPermission: 'undetermined' });
  await phone.pressButton('Not now');
  await phone.page.waitForFunction(() => JSON.stringify(localStorage).includes('PromptDismissed'));

  await phone.restartApp();

  await expect(phone.getText('No shifts assigned.')).toBeVisible();
  await expect(phone.getText('Never miss a clock-in')).toBeHidden();
});

test('an admin turns off alert emails', async ({ agency, openPhone }) => {
  const phone = await openPhone(agency.owner);
  await phone.openTab('Agency');
  await phone.pressButton(/Account/);

  await phone.getByRole('switch', 'Alert emails').click();

  await expect(phone.getByRole('switch', 'Alert emails')).not.toBeChecked();
  expect(await agency.readDocument('memberships', agency.owner.id)).toMatchObject({
    isAlertEmailEnabled: false,
  });
});

test('with permission denied, a reminder appears only in the inbox', async ({
  agency,
  openPhone,
  server,
}) => {
  await agency.seedShift({ startAt: parseTestTime('2027-01-12T09:50') });
  const phone = await openPhone(agency.worker, { pushToken: PUSH_TOKEN });
  await expectStoredToken(agency, PUSH_TOKEN);
  await phone.setState({ notificationPermission: 'denied' });
  await phone.returnToForeground();
  await expectStoredToken(agency, null);

  await server.runJobs();

  await phone.openTab('Inbox');
  await expect(phone.getText('Your shift starts at 09:50')).toBeVisible();
  expect(await server.listDeliveries()).toEqual({ emails: [], pushes: [] });
  expect(await phone.getState()).toMatchObject({ notifications: [], reminders: [] });
});

test('a tap on an auto clock-out opens the time request from a cold start', async ({
  agency,
  openPhone,
  server,
}) => {
  await agency.clockIn((await agency.seedShift()).id);
  await server.setTime('2027-01-12T21:30');
  await server.runJobs();
  const pressedNotification = await readPayload(agency, 'auto_clock_out');

  const phone = await openPhone(agency.worker, { pressedNotification });

  await expect(phone.getButton('Send request')).toBeVisible();
  await expect
    .poll(() => agency.readDocument('messages', pressedNotification.messageId))
    .toMatchObject({ readAt: expect.any(Number) });
});

test('a tap on an admin message leaves the Clock screen for the inbox', async ({
  agency,
  openPhone,
}) => {
  await agency.seedShift();
  await seedMessages(agency, agency.worker, [{}]);
  const phone = await openPhone(agency.worker);
  await expect(phone.getButton('Clock in')).toBeVisible();

  await phone.setState({ pressedNotification: await readPayload(agency, 'announcement') });

  await expect(phone.getButton(/^Unread: Message from Priya Nair/)).toBeVisible();
});

test.describe('without a push token', () => {
  test('local reminders follow a clock-in and are not displayed twice', async ({
    agency,
    openPhone,
    server,
  }) => {
    await server.setTime('2027-01-12T07:30');
    const shift = await agency.seedShift();
    const phone = await openPhone(agency.worker, { pushToken: null });
    await pollReminderTitles(phone).toEqual([
      'Your shift starts at 09:00',
      'Time to clock in',
      'You’re late to clock in',
    ]);
    const [firstReminder] = (await phone.getState()).reminders;
    expect((firstReminder.triggerAt - Date.now()) / MINUTE_MS).toBeCloseTo(30, 0);

    await server.setTime('2027-01-12T08:45');
    await server.runJobs();
    await agency.clockIn(shift.id);
    await seedMessages(agency, agency.worker, [{}]);

    expect(await readPayload(agency, 'shift_reminder')).toEqual(firstReminder.payload);
    await pollReminderTitles(phone).toEqual(['Remember to clock out']);
    await pollNotificationTitles(phone).toEqual(['Message from Priya Nair']);
  });

  test('a reminder of a second agency is scheduled and opens its shift', async ({
    agency,
    openPhone,
  }) => {
    await agency.seedShift({ startAt: parseTestTime('2027-01-12T14:00') });
    await seedOtherAgencyShift(agency.worker, { startAt: parseTestTime('2027-01-12T11:00') });
    const phone = await openPhone(agency.worker, { pushToken: null });
    await expect(phone.getText(/^Harbour Care/)).toBeVisible();
    await pollReminderTitles(phone).toHaveLength(6);
    const { reminders } = await phone.getState();

    await phone.setState({
      pressedNotification: reminders.find(({ payload }) => payload.agencyId === 'zenith').payload,
    });

    await expect(phone.getByRole('heading', 'Dock Gate')).toBeVisible();
    await expect(phone.getButton('Clock in')).toBeVisible();
    await pollReminderTitles(phone).toHaveLength(6);
  });
});
