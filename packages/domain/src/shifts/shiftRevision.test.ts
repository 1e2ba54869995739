import { buildTestShift, parseTestTime } from '../testing';
import { buildShift, reviseShift } from './shiftRevision';

it('derives workDate in the agency’s zone', () => {
  const interval = {
    startAt: Date.parse('2027-06-13T21:30Z'),
    endAt: Date.parse('2027-06-14T05:30Z'),
  };

  expect(buildShift(interval, 'Australia/Brisbane').workDate).toBe('2027-06-14');
});

it('shares recurrenceKey only between a series’ occurrences on one weekday', () => {
  const [tuesday, wednesday, nextTuesday] = ['12', '13', '19'].map((day) =>
    buildTestShift({ seriesId: 'series-1', startAt: parseTestTime(`2027-01-${day}T09:00`) }),
  );

  expect(nextTuesday.recurrenceKey).toBe(tuesday.recurrenceKey);
  expect(wednesday.recurrenceKey).not.toBe(tuesday.recurrenceKey);
});

it('increments revision and derives nextActionAt', () => {
  const shift = buildTestShift();

  expect(shift).toMatchObject({ revision: 1, nextActionAt: parseTestTime('2027-01-12T08:00') });
  expect(reviseShift(shift, { status: 'cancelled' })).toMatchObject({
    revision: 2,
    nextActionAt: null,
  });
});
