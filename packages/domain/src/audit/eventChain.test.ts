import { buildClockEvent } from '../clock/buildClockEvent';
import { buildTestLocation, buildTestShift, buildTestSite, TEST_DEVICE } from '../testing';
import { areShiftEventsValid, hasValidHash } from './eventChain';

const scheduledShift = buildTestShift();
const { startAt, endAt } = scheduledShift;
const activeShift = { ...scheduledShift, clockInAt: startAt };
const completedShift = { ...activeShift, clockOutAt: endAt };

function buildEvent(type, previousEvent, now) {
  const reading = { deviceTime: now, location: buildTestLocation(80), device: TEST_DEVICE };
  const draft = { type, shift: scheduledShift, geofence: buildTestSite(), reading };
  return buildClockEvent(draft, previousEvent, now);
}

const clockIn = buildEvent('in', undefined, startAt);
const clockOut = buildEvent('out', clockIn, endAt);

describe('hasValidHash', () => {
  it.each(Object.keys(clockIn))('is false after a change to %s', (field) => {
    expect(hasValidHash({ ...clockIn, [field]: 'changed' })).toBe(false);
  });

  it('ignores the order of fields', () => {
    expect(hasValidHash(Object.fromEntries(Object.entries(clockIn).reverse()))).toBe(true);
  });
});

describe('areShiftEventsValid', () => {
  it.each([
    ['a scheduled shift', scheduledShift, []],
    ['an active shift', activeShift, [clockIn]],
    ['a completed shift', completedShift, [clockOut, clockIn]],
  ])('accepts %s', (_, shift, events) => {
    expect(areShiftEventsValid(shift, events)).toBe(true);
  });

  it.each([
    ['an edited clock-in', completedShift, [{ ...clockIn, distanceM: 1 }, clockOut]],
    ['an edited clock-out', completedShift, [clockIn, { ...clockOut, distanceM: 1 }]],
    ['a removed clock-in', completedShift, [clockOut]],
    ['a removed clock-out', completedShift, [clockIn]],
    ['the removal of both events', completedShift, []],
    ['a second clock-in', activeShift, [clockIn, { ...clockIn }]],
    ['an unlinked clock-out', completedShift, [clockIn, buildEvent('out', undefined, endAt)]],
    ['an edited clock time on the shift', { ...activeShift, clockInAt: startAt - 1 }, [clockIn]],
    ['another worker’s events', { ...activeShift, staffUserId: 'worker-2' }, [clockIn]],
  ])('rejects %s', (_, shift, events) => {
    expect(areShiftEventsValid(shift, events)).toBe(false);
  });
});
