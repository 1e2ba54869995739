import { buildShift } from '../shifts';
import { buildTestShift, parseTestTime } from '../testing';
import { buildTimesheetLine } from './timesheetLine';

const clockInAt = parseTestTime('2027-01-12T09:00');

it('rounds verified minutes down', () => {
  const clockOutAt = parseTestTime('2027-01-12T17:30') - 1;
  const shift = buildTestShift({ status: 'completed', clockInAt, clockOutAt });

  expect(buildTimesheetLine(shift)).toMatchObject({ verifiedMin: 509, isOpen: false });
});

it('counts 0 minutes until the shift closes', () => {
  const shift = buildTestShift({ status: 'clocked_in', clockInAt });

  expect(buildTimesheetLine(shift)).toMatchObject({ verifiedMin: 0, isOpen: true });
});

it('uses the local date, not the UTC date', () => {
  const times = {
    startAt: Date.parse('2027-06-13T21:30Z'),
    endAt: Date.parse('2027-06-14T05:30Z'),
  };

  expect(buildTimesheetLine(buildShift(times, 'Australia/Brisbane'))).toMatchObject({
    workDate: '2027-06-14',
    periodStart: '2027-06-14',
  });
});
