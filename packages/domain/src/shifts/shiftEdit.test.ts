import { buildTestShift, parseTestTime, TEST_TIMEZONE, UNASSIGNED_FIELDS } from '../testing';
import { applyShiftEdit } from './shiftEdit';
import { reviseShift } from './shiftRevision';

const NOW = parseTestTime('2027-01-12T09:20');
const lateShift = buildTestShift({
  status: 'late',
  flags: ['late'],
  lastActionAt: parseTestTime('2027-01-12T09:05'),
  hasAbsenceReport: true,
  instructions: 'Use the side gate',
});

const applyEdit = (edit) => applyShiftEdit(lateShift, edit, TEST_TIMEZONE, NOW);

it('returns an equal shift when the edit repeats the stored values', () => {
  const assignment = { assignee: { userId: 'worker-1', name: 'Amara Obi' }, isOffered: false };

  expect(applyEdit({ assignment, interval: lateShift, instructions: null })).toEqual(lateShift);
});

it('restarts reminders and lateness when startAt changes', () => {
  const interval = {
    startAt: parseTestTime('2027-01-13T11:00'),
    endAt: parseTestTime('2027-01-13T19:00'),
  };

  expect(reviseShift(lateShift, applyEdit({ interval }))).toMatchObject({
    workDate: '2027-01-13',
    status: 'scheduled',
    flags: [],
    nextActionAt: parseTestTime('2027-01-13T10:00'),
  });
});

it('keeps lateness when only endAt changes', () => {
  const endAt = parseTestTime('2027-01-12T19:00');

  expect(applyEdit({ interval: { ...lateShift, endAt } })).toEqual({
    ...lateShift,
    endAt,
    changedAt: NOW,
  });
});

it('removes the instructions for an empty string', () => {
  expect(applyEdit({ instructions: '' }).instructions).toBeNull();
});

it('does not transfer the previous assignee’s state to the new one', () => {
  const assignment = { assignee: { userId: 'worker-2', name: 'Tom Reyes' }, isOffered: false };

  expect(applyEdit({ assignment })).toMatchObject({
    staffUserId: 'worker-2',
    staffName: 'Tom Reyes',
    assignedAt: NOW,
    flags: [],
    lastActionAt: null,
    hasAbsenceReport: false,
  });
});

it('unassigns a shift that it offers', () => {
  expect(applyEdit({ assignment: { assignee: null, isOffered: true } })).toMatchObject({
    ...UNASSIGNED_FIELDS,
    isOffered: true,
  });
});
