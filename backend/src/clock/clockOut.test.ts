import { buildTestLocation, parseTestTime } from '@dutymark/domain/testing';

import { createClockFixture } from './testing/createClockFixture';

/** Clocks in at 09:00, then moves server time to `localDateTime`. */
async function createActiveShift(localDateTime, shiftOverrides = {}) {
  const fixture = await createClockFixture(shiftOverrides);
  fixture.setTime('2027-01-12T09:00');
  const { clockEvent: clockInEvent } = await fixture.clockIn();
  fixture.setTime(localDateTime);
  return { ...fixture, clockInEvent };
}

it('completes the shift and regenerates its line', async () => {
  const fixture = await createActiveShift('2027-01-12T17:30');

  await fixture.clockOut();

  expect(await fixture.readShift()).toMatchObject({ status: 'completed', nextActionAt: null });
  expect(await fixture.readLine()).toMatchObject({
    isOpen: false,
    verifiedMin: 510,
    adjustmentMin: 0,
    flags: [],
    revision: 2,
  });
});

it('chains the event to the clock-in', async () => {
  const fixture = await createActiveShift('2027-01-12T17:30');

  const { clockEvent } = await fixture.clockOut();

  expect(clockEvent).toMatchObject({ sequence: 2, prevHash: fixture.clockInEvent.hash });
  expect(await fixture.readDocument('chainHeads', fixture.worker.userId)).toMatchObject({
    hash: clockEvent.hash,
    activeShiftId: null,
  });
});

it.each([
  ['off_site_clock_out', buildTestLocation(400)],
  ['unverified_clock_out', null],
  ['unverified_clock_out', { ...buildTestLocation(80), accuracyM: -1 }],
])('flags %s instead of refusing location %j', async (expectedFlag, location) => {
  const fixture = await createActiveShift('2027-01-12T17:30');

  await fixture.clockOut({ location });

  expect(await fixture.readLine()).toMatchObject({ verifiedMin: 510, flags: [expectedFlag] });
});

it('keeps the flags of the clock-in without duplicates', async () => {
  const fixture = await createActiveShift('2027-01-12T17:30');
  await fixture.updateShift({ flags: ['late', 'clock_drift'] });

  await fixture.clockOut({ deviceTime: 0 });

  expect(await fixture.readLine()).toMatchObject({ flags: ['late', 'clock_drift'] });
});

it('keeps the names that the line was created with', async () => {
  const fixture = await createActiveShift('2027-01-12T17:30');
  await fixture.updateShift({ staffName: 'Amara Lewis', siteName: 'Oak Court' });

  await fixture.clockOut();

  expect(await fixture.readLine()).toMatchObject({ staffName: 'Amara Obi', siteName: 'Oak House' });
});

it.each([
  ['17:30', [-30]],
  ['09:10', [-10]],
  ['09:00', []],
])('at %s deducts a 30-minute unpaid break as %j', async (localTime, expectedMinutes) => {
  const fixture = await createActiveShift(`2027-01-12T${localTime}`, { unpaidBreakMin: 30 });

  await fixture.clockOut();

  expect(await fixture.readCollection('adjustments')).toMatchObject(
    expectedMinutes.map((adjustmentMin) => ({ adjustmentMin, source: 'unpaid_break' })),
  );
});

it('applies concurrent calls once', async () => {
  const fixture = await createActiveShift('2027-01-12T17:30', { unpaidBreakMin: 30 });

  const [firstResult, secondResult] = await Promise.all([fixture.clockOut(), fixture.clockOut()]);

  expect(secondResult).toEqual(firstResult);
  expect(await fixture.readCollection('adjustments')).toHaveLength(1);
  expect(await fixture.readLine()).toMatchObject({
    adjustmentMin: -30,
    adjustmentReason: 'Unpaid break',
  });
});

it('records the real time until 4 hours after the end', async () => {
  const fixture = await createActiveShift('2027-01-12T21:29');

  await fixture.clockOut();

  expect(await fixture.readLine()).toMatchObject({
    verifiedMin: 749,
    flags: ['duration_mismatch'],
  });
});

it('closes at the scheduled end from 4 hours after it, and tells the worker', async () => {
  const fixture = await createActiveShift('2027-01-12T21:30');

  const { clockEvent } = await fixture.clockOut();

  expect(clockEvent).toMatchObject({
    source: 'auto',
    serverTime: fixture.shift.endAt,
    recordedAt: parseTestTime('2027-01-12T21:30'),
    lat: null,
    deviceId: null,
  });
  expect(await fixture.readLine()).toMatchObject({ verifiedMin: 510, flags: ['auto_clock_out'] });
  expect(await fixture.readCollection('messages')).toMatchObject([
    { toUserId: fixture.worker.userId, topic: 'auto_clock_out', shiftId: fixture.shift.id },
  ]);
});

it('records an overnight clock-out on the overnight shift', async () => {
  const fixture = await createClockFixture({
    startAt: parseTestTime('2027-07-13T18:00'),
    endAt: parseTestTime('2027-07-14T07:00'),
  });
  const nextShift = await fixture.seedShift({
    startAt: parseTestTime('2027-07-14T14:00'),
    endAt: parseTestTime('2027-07-14T20:00'),
  });
  await fixture.rootCollections.agencies.doc(fixture.agency.id).update({ status: 'active' });
  fixture.setTime('2027-07-13T18:02');
  await fixture.clockIn();
  fixture.setTime('2027-07-14T07:10');

  await fixture.clockOut();

  expect(await fixture.readLine()).toMatchObject({ verifiedMin: 788, workDate: '2027-07-13' });
  expect(await fixture.readDocument('shifts', nextShift.id)).toEqual(nextShift);
});

it('is allowed in a read-only agency', async () => {
  const fixture = await createActiveShift('2027-01-12T17:30');
  await fixture.cancelSubscription();

  await expect(fixture.clockOut()).resolves.toMatchObject({ clockEvent: { type: 'out' } });
});

it('refuses a shift with no clock-in', async () => {
  const fixture = await createClockFixture();

  await expect(fixture.clockOut()).toBeRefused('not_clocked_in');
});
