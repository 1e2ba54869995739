import { buildTestShift } from '../testing';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { validateShift } from './shiftValidation';

const { startAt, endAt } = buildTestShift();

it.each([
  ['1 minute', { endAt: startAt + MINUTE_MS }, startAt],
  ['48 hours', { endAt: startAt + 48 * HOUR_MS }, startAt],
  ['a break 1 minute shorter than the shift', { unpaidBreakMin: 509 }, startAt],
  ['an assigned shift 31 days after its end', {}, endAt + 31 * DAY_MS],
  ['an unassigned shift in progress', { staffUserId: null }, endAt - 1],
])('accepts %s', (_, overrides, now) => {
  expect(validateShift(buildTestShift(overrides), now)).toBeNull();
});

it.each([
  ['0 minutes', { endAt: startAt }, startAt, 'localEnd'],
  ['more than 48 hours', { endAt: startAt + 48 * HOUR_MS + MINUTE_MS }, startAt, 'localEnd'],
  ['a break as long as the shift', { unpaidBreakMin: 510 }, startAt, 'unpaidBreakMin'],
  ['an end more than 31 days ago', {}, endAt + 31 * DAY_MS + 1, 'localStart'],
  ['an unassigned shift that has ended', { staffUserId: null }, endAt, 'staffUserId'],
])('rejects %s', (_, overrides, now, field) => {
  expect(validateShift(buildTestShift(overrides), now)).toMatchObject({ field });
});
