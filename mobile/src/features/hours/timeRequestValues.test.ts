import { getDurationMin } from '@dutymark/domain';
import { buildTestShift, parseTestTime, TEST_TIMEZONE } from '@dutymark/domain/testing';

import { getDefaultValues, resolveWorkedInterval } from './timeRequestValues';

const getShiftTime = (time) => parseTestTime(`2027-01-12T${time}`);

function buildShiftBetween(localStart, localEnd) {
  return buildTestShift({ startAt: parseTestTime(localStart), endAt: parseTestTime(localEnd) });
}

function buildReport(overrides = {}) {
  return {
    type: 'in',
    cause: 'offline',
    deviceTime: getShiftTime('08:56'),
    createdAt: getShiftTime('11:00'),
    rejection: null,
    ...overrides,
  };
}

describe('getDefaultValues', () => {
  const clockTimes = { clockInAt: getShiftTime('09:20'), clockOutAt: getShiftTime('17:40') };
  const outReport = buildReport({
    type: 'out',
    deviceTime: getShiftTime('18:05'),
    createdAt: getShiftTime('22:00'),
  });

  it.each([
    ['the schedule', {}, [], '09:00', '17:30'],
    ['the clock times', clockTimes, [], '09:20', '17:40'],
    ['reports before clock times', clockTimes, [buildReport(), outReport], '08:56', '18:05'],
    ['no rejected report', {}, [buildReport({ rejection: {} })], '09:00', '17:30'],
    [
      'createdAt when deviceTime is implausible',
      {},
      [buildReport({ deviceTime: 0 })],
      '11:00',
      '17:30',
    ],
  ])('uses %s', (_, overrides, reports, startTime, endTime) => {
    const { times } = getDefaultValues(buildTestShift(overrides), reports, TEST_TIMEZONE);

    expect(times).toEqual({ startTime, endTime, startDate: null, endDate: null });
  });

  it('takes the reason from the cause of the report', () => {
    const { reason } = getDefaultValues(buildTestShift(), [buildReport()], TEST_TIMEZONE);

    expect(reason).toBe('I couldn’t clock in. The phone had no connection.');
  });
});

describe('resolveWorkedInterval', () => {
  it.each([
    ['an overnight shift', '2027-01-12T22:00', '2027-01-13T06:00', 480],
    ['a night with a DST gap', '2027-03-27T22:00', '2027-03-28T06:00', 420],
    ['a 24-hour shift', '2027-01-12T09:00', '2027-01-13T09:00', 1440],
    ['a 48-hour shift', '2027-01-12T09:00', '2027-01-14T09:00', 2880],
  ])('resolves the default times of %s', (_, localStart, localEnd, expectedMin) => {
    const shift = buildShiftBetween(localStart, localEnd);
    const { times } = getDefaultValues(shift, [], TEST_TIMEZONE);

    expect(getDurationMin(resolveWorkedInterval(times, shift, TEST_TIMEZONE))).toBe(expectedMin);
  });

  it.each([
    ['2027-01-13T00:00', '23:50', '2027-01-12T23:50'],
    ['2027-01-12T23:30', '00:10', '2027-01-13T00:10'],
  ])('for a shift from %s, starts %s across midnight', (localStart, startTime, expectedStart) => {
    const shift = buildShiftBetween(localStart, '2027-01-13T08:00');
    const times = { startTime, endTime: '08:00', startDate: null, endDate: null };

    expect(resolveWorkedInterval(times, shift, TEST_TIMEZONE)).toEqual({
      startAt: parseTestTime(expectedStart),
      endAt: shift.endAt,
    });
  });
});
