import { seedChain } from '../../backend/src/audit/testing/seedChain';
import { fetchIdToken } from '../../dev/emulatorApi';
import { FIRESTORE_URL, PROJECT_ID } from '../../dev/environment';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { openAuditLog } from '../support/dashboard';
import { expect, test } from '../support/fixtures';

/** Returns the HTTP status of a write through Firestore's REST API, signed in as `member`. */
async function writeDocumentAs(member, method, path) {
  const { idToken } = await fetchIdToken(member.email, TEST_PASSWORD);
  const url = `${FIRESTORE_URL}/v1/projects/${PROJECT_ID}/databases/(default)/documents/${path}`;
  const fields = { serverTime: { integerValue: 1 } };
  const response = await fetch(url, {
    method,
    headers: { authorization: `Bearer ${idToken}`, 'content-type': 'application/json' },
    body: method === 'PATCH' ? JSON.stringify({ fields }) : undefined,
  });
  return response.status;
}

test('acceptance check 10: an edit of a clock event is refused and the chain still verifies', async ({
  agency,
  openPhone,
}) => {
  const { clockEvent } = await agency.clockIn((await agency.seedShift()).id);
  const { path } = agency.collections.clockEvents.doc(clockEvent.id);

  for (const member of [agency.worker, agency.owner]) {
    expect(await writeDocumentAs(member, 'PATCH', path)).toBe(403);
    expect(await writeDocumentAs(member, 'DELETE', path)).toBe(403);
  }

  expect(await agency.readCollection('clockEvents')).toEqual([clockEvent]);
  const phone = await openPhone(agency.owner);
  await openAuditLog(phone);
  await phone.pressButton('Verify everyone');
  await expect(phone.getText('Records intact')).toBeVisible();
  await expect(phone.getText(/^1 record checked/)).toBeVisible();
});

test('names the worker whose chain was changed in the database', async ({ agency, openPhone }) => {
  await seedChain(agency, 1);
  const events = await seedChain(agency, 2, await agency.seedMember({ name: 'Jon Park' }));
  await agency.collections.clockEvents.doc(events[2].id).delete();
  const phone = await openPhone(agency.owner);
  await openAuditLog(phone);

  await phone.pressButton('Verify everyone');

  await expect(phone.getText('Records changed')).toBeVisible();
  await expect(phone.getByRole('alert')).toHaveText(/^Jon Park.*record 3\.$/);
});

test('filters by period and worker, and exports that selection', async ({ agency, openPhone }) => {
  await seedChain(agency, 2);
  const events = await seedChain(agency, 2, await agency.seedMember({ name: 'Jon Park' }));
  const phone = await openPhone(agency.owner);
  await openAuditLog(phone);

  await phone.pressButton(/^Previous/);
  await phone.pressButton('All staff');
  await phone.getByRole('radio', 'Jon Park').click();
  await expect(phone.getButton(/· record/)).toHaveText([/^Jon.*record 2/, /^Jon.*record 1/]);

  await phone.pressButton('Export CSV');
  await expect.poll(async () => (await phone.getState()).sharedFiles).toHaveLength(1);
  const [{ csv }] = (await phone.getState()).sharedFiles;
  expect(csv.match(/[0-9a-f]{64}$/gm)).toEqual([events[0].hash, events[1].hash]);
});

test('loads further pages as the list scrolls', async ({ agency, openPhone, server }) => {
  await seedChain(agency, 8);
  for (const name of ['Jon Park', 'Lena Novak', 'Tom Reyes', 'Wei Lin']) {
    await seedChain(agency, 7, await agency.seedMember({ name }));
  }
  await server.setTime('2027-01-10T18:00');
  const phone = await openPhone(agency.owner);
  await openAuditLog(phone);
  await phone
    .getButton(/· record/)
    .first()
    .hover();

  // 60 events are later than Monday's, and a page holds 50.
  await expect(async () => {
    await phone.page.mouse.wheel(0, 3000);
    await expect(phone.getByRole('heading', 'Monday 4 January')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('shows one stale banner when a refresh fails offline', async ({ agency, openPhone }) => {
  await agency.clockIn((await agency.seedShift()).id);
  const phone = await openPhone(agency.owner);
  await openAuditLog(phone);
  await expect(phone.getButton(/· record 1/)).toBeVisible();

  await phone.setState({ isOnline: false });
  await phone.returnToForeground();

  await expect(phone.getByRole('alert')).toHaveText(['You’re offline. Last updated just now.']);
});
