import { buildTestShift } from '@dutymark/domain/testing';
import { range } from 'es-toolkit';

import { addWriteTime } from '../../backend/src/platform/addWriteTime';
import { QUERY_URL, seedNamedShift } from '../support/dashboard';
import { expect, test } from '../support/fixtures';

/** Writes today's shifts in one commit, so that the listener receives only some of them. */
function seedShiftBatch({ collections, dependencies }, shiftCount) {
  const batch = dependencies.firestore.batch();
  for (const index of range(shiftCount)) {
    const shift = buildTestShift({ id: `batch-${index}` });
    batch.set(collections.shifts.doc(shift.id), addWriteTime(shift));
  }
  return batch.commit();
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
