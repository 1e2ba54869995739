import { randomUUID } from 'node:crypto';

import { buildTestLocation, TEST_NOW } from '@dutymark/domain/testing';

import { createClockFixture } from './testing/createClockFixture';

let fixture;
beforeEach(async () => {
  fixture = await createClockFixture();
});

it('stores the device time, the fix and the cause', async () => {
  const location = { ...buildTestLocation(60), accuracyM: 180 };

  await fixture.createReport({ location });

  expect(await fixture.readCollection('attendanceReports')).toMatchObject([
    { deviceTime: TEST_NOW, location, distanceM: expect.closeTo(60), cause: 'low_accuracy' },
  ]);
});

it('creates no clock event and no line', async () => {
  await fixture.createReport();

  expect(await fixture.readShift()).toMatchObject({ status: 'scheduled', clockInAt: null });
  expect(await fixture.readCollection('clockEvents')).toEqual([]);
  expect(await fixture.readLine()).toBeUndefined();
});

it('prevents cancellation of the shift', async () => {
  await fixture.createReport();

  await expect(
    fixture.callAs(fixture.owner, 'cancelShift', { shiftId: fixture.shift.id }),
  ).toBeRefused('shift_locked');
});

it('alerts the admins once for concurrent calls with one clientId', async () => {
  const clientId = randomUUID();

  await Promise.all([fixture.createReport({ clientId }), fixture.createReport({ clientId })]);

  expect(await fixture.readCollection('messages')).toMatchObject([
    {
      toUserId: fixture.owner.userId,
      title: 'Amara Obi couldn’t clock in',
      body: expect.stringContaining('Oak House at 08:50 on Tue 12 Jan'),
    },
  ]);
});

it('returns the unrejected report of the same type instead of a second one', async () => {
  const firstResult = await fixture.createReport();

  expect(await fixture.createReport({ cause: 'offline' })).toEqual(firstResult);
});

it('does not restore a rejected report when repeated', async () => {
  const clientId = randomUUID();
  const { report } = await fixture.createReport({ clientId });
  await fixture.rejectReport(report.id);

  await fixture.createReport({ clientId });

  expect(await fixture.readShift()).toMatchObject({ hasAttendanceReport: false });
});

it.each(['missed', 'completed'])('accepts a late report for a %s shift', async (status) => {
  await fixture.updateShift({ status });
  fixture.setTime('2027-01-14T10:00');

  await fixture.createReport({ deviceTime: TEST_NOW });

  expect(await fixture.readShift()).toMatchObject({ status, hasAttendanceReport: true });
});

it('is allowed in a read-only agency', async () => {
  await fixture.cancelSubscription();

  await expect(fixture.createReport()).resolves.toMatchObject({ report: { type: 'in' } });
});

it('refuses a report before the window opens', async () => {
  fixture.setTime('2027-01-12T08:44');

  await expect(fixture.createReport()).toBeRefused('outside_window');
});

it('refuses a cancelled shift', async () => {
  await fixture.updateShift({ status: 'cancelled' });

  await expect(fixture.createReport()).toBeRefused('shift_cancelled');
});

it('refuses type out with no clock-in and no earlier report', async () => {
  await expect(fixture.createReport({ type: 'out' })).toBeRefused('not_clocked_in');
});
