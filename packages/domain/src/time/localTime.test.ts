import { getDayBounds, getInstant, getLocalDate, getWeekStart } from './localTime';

it.each([
  ['Europe/London', '2027-03-28', '2027-03-28T00:00Z', '2027-03-28T23:00Z'],
  ['Europe/London', '2027-10-31', '2027-10-30T23:00Z', '2027-11-01T00:00Z'],
  ['America/New_York', '2027-03-14', '2027-03-14T05:00Z', '2027-03-15T04:00Z'],
  ['America/New_York', '2027-11-07', '2027-11-07T04:00Z', '2027-11-08T05:00Z'],
  ['America/Santiago', '2027-04-03', '2027-04-03T03:00Z', '2027-04-04T04:00Z'],
  ['America/Santiago', '2027-09-04', '2027-09-04T04:00Z', '2027-09-05T04:00Z'],
  ['America/Santiago', '2027-09-05', '2027-09-05T04:00Z', '2027-09-06T03:00Z'],
  ['America/Havana', '2027-11-07', '2027-11-07T04:00Z', '2027-11-08T05:00Z'],
  ['Australia/Lord_Howe', '2027-04-04', '2027-04-03T13:00Z', '2027-04-04T13:30Z'],
  ['Australia/Lord_Howe', '2027-10-03', '2027-10-02T13:30Z', '2027-10-03T13:00Z'],
  ['Asia/Kolkata', '2027-01-01', '2026-12-31T18:30Z', '2027-01-01T18:30Z'],
  ['Asia/Kathmandu', '2027-06-15', '2027-06-14T18:15Z', '2027-06-15T18:15Z'],
  ['Pacific/Auckland', '2027-04-04', '2027-04-03T11:00Z', '2027-04-04T12:00Z'],
  ['Pacific/Auckland', '2027-09-26', '2027-09-25T12:00Z', '2027-09-26T11:00Z'],
])('bounds the day in %s on %s', (timezone, date, expectedStart, expectedEnd) => {
  expect(getDayBounds(date, timezone)).toEqual({
    startAt: Date.parse(expectedStart),
    endAt: Date.parse(expectedEnd),
  });
});

it.each([
  ['Europe/London', '2027-01-03T23:59:59.999Z', '2026-12-28'],
  ['Europe/London', '2027-03-28T22:59:59.999Z', '2027-03-22'],
  ['America/New_York', '2027-11-08T04:59:59.999Z', '2027-11-01'],
  ['America/New_York', '2028-01-01T04:30:00.000Z', '2027-12-27'],
  ['Asia/Kolkata', '2027-02-28T18:30:00.000Z', '2027-03-01'],
  ['Asia/Kathmandu', '2027-06-13T18:15:00.000Z', '2027-06-14'],
  ['Pacific/Auckland', '2027-01-03T11:00:00.000Z', '2027-01-04'],
  ['Australia/Brisbane', '2027-06-13T21:30:00.000Z', '2027-06-14'],
])('finds the week start in %s at %s', (timezone, instant, expectedWeekStart) => {
  expect(getWeekStart(getLocalDate(Date.parse(instant), timezone))).toBe(expectedWeekStart);
});

it('moves a nonexistent local time forward by the gap', () => {
  expect(getInstant('2027-03-28T01:30', 'Europe/London')).toBe(
    Date.parse('2027-03-28T02:30+01:00'),
  );
});

it('resolves an ambiguous local time to its first occurrence', () => {
  expect(getInstant('2027-10-31T01:30', 'Europe/London')).toBe(
    Date.parse('2027-10-31T01:30+01:00'),
  );
});
