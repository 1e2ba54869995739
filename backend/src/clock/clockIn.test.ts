import { calculateEventHash, HOUR_MS, INITIAL_PREV_HASH } from '@dutymark/domain';
import { buildTestLocation, TEST_DEVICE, TEST_NOW } from '@dutymark/domain/testing';
import { range } from 'es-toolkit';

import { createClockFixture } from './testing/createClockFixture';

let fixture;
beforeEach(async () => {
  fixture = await createClockFixture();
});

it('stores a hashed event with server time and the recomputed distance', async () => {
  const location = { ...buildTestLocation(80), distanceM: 1 };

  const { clockEvent } = await fixture.clockIn({ location, deviceTime: TEST_NOW - 1000 });

  const { prevHash, hash, ...fields } = await fixture.readDocument('clockEvents', clockEvent.id);
  expect(fields).toMatchObject({
    ...TEST_DEVICE,
    sequence: 1,
    serverTime: TEST_NOW,
    deviceTime: TEST_NOW - 1000,
    distanceM: expect.closeTo(80),
  });
  expect(fields.geofence).toEqual({ lat: 51.4621, lng: -2.6018, radiusM: 150 });
  expect(prevHash).toBe(INITIAL_PREV_HASH);
  expect(hash).toBe(calculateEventHash(prevHash, fields));
});

it('starts the shift and opens a 0-minute line', async () => {
  await fixture.clockIn();

  expect(await fixture.readShift()).toMatchObject({ status: 'clocked_in', clockInAt: TEST_NOW });
  expect(await fixture.readLine()).toMatchObject({ isOpen: true, verifiedMin: 0, flags: [] });
});

it('flags a late clock-in', async () => {
  fixture.setTime('2027-01-12T09:05');

  await fixture.clockIn();

  expect(await fixture.readShift()).toMatchObject({ flags: ['late'] });
});

it.each([
  ['outside_geofence', buildTestLocation(400)],
  ['location_mocked', { ...buildTestLocation(80), isMocked: true }],
  ['low_accuracy', { ...buildTestLocation(80), accuracyM: 101 }],
  ['invalid_input', { ...buildTestLocation(80), lat: null, lng: null }],
  ['invalid_input', null],
])('refuses with %s and stores nothing', async (expectedReason, location) => {
  await expect(fixture.clockIn({ location })).toBeRefused(expectedReason);

  expect(await fixture.readCollection('clockEvents')).toEqual([]);
  expect(await fixture.readShift()).toEqual(fixture.shift);
});

it('accepts longitude 0', async () => {
  await fixture.seedSite({ id: fixture.site.id, lat: 51.4779, lng: 0 });
  const location = { lat: 51.4786, lng: 0, accuracyM: 9, isMocked: false };

  const { clockEvent } = await fixture.clockIn({ location });

  expect(clockEvent).toMatchObject({ lng: 0, distanceM: expect.closeTo(77.8, 1) });
});

it('checks the window against server time', async () => {
  fixture.setTime('2027-01-12T08:44');

  await expect(fixture.clockIn({ deviceTime: TEST_NOW })).toBeRefused('outside_window');
});

it('refuses a cancelled shift', async () => {
  await fixture.updateShift({ status: 'cancelled' });

  await expect(fixture.clockIn()).toBeRefused('shift_cancelled');
});

it('does not return the stored event to a colleague', async () => {
  await fixture.clockIn();

  await expect(fixture.clockIn({}, await fixture.seedMember())).toBeRefused('permission_denied');
});

it('refuses a second active shift', async () => {
  const { endAt } = fixture.shift;
  const nextShift = await fixture.seedShift({ startAt: endAt, endAt: endAt + HOUR_MS });
  await fixture.clockIn();
  fixture.setNow(endAt);

  await expect(fixture.clockIn({ shiftId: nextShift.id })).toBeRefused('already_clocked_in');
});

it('does not reopen a completed shift when repeated', async () => {
  const firstResult = await fixture.clockIn();
  await fixture.clockOut();

  expect(await fixture.clockIn()).toEqual(firstResult);
  expect(await fixture.readShift()).toMatchObject({ status: 'completed' });
});

it('stores one event for concurrent calls', async () => {
  const { owner, worker } = fixture;

  await Promise.all(range(3).map(() => fixture.clockIn()));

  expect(
    await fixture.callAs(owner, 'verifyAuditChain', { staffUserId: worker.userId }),
  ).toMatchObject({ isValid: true, eventCount: 1 });
});

it('clocks in 50 workers at one site concurrently', async () => {
  const workers = await Promise.all(range(50).map(() => fixture.seedMember()));
  const shifts = await Promise.all(
    workers.map(({ userId }) => fixture.seedShift({ staffUserId: userId })),
  );

  await Promise.all(
    shifts.map(({ id }, index) => fixture.clockIn({ shiftId: id }, workers[index])),
  );

  expect(await fixture.readCollection('clockEvents')).toHaveLength(50);
});
