import { buildTestMembership, buildTestShift } from '@dutymark/domain/testing';
import { range } from 'es-toolkit';

import { addWriteTime } from '../../backend/src/platform/addWriteTime';
import { LISTEN_URL, QUERY_URL, seedNamedShift } from '../support/dashboard';
import { expect, test } from '../support/fixtures';
import { seedMessages } from '../support/seedMessages';

/** Writes today's shifts in one commit, so that the listener receives only some of them. */
function seedShiftBatch({ collections, dependencies }, shiftCount) {
  const batch = dependencies.firestore.batch();
  for (const index of range(shiftCount)) {
    const shift = buildTestShift({ id: `batch-${index}` });
    batch.set(collections.shifts.doc(shift.id), addWriteTime(shift));
  }
  return batch.commit();
}

/** Writes Aaron 10 to Aaron 39 in one commit; the listener's result never includes Aaron 10. */
function seedMemberBatch({ collections, dependencies }, writtenAt) {
  const batch = dependencies.firestore.batch();
  for (const index of range(10, 40)) {
    const id = `batch-${index}`;
    const member = buildTestMembership({ id, userId: id, name: `Aaron ${index}` });
    batch.set(collections.memberships.doc(id), { ...member, writtenAt });
  }
  return batch.commit();
}

async function openStaff(agency, openPhone) {
  const phone = await openPhone(agency.owner);
  await phone.openTab('Staff');
  await phone
    .getText(/^(Aaron|Amara)/)
    .first()
    .waitFor();
  return phone;
}

async function openDashboard(agency, openPhone) {
  const shift = await agency.seedShift();
  const phone = await openPhone(agency.owner);
  await phone.getButton('1 scheduled').waitFor();
  return { phone, shift };
}

test('shows every shift of a large commit', async ({ agency, openPhone }) => {
  const { phone } = await openDashboard(agency, openPhone);

  await seedShiftBatch(agency, 60);

  await expect(phone.getButton('61 scheduled')).toBeVisible({ timeout: 10_000 });
});

test('shows the writes that happened while another tab was open', async ({ agency, openPhone }) => {
  const { phone } = await openDashboard(agency, openPhone);
  await phone.openTab('Shifts');
  await phone.getText(/^Week: 1 shift/).waitFor();
  await seedShiftBatch(agency, 60);
  await phone.getText(/^Week: 61 shifts/).waitFor();

  await phone.openTab('Dashboard');

  await expect(phone.getButton('61 scheduled')).toBeVisible();
});

test('shows the writes that happened while offline', async ({ agency, openPhone }) => {
  const { phone } = await openDashboard(agency, openPhone);
  await phone.setState({ isOnline: false });
  await seedShiftBatch(agency, 60);

  await phone.setState({ isOnline: true });

  await expect(phone.getButton('61 scheduled')).toBeVisible();
});

test('removes a shift that moves to another day', async ({ agency, openPhone }) => {
  const { phone, shift } = await openDashboard(agency, openPhone);

  await seedNamedShift(agency, 'Amara Obi', '13T09:00', '13T17:00', { id: shift.id });

  await expect(phone.getText('No shifts today.')).toBeVisible({ timeout: 10_000 });
});

test('finds a write that the listener never delivers', async ({ agency, openPhone }) => {
  const { phone } = await openDashboard(agency, openPhone);
  await phone.openTab('Staff');
  await agency.collections.shifts.doc('unmarked').set(buildTestShift({ id: 'unmarked' }));

  await phone.openTab('Dashboard');

  await expect(phone.getButton('2 scheduled')).toBeVisible();
});

test('reports stale data until the missed writes can be fetched', async ({ agency, openPhone }) => {
  const { phone } = await openDashboard(agency, openPhone);
  await phone.page.route(QUERY_URL, (route) => route.abort());
  await seedShiftBatch(agency, 60);
  await expect(phone.getText(/^Can’t refresh/)).toBeVisible();

  await phone.page.unroute(QUERY_URL);
  await phone.pressButton('Retry');

  await expect(phone.getButton('61 scheduled')).toBeVisible();
  await expect(phone.getText('Live')).toBeVisible();
});

test('reports stale data while the missed writes are slow to arrive', async ({
  agency,
  openPhone,
}) => {
  const { phone } = await openDashboard(agency, openPhone);
  await phone.page.route(QUERY_URL, () => {});

  await seedShiftBatch(agency, 60);

  await expect(phone.getText(/^Can’t refresh/)).toBeVisible();
});

test('shows every member of a commit that follows a later write', async ({ agency, openPhone }) => {
  const phone = await openStaff(agency, openPhone);
  const writtenAt = Date.now();
  await agency.seedMember({ name: 'Ben Cole' });
  await phone.getText('Ben Cole').waitFor();

  await seedMemberBatch(agency, writtenAt - 1);

  await expect(phone.getText('Aaron 10')).toBeVisible({ timeout: 10_000 });
});

test('finds a member that the listener never delivers', async ({ agency, openPhone }) => {
  await seedMemberBatch(agency, Date.now());
  const phone = await openStaff(agency, openPhone);
  await phone.openTab('Dashboard');
  await agency.collections.memberships
    .doc(agency.worker.id)
    .update({ name: 'Aadi Rao', writtenAt: agency.worker.writtenAt + 1 });

  await phone.openTab('Staff');

  await expect(phone.getText('Aadi Rao')).toBeVisible();
});

test('removes a moved shift while the listener is stalled', async ({ agency, openPhone }) => {
  const { phone, shift } = await openDashboard(agency, openPhone);
  await phone.setState({ isOnline: false });
  await phone.page.route(LISTEN_URL, () => {});
  await seedNamedShift(agency, 'Amara Obi', '13T09:00', '13T17:00', { id: shift.id });

  await phone.setState({ isOnline: true });

  await expect(phone.getText('No shifts today.')).toBeVisible();
});

test('names the connection as the cause of a failed first load', async ({ agency, openPhone }) => {
  await agency.seedShift();
  const phone = await openPhone();
  await phone.page.route(QUERY_URL, (route) => route.abort());

  await phone.signIn(agency.owner);

  await expect(phone.getText(/^We couldn’t reach Dutymark/)).toBeVisible();
});

test('opens a listed shift offline', async ({ agency, openPhone }) => {
  const { phone } = await openDashboard(agency, openPhone);
  await phone.setState({ isOnline: false });

  await phone.pressButton(/^Amara Obi/);

  await expect(phone.getByRole('heading', 'Details')).toBeVisible();
});

test('shows a former admin no copy of a listed shift', async ({ agency, openPhone }) => {
  const admin = await agency.seedAccount({ name: 'Ben Cole', role: 'admin' });
  const shift = await agency.seedShift();
  await seedMessages(agency, admin, [
    { topic: 'absence_alert', title: 'Cover needed', shiftId: shift.id },
  ]);
  const phone = await openPhone(admin);
  await phone.getButton('1 scheduled').waitFor();
  await agency.callAs(agency.owner, 'changeMemberRole', { userId: admin.userId, role: 'staff' });
  await phone.openTab('Inbox');
  await phone.getButton(/Cover needed/).waitFor();
  await phone.setState({ isOnline: false });

  await phone.pressButton(/Cover needed/);

  await expect(phone.getText('This will load as soon as you’re back online.')).toBeVisible();
  await expect(phone.getByRole('heading', 'Details')).toBeHidden();
});

test('retries a first load that has had no response for 15 s', async ({ agency, openPhone }) => {
  const { phone } = await openDashboard(agency, openPhone);
  await phone.page.route(QUERY_URL, () => {});
  await phone.page.clock.install();
  await Promise.all([phone.page.waitForRequest(QUERY_URL), phone.openTab('Shifts')]);
  await phone.page.clock.runFor(16_000);
  await phone.page.route(QUERY_URL, (route) => route.continue());

  await phone.pressButton('Try again');

  await expect(phone.getText(/^Week: 1 shift/)).toBeVisible();
});
