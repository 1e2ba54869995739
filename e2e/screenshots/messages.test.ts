import { parseTestTime, TEST_NOW } from '@dutymark/domain/testing';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { seedMessages } from '../support/seedMessages';

const LONG_BODY =
  'The car park at Oak House is being resurfaced from Wednesday to Friday. Please park on Mill Lane and come in through gate 2.\n\nThe gate code is on the board in the staff room. Allow five extra minutes, and call me if you have any trouble getting in.\n\nThanks, Priya';
const LONG_NAME = 'Maria-Magdalena Featherstonehaugh-Okonkwo';

// Each row: local time sent, topic, title, body.
const STAFF_MESSAGES = [
  ['12T08:42', 'announcement', 'Message from Priya Nair', LONG_BODY],
  ['12T08:00', 'shift_reminder', 'Your shift starts at 09:00', 'Oak House, 09:00 – 17:30.'],
  [
    '11T16:20',
    'shift_offer',
    '1 shift available to claim',
    'Thu 14 Jan, 14:00 – 22:00 at Elm Lodge',
  ],
  [
    '11T10:05',
    'adjustment',
    'Your hours changed by +30 min',
    'Fri 8 Jan at Oak House now pays 8h 30m. Priya Nair: “Stayed for handover”',
  ],
  [
    '08T17:45',
    'clock_out_reminder',
    'Remember to clock out',
    'Your shift at Oak House ended at 17:30. Clock out when you finish.',
  ],
];
const ADMIN_MESSAGES = [
  [
    '12T08:35',
    'late_alert',
    'Tom Reyes is late',
    'Tue 12 Jan, 08:30 – 16:30 at Elm Lodge\nNo clock-in was recorded.',
  ],
  [
    '12T07:12',
    'absence_alert',
    'Ines Duarte can’t make it',
    'Tue 12 Jan, 14:00 – 22:00 at Oak House\nReason: Up all night with a fever',
  ],
  [
    '11T19:48',
    'claim_alert',
    `${LONG_NAME} claimed a shift`,
    'Thu 14 Jan, 14:00 – 22:00 at Elm Lodge',
  ],
  [
    '11T15:00',
    'missed_alert',
    'Jon Park missed a shift',
    'Mon 11 Jan, 07:00 – 15:00 at Riverside Court\nThey reported being on site but couldn’t clock in.',
  ],
  [
    '09T18:02',
    'time_request_alert',
    'Tom Reyes asks for 8h',
    'Sat 9 Jan at Oak House: “My phone died”',
  ],
];

function buildOverrides([dayAndTime, topic, title, body]) {
  return {
    topic,
    title,
    body,
    shiftId: topic === 'announcement' ? null : 'shift-1',
    sentAt: parseTestTime(`2027-01-${dayAndTime}`),
    readAt: dayAndTime.startsWith('12') ? null : TEST_NOW,
  };
}

test('staff inbox and notification settings', async ({ agency, openPhone }) => {
  const phone = await openPhone(agency.worker, {
    notificationPermission: 'undetermined',
    promptResponse: 'denied',
  });
  await expect(phone.getText('Never miss a clock-in')).toBeVisible();
  await captureScreen(phone, 'messages-permission-prompt', { hasSmallVariant: true });

  await phone.pressButton('Turn on notifications');
  await phone.openTab('Account');
  await phone.getButton(/^On this phone/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'messages-settings-denied');

  await phone.setState({ isOnline: false });
  await phone.openTab('Inbox');
  await captureScreen(phone, 'messages-inbox-offline');

  await phone.setState({ isOnline: true });
  await expect(phone.getText('No messages yet')).toBeVisible();
  await captureScreen(phone, 'messages-inbox-empty');

  await seedMessages(agency, agency.worker, STAFF_MESSAGES.map(buildOverrides));
  await expect(phone.getText('2 unread')).toBeVisible();
  await captureScreen(phone, 'messages-inbox', { hasSmallVariant: true });

  await phone.pressButton(/^Unread: Message from/);
  await expect(phone.getText('1 unread')).toBeVisible();
  await phone.getButton('Close sheet').hover();
  await captureScreen(phone, 'messages-sheet');

  await phone.pressButton('Close sheet');
  await expect(phone.getButton('Close sheet')).toBeHidden();
  await phone.pressButton('Mark all read');
  await expect
    .poll(() => agency.readCollection('messages'))
    .not.toContainEqual(expect.objectContaining({ readAt: null }));
  await phone.setState({ isOnline: false });
  await captureScreen(phone, 'messages-inbox-stale');
});

test('admin inbox and composer', async ({ agency, openPhone }) => {
  await agency.seedSite({ name: 'Elm Lodge', address: '3 Elm Grove, Bristol' });
  for (const name of ['Tom Reyes', 'Ines Duarte', 'Jon Park', 'Lena Novak', LONG_NAME]) {
    const { userId } = await agency.seedAccount({ name });
    await agency.seedShift({ staffUserId: userId, staffName: name });
  }
  const phone = await openPhone(agency.owner);
  await phone.pressButton('Inbox');
  await expect(phone.getText('No messages yet')).toBeVisible();
  await captureScreen(phone, 'messages-admin-inbox-empty');

  await seedMessages(agency, agency.owner, ADMIN_MESSAGES.map(buildOverrides));
  await expect(phone.getText('2 unread')).toBeVisible();
  await captureScreen(phone, 'messages-admin-inbox', { hasSmallVariant: true });

  await phone.pressButton('New message');
  await phone.pressButton('Send message');
  await captureScreen(phone, 'messages-compose-errors');

  await phone.pressButton(/^Person: /);
  await phone.getByRole('radio', /Tom Reyes/).hover();
  await captureScreen(phone, 'messages-compose-people');

  await phone.getByRole('radio', /Tom Reyes/).click();
  await phone.getByRole('radio', 'A site today').click();
  await phone.fillField('Message', LONG_BODY.split('\n')[0]);
  await phone.pickOption('Site', 'Elm Lodge');
  await expect(phone.getText('Nobody is working at this site today.')).toBeVisible();
  await captureScreen(phone, 'messages-compose-no-recipients');

  await phone.pickOption('Site', 'Oak House');
  await expect(phone.getText('5 people')).toBeVisible();
  await captureScreen(phone, 'messages-compose', { hasSmallVariant: true });

  await phone.getByRole('radio', 'All staff').click();
  await agency.rootCollections.agencies.doc(agency.id).update({ status: 'cancelled' });
  await expect(phone.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'messages-compose-read-only');
});

test('admin notification settings', async ({ agency, openPhone }) => {
  const phone = await openPhone(agency.owner, { notificationPermission: 'undetermined' });
  await phone.openTab('Agency');
  await phone.pressButton(/Account/);
  await phone.getByRole('switch', 'Alert emails').hover();
  await captureScreen(phone, 'messages-settings-admin', { hasSmallVariant: true });
});
