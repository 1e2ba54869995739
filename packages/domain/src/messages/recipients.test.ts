import { buildTestShift, parseTestTime, TEST_TIMEZONE, UNASSIGNED_FIELDS } from '../testing';
import { getDayBounds } from '../time';
import { listWorkingUserIds } from './recipients';

const DAY = getDayBounds('2027-01-12', TEST_TIMEZONE);
const PREVIOUS_EVENING = { startAt: parseTestTime('2027-01-11T16:00'), endAt: DAY.startAt };

it.each([
  ['is scheduled today', {}, ['worker-1']],
  ['ended at midnight', PREVIOUS_EVENING, []],
  ['is still clocked in', { ...PREVIOUS_EVENING, status: 'clocked_in' }, ['worker-1']],
  ['is cancelled', { status: 'cancelled' }, []],
  ['is unassigned', UNASSIGNED_FIELDS, []],
])('handles a shift that %s', (_, overrides, expected) => {
  expect(listWorkingUserIds([buildTestShift(overrides)], DAY)).toEqual(expected);
});

it('lists a worker with two shifts once', () => {
  expect(listWorkingUserIds([buildTestShift(), buildTestShift()], DAY)).toEqual(['worker-1']);
});
