import { parseTestTime, TEST_TIMEZONE } from '../testing';
import {
  formatDateRange,
  formatDuration,
  formatElapsedTime,
  formatTime,
  formatTimeRange,
} from './formatTime';

const timeFormat = { timezone: TEST_TIMEZONE, is24Hour: true };

it.each([
  [0, '0h'],
  [45, '45m'],
  [480, '8h'],
  [487, '8h 07m'],
  [-90, '−1h 30m'],
])('formats %i minutes as %s', (durationMin, expected) => {
  expect(formatDuration(durationMin)).toBe(expected);
});

it.each([
  [-180_000, '00:00'],
  [999, '00:00'],
  [964_000, '16:04'],
  [8_071_000, '2:14:31'],
  [100 * 3_600_000, '100:00:00'],
])('formats %i elapsed milliseconds as %s', (elapsedMs, expected) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expected);
});

it('formats a time in the given zone and hour format', () => {
  const instant = Date.parse('2027-07-01T21:05Z');

  expect(formatTime(instant, { timezone: 'America/New_York', is24Hour: false })).toBe('5:05 pm');
});

it.each([
  ['2027-01-14T09:00', '2027-01-14T17:30', '09:00 – 17:30'],
  ['2027-01-14T22:00', '2027-01-15T06:00', '22:00 – 06:00 Fri'],
])('formats the range %s to %s as %s', (localStart, localEnd, expected) => {
  const interval = { startAt: parseTestTime(localStart), endAt: parseTestTime(localEnd) };

  expect(formatTimeRange(interval, timeFormat)).toBe(expected);
});

it.each([
  ['2027-01-04', '2027-01-04', '4 January'],
  ['2027-01-04', '2027-01-10', '4 – 10 January'],
  ['2026-12-28', '2027-01-03', '28 Dec – 3 Jan'],
])('formats the dates %s to %s as %s', (fromDate, toDate, expected) => {
  expect(formatDateRange({ fromDate, toDate })).toBe(expected);
});
