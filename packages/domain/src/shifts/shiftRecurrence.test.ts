import fc from 'fast-check';

import { parseTestTime, TEST_TIMEZONE } from '../testing';
import { addDays, getDurationMin, getIsoWeekday, getLocalDate, getLocalTime } from '../time';
import { listOccurrences } from './shiftRecurrence';
// The expected instants were computed independently with Python's `zoneinfo`.
import recurrenceCases from './shiftRecurrence.cases.json';

it.each(recurrenceCases)('$timezone: $description', ({ timezone, expected, ...recurrence }) => {
  expect(listOccurrences(recurrence, timezone)).toEqual(
    expected.map(({ startAt, endAt }) => ({
      startAt: Date.parse(startAt),
      endAt: Date.parse(endAt),
    })),
  );
});

it('shortens a repeated overnight shift when DST starts', () => {
  const recurrence = { localStart: '2027-03-20T22:00', localEnd: '2027-03-21T06:00', weekCount: 3 };

  expect(listOccurrences(recurrence, TEST_TIMEZONE).map(getDurationMin)).toEqual([480, 420, 480]);
});

it('keeps the wall time across a DST transition', () => {
  const recurrence = { localStart: '2027-03-22T09:00', localEnd: '2027-03-22T17:00', weekCount: 2 };

  expect(listOccurrences(recurrence, TEST_TIMEZONE)[1].startAt).toBe(
    Date.parse('2027-03-29T08:00Z'),
  );
});

it('resolves an ambiguous time to its first occurrence', () => {
  const recurrence = { localStart: '2027-10-31T01:30', localEnd: '2027-10-31T09:00' };

  expect(listOccurrences(recurrence, TEST_TIMEZONE)[0].startAt).toBe(
    Date.parse('2027-10-31T00:30Z'),
  );
});

it('creates no occurrence before localStart', () => {
  const wednesday = { localStart: '2027-01-13T09:00', localEnd: '2027-01-13T17:00' };

  const occurrences = listOccurrences({ ...wednesday, weekdays: [1, 5] }, TEST_TIMEZONE);

  expect(occurrences.map(({ startAt }) => startAt)).toEqual(
    ['2027-01-15T09:00', '2027-01-18T09:00'].map(parseTestTime),
  );
});

it('returns weekCount occurrences of each weekday at the same wall time', () => {
  const property = fc.property(
    fc.nat(365).map((dayOffset) => addDays('2027-01-01', dayOffset)),
    fc.integer({ min: 1, max: 12 }),
    fc.shuffledSubarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    fc.constantFrom('Europe/London', 'America/Santiago', 'Australia/Lord_Howe'),
    (date, weekCount, weekdays, timezone) => {
      const times = { localStart: `${date}T09:00`, localEnd: `${date}T17:00` };

      const occurrences = listOccurrences({ ...times, weekCount, weekdays }, timezone);

      expect(occurrences).toHaveLength(weekCount * weekdays.length);
      for (const { startAt } of occurrences) {
        expect(getLocalTime(startAt, timezone)).toBe('09:00');
        expect(weekdays).toContain(getIsoWeekday(getLocalDate(startAt, timezone)));
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 30 });
});
