import { parseTestTime } from '@dutymark/domain/testing';

import { addNote, confirmClockOut } from '../support/clockScreen';
import { expect, test } from '../support/fixtures';

let phone;
test.beforeEach(async ({ agency, openPhone }) => {
  await agency.clockIn((await agency.seedShift()).id);
  phone = await openPhone(agency.worker);
  await expect(phone.getButton('Clock out')).toBeVisible();
});

/** Returns the stored notes in the order of their commits. */
async function readNotes(agency) {
  const { docs } = await agency.collections.shiftNotes.get();
  return docs
    .sort((first, second) => first.createTime.toMillis() - second.createTime.toMillis())
    .map((document) => document.data());
}

test('acceptance check 8: notes offline', async ({ agency, server }) => {
  await phone.setState({ isOnline: false });
  await addNote(phone, 'Room 4 needs a GP call.');
  await addNote(phone, 'Room 2 has a visitor.');
  await expect(phone.getText('Will send when you’re back online')).toHaveCount(2);

  await server.setTime('2027-01-12T11:45');
  await phone.setState({ isOnline: true });

  await expect(phone.getText('11:45')).toHaveCount(2);
  await expect(phone.getText(/^Room/)).toHaveText([/^Room 4/, /^Room 2/]);
  const createdAt = parseTestTime('2027-01-12T11:45');
  expect(await readNotes(agency)).toMatchObject([
    { text: 'Room 4 needs a GP call.', createdAt },
    { text: 'Room 2 has a visitor.', createdAt },
  ]);
});

test('restores an unsent note and a draft after a restart', async () => {
  await phone.setState({ isOnline: false });
  await addNote(phone, 'Handover done.');
  await phone.fillField('Note', 'Lunch served');
  await expect(phone.getText('Draft saved')).toBeVisible();

  await phone.restartApp();

  await expect(phone.getText('Handover done.')).toBeVisible();
  await expect(phone.getField('Note')).toHaveValue('Lunch served');
});

test('adds the draft as a note at clock-out', async ({ agency }) => {
  await phone.fillField('Note', 'Keys returned');

  await confirmClockOut(phone);

  await expect(phone.getText('1 note')).toBeVisible();
  expect(await readNotes(agency)).toMatchObject([{ text: 'Keys returned' }]);
});

test('adds the draft as a note after an automatic clock-out', async ({ agency, server }) => {
  await phone.fillField('Note', 'Keys returned');
  await phone.pressButton('Close');

  await server.setTime('2027-01-12T21:30');
  await server.runJobs();

  await expect.poll(() => readNotes(agency)).toMatchObject([{ text: 'Keys returned' }]);
});

test('stores a note once when the reply is lost', async ({ agency }) => {
  await phone.page.route(
    '**/addNote',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  const failure = phone.page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/addNote'),
  );
  const retryResponse = phone.page.waitForResponse('**/addNote');

  await addNote(phone, 'Handover done.');
  await failure;
  await phone.returnToForeground();
  await retryResponse;

  await expect(phone.getText('Handover done.')).toHaveCount(1);
  expect(await readNotes(agency)).toHaveLength(1);
});

test('keeps an unsent note for its author on a shared phone', async ({ agency }) => {
  const colleague = await agency.seedAccount({ name: 'Bo Chen' });
  await phone.page.route('**/addNote', (route) => route.abort());
  await addNote(phone, 'Handover done.');

  await phone.signIn(colleague);
  await expect(phone.getText(/Good morning, Bo/)).toBeVisible();
  await phone.page.unroute('**/addNote');
  await phone.restartApp();
  await expect(phone.getText(/Good morning, Bo/)).toBeVisible();
  expect(await readNotes(agency)).toEqual([]);

  await phone.signIn(agency.worker);
  await expect.poll(() => readNotes(agency)).toMatchObject([{ authorId: agency.worker.userId }]);
});

test('keeps an unsent note and a draft visible after deactivation', async ({ agency }) => {
  await phone.page.route('**/addNote', (route) => route.abort());
  await addNote(phone, 'Handover done.');
  await phone.fillField('Note', 'Keys returned');

  await agency.collections.memberships.doc(agency.worker.userId).update({ status: 'deactivated' });
  await expect(phone.getText('Ask your agency for an invite.')).toBeVisible();
  await phone.page.unroute('**/addNote');
  await phone.restartApp();

  await expect(phone.getText('Handover done.')).toBeVisible();
  await expect(phone.getText('Keys returned')).toBeVisible();
});
