import { buildTestShift, parseTestTime, TEST_TIMEZONE, UNASSIGNED_FIELDS } from '../testing';
import { getLocalTime } from '../time';
import { listUnhandledActions } from './shiftActions';

const parseTime = (time) => parseTestTime(`2027-01-12T${time}`);

it.each([
  ['scheduled', {}, ['reminder_60 08:00', 'reminder_10 08:50', 'late 09:05', 'missed 17:30']],
  [
    'assigned at 08:30',
    { assignedAt: parseTime('08:30') },
    ['reminder_10 08:50', 'late 09:05', 'missed 17:30'],
  ],
  ['handled until 09:05', { lastActionAt: parseTime('09:05') }, ['missed 17:30']],
  [
    '5 minutes long',
    { endAt: parseTime('09:05') },
    ['reminder_60 08:00', 'reminder_10 08:50', 'missed 09:05'],
  ],
  ['clocked in', { status: 'clocked_in' }, ['clock_out_reminder 17:45', 'auto_clock_out 21:30']],
  ['unassigned', UNASSIGNED_FIELDS, []],
  ['cancelled', { status: 'cancelled' }, []],
  ['completed', { status: 'completed' }, []],
])('lists the actions of a shift that is %s', (_, overrides, expected) => {
  const actions = listUnhandledActions(buildTestShift(overrides));

  expect(actions.map(({ type, dueAt }) => `${type} ${getLocalTime(dueAt, TEST_TIMEZONE)}`)).toEqual(
    expected,
  );
});
