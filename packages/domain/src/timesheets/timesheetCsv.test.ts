import { buildTestLine, TEST_TIMEZONE } from '../testing';
import { sumLinesByGroup } from './lineTotals';
import { formatSiteSummaryCsv, formatTimesheetCsv } from './timesheetCsv';

it('writes the header and every column of a line', () => {
  const line = buildTestLine({
    staffName: 'Şule Öztürk',
    adjustmentMin: -30,
    adjustmentReason: '=agreed cover',
    flags: ['late', 'off_site_clock_out'],
  });

  expect(formatTimesheetCsv([line], TEST_TIMEZONE).split('\r\n')).toEqual([
    '\uFEFFStaff,Site,Date,Scheduled start,Scheduled end,Clock-in,Clock-out,Verified hours,Adjustment (min),Reason,Flags',
    "Şule Öztürk,Oak House,2027-01-12,2027-01-12 09:00,2027-01-12 17:30,2027-01-12 09:00,2027-01-12 17:30,8.50,-30,'=agreed cover,late; off-site clock-out",
    '',
  ]);
});

it('writes times in the given timezone and leaves missing clock times empty', () => {
  const line = buildTestLine({ clockInAt: null, clockOutAt: null, verifiedMin: 0 });

  expect(formatTimesheetCsv([line], 'Australia/Brisbane')).toContain(
    '2027-01-12 19:00,2027-01-13 03:30,,,0.00',
  );
});

it('rounds a total once: three lines of 20 minutes give 1.00 hours', () => {
  const lines = Array(3).fill(buildTestLine({ verifiedMin: 20 }));

  expect(formatSiteSummaryCsv(sumLinesByGroup(lines, 'site'))).toContain(',60,1.00\r\n');
});
