import { buildTestShift, parseTestTime, TEST_NOW, TEST_TIMEZONE } from '@dutymark/domain/testing';

import { formatGreeting, formatShiftTiming } from './myShiftsText';

it.each([
  ['2027-01-12T11:59', 'Good morning, Amara'],
  ['2027-01-12T12:00', 'Good afternoon, Amara'],
  ['2027-01-12T18:00', 'Good evening, Amara'],
])('formats the greeting at %s', (now, expected) => {
  expect(formatGreeting('Amara Obi', TEST_TIMEZONE, parseTestTime(now))).toBe(expected);
});

it.each([
  ['2027-01-10T23:59', 'Tue 12 Jan'],
  ['2027-01-11T23:59', 'Tomorrow'],
  ['2027-01-12T05:59', 'Today'],
  ['2027-01-12T07:30', 'Starts in 1h 30m'],
  ['2027-01-12T08:50', 'Starts in 10 min'],
  ['2027-01-12T09:00', 'Starts now'],
  ['2027-01-12T09:06', 'Started 6 min ago'],
])('formats the timing of a 09:00 shift at %s', (now, expected) => {
  expect(formatShiftTiming(buildTestShift(), TEST_TIMEZONE, parseTestTime(now))).toBe(expected);
});

it('formats the elapsed time of a running shift', () => {
  const shift = buildTestShift({ status: 'clocked_in', clockInAt: TEST_NOW });

  expect(formatShiftTiming(shift, TEST_TIMEZONE, shift.startAt)).toBe('10:00');
});
