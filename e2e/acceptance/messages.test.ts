import { range } from 'es-toolkit';

import { expect, test } from '../support/fixtures';
import { seedMessages } from '../support/seedMessages';

async function openComposer(agency, openPhone) {
  await agency.createShift({ localStart: '2027-01-12T14:00' });
  const phone = await openPhone(agency.owner);
  await phone.pressButton('Inbox');
  await phone.pressButton('New message');
  return phone;
}

test('a worker reads a message sent to everyone at their site today', async ({
  agency,
  openPhone,
}) => {
  await agency.seedMember({ name: 'Tom Reyes' });
  const adminPhone = await openComposer(agency, openPhone);
  await adminPhone.getByRole('radio', 'A site today').click();
  await adminPhone.pickOption('Site', 'Oak House');
  await expect(adminPhone.getText('1 person')).toBeVisible();
  await adminPhone.fillField('Message', 'Use gate 2 today.');
  await adminPhone.pressButton('Send message');
  await expect(adminPhone.getText('Sent to 1 person')).toBeVisible();

  const workerPhone = await openPhone(agency.worker);
  await workerPhone.openTab('Inbox');
  await workerPhone.pressButton(/^Unread: Message from Priya Nair/);

  await expect(workerPhone.getByRole('dialog', 'Message from Priya Nair')).toContainText(
    'Use gate 2 today.',
  );
  await workerPhone.pressButton('Close sheet');
  await expect(workerPhone.getButton(/^Message from Priya Nair/)).toBeVisible();
});

test('the composer keeps a message that failed offline and sends it once online', async ({
  agency,
  openPhone,
}) => {
  const phone = await openComposer(agency, openPhone);
  await phone.pickOption('Person', 'Amara Obi');
  await phone.fillField('Message', 'Use gate 2 today.');
  await phone.setState({ isOnline: false });
  await phone.pressButton('Send message');
  await expect(phone.getText('You’re offline. Connect and try again.')).toBeVisible();

  await phone.setState({ isOnline: true });
  await phone.pressButton('Send message');

  await expect(phone.getText('Sent to 1 person')).toBeVisible();
  const messages = await agency.readCollection('messages');
  expect(messages.filter(({ topic }) => topic === 'announcement')).toMatchObject([
    { toUserId: agency.worker.userId, body: 'Use gate 2 today.' },
  ]);
});

test('the inbox loads older messages on scrolling', async ({ agency, openPhone }) => {
  await seedMessages(
    agency,
    agency.worker,
    range(70).map((index) => ({ body: `Notice ${index}` })),
  );
  const phone = await openPhone(agency.worker);
  await phone.openTab('Inbox');
  await phone.getText('Notice 1').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 5000);
    await expect(phone.getText('Notice 69')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('Mark all read covers more unread messages than one page holds', async ({
  agency,
  openPhone,
}) => {
  await seedMessages(agency, agency.worker, Array(220).fill({}));
  const phone = await openPhone(agency.worker);
  await phone.openTab('Inbox');
  await expect(phone.getText('99+ unread')).toBeVisible();

  await phone.pressButton('Mark all read');

  await expect(phone.getText('All caught up')).toBeVisible();
  await expect
    .poll(async () =>
      (await agency.readCollection('messages')).filter(({ readAt }) => readAt === null),
    )
    .toEqual([]);
});
