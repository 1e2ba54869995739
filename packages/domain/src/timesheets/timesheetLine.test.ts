import { buildShift } from '../shifts';
import { buildTestLine, buildTestShift, parseTestTime } from '../testing';
import { buildCorrectionLine, buildTimesheetLine } from './timesheetLine';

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

it('does not copy carriedToDate to a correction line', () => {
  const carriedLine = buildTestLine({ status: 'approved', carriedToDate: '2027-01-18' });

  expect(buildCorrectionLine(carriedLine, 'line-2', '2027-01-27')).not.toHaveProperty(
    'carriedToDate',
  );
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
