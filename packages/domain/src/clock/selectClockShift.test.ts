import { buildTestShift, parseTestTime } from '../testing';
import { selectClockShift } from './selectClockShift';

const dayShift = buildTestShift({ id: 'day' });
const eveningShift = buildTestShift({
  id: 'evening',
  startAt: dayShift.endAt,
  endAt: parseTestTime('2027-01-12T22:00'),
});

it.each([
  ['the next shift to start', 'scheduled', '06:00', undefined, 'day'],
  ['the shift with an open window', 'late', '12:00', undefined, 'day'],
  ['the later of two open windows', 'late', '17:20', undefined, 'evening'],
  ['the preferred shift while it is pending', 'late', '17:20', 'day', 'day'],
  ['the running shift over the preferred one', 'clocked_in', '17:40', 'evening', 'day'],
  ['the next shift once the preferred one is completed', 'completed', '17:20', 'day', 'evening'],
  ['no cancelled shift', 'cancelled', '09:00', undefined, 'evening'],
  ['nothing after the last shift ends', 'scheduled', '22:00', undefined, undefined],
])('selects %s', (_, dayStatus, localTime, preferredShiftId, expectedId) => {
  const shifts = [eveningShift, { ...dayShift, status: dayStatus }];
  const now = parseTestTime(`2027-01-12T${localTime}`);

  expect(selectClockShift(shifts, now, preferredShiftId)?.id).toBe(expectedId);
});
