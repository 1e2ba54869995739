import { calculateDistanceM, MINUTE_MS } from '..';
import { buildTestLocation, buildTestShift, buildTestSite, TEST_NOW } from '../testing';
import { evaluateClockIn } from './clockInRules';

const shift = buildTestShift();
const attempt = { shift, geofence: buildTestSite(), location: buildTestLocation(80) };

it.each([
  ['1 ms before the window', shift.startAt - 15 * MINUTE_MS - 1, 'outside_window'],
  ['the start of the window', shift.startAt - 15 * MINUTE_MS, null],
  ['1 ms before endAt', shift.endAt - 1, null],
  ['endAt', shift.endAt, 'outside_window'],
])('evaluates a clock-in at %s', (_, now, expectedReason) => {
  expect(evaluateClockIn(attempt, now)).toBe(expectedReason);
});

it.each([
  ['late', null],
  ['missed', 'outside_window'],
  ['cancelled', 'shift_cancelled'],
])('evaluates a shift with stored status %s as %s', (status, expectedReason) => {
  expect(evaluateClockIn({ ...attempt, shift: { ...shift, status } }, TEST_NOW)).toBe(
    expectedReason,
  );
});

it.each([
  [{ accuracyM: 100 }, null],
  [{ accuracyM: 100.01 }, 'low_accuracy'],
  [{ accuracyM: 0 }, 'low_accuracy'],
  [{ accuracyM: -1 }, 'low_accuracy'],
  [{ isMocked: true }, 'location_mocked'],
  [buildTestLocation(150.3), 'outside_geofence'],
])('evaluates a fix with %j as %s', (overrides, expectedReason) => {
  const location = { ...attempt.location, ...overrides };

  expect(evaluateClockIn({ ...attempt, location }, TEST_NOW)).toBe(expectedReason);
});

it('accepts a distance equal to the radius', () => {
  const radiusM = calculateDistanceM(attempt.geofence, attempt.location);

  expect(
    evaluateClockIn({ ...attempt, geofence: buildTestSite({ radiusM }) }, TEST_NOW),
  ).toBeNull();
});
