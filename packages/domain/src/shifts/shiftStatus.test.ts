import { buildTestShift, UNASSIGNED_FIELDS } from '../testing';
import { MINUTE_MS } from '../time';
import { getShiftStatus, isShiftPending } from './shiftStatus';

const shift = buildTestShift();

it.each([
  ['1 ms before the late threshold', shift.startAt + 5 * MINUTE_MS - 1, 'scheduled', true],
  ['at the late threshold', shift.startAt + 5 * MINUTE_MS, 'late', true],
  ['1 ms before endAt', shift.endAt - 1, 'late', true],
  ['at endAt', shift.endAt, 'missed', false],
])('derives the status %s', (_, now, expectedStatus, isPending) => {
  expect(getShiftStatus(shift, now)).toBe(expectedStatus);
  expect(isShiftPending(shift, now)).toBe(isPending);
});

it.each(['clocked_in', 'completed', 'cancelled'])('keeps the stored status %s', (status) => {
  expect(getShiftStatus({ ...shift, status }, shift.endAt)).toBe(status);
});

it('never marks an unassigned shift late or missed', () => {
  expect(getShiftStatus(buildTestShift(UNASSIGNED_FIELDS), shift.endAt)).toBe('scheduled');
});
