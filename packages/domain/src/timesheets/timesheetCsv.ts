import { memoize } from 'es-toolkit';

import { SHIFT_FLAG_LABELS } from '../shifts/shiftFlags';
import type { Membership } from '../team/membership';
import { getLocalDateTime, MINUTE_MS } from '../time';
import { formatCsv, type CsvCell } from './formatCsv';
import type { GroupTotals, LineTotals } from './lineTotals';
import type { TimesheetLine } from './timesheetLine';

/** The fields that `formatTimesheetCsv` reads, for a query's projection. */
export const TIMESHEET_CSV_FIELDS = [
  'staffName',
  'siteName',
  'workDate',
  'startAt',
  'endAt',
  'clockInAt',
  'clockOutAt',
  'verifiedMin',
  'adjustmentMin',
  'adjustmentReason',
  'flags',
] as const;

export type TimesheetCsvLine = Pick<TimesheetLine, (typeof TIMESHEET_CSV_FIELDS)[number]>;

const TIMESHEET_HEADER = [
  'Staff',
  'Site',
  'Date',
  'Scheduled start',
  'Scheduled end',
  'Clock-in',
  'Clock-out',
  'Verified hours',
  'Adjustment (min)',
  'Reason',
  'Flags',
];

const TOTALS_HEADER = ['Verified (min)', 'Adjustment (min)', 'Payable (min)', 'Payable hours'];

function formatHoursCell(durationMin: number): CsvCell {
  return { numeric: (durationMin / 60).toFixed(2) };
}

function listTotalsCells({ verifiedMin, adjustmentMin, payableMin }: LineTotals): CsvCell[] {
  return [verifiedMin, adjustmentMin, payableMin, formatHoursCell(payableMin)];
}

export function formatTimesheetCsv(lines: TimesheetCsvLine[], timezone: string): string {
  // Many lines share their times to the minute, and zone conversion is the slowest step of a row.
  const formatEpochMinute = memoize((epochMinute: number) =>
    getLocalDateTime(epochMinute * MINUTE_MS, timezone).replace('T', ' '),
  );
  const formatInstant = (instant: number | null) =>
    instant === null ? null : formatEpochMinute(Math.floor(instant / MINUTE_MS));
  return formatCsv(
    TIMESHEET_HEADER,
    lines.map((line) => [
      line.staffName,
      line.siteName,
      line.workDate,
      formatInstant(line.startAt),
      formatInstant(line.endAt),
      formatInstant(line.clockInAt),
      formatInstant(line.clockOutAt),
      formatHoursCell(line.verifiedMin),
      line.adjustmentMin,
      line.adjustmentReason,
      line.flags.map((flag) => SHIFT_FLAG_LABELS[flag]).join('; '),
    ]),
  );
}

export function formatPayrollSummaryCsv(workers: GroupTotals[], members: Membership[]): string {
  const payrollIds = new Map(members.map(({ userId, payrollId }) => [userId, payrollId]));
  return formatCsv(
    ['Staff', 'Payroll ID', ...TOTALS_HEADER],
    workers.map((worker) => [
      worker.name,
      payrollIds.get(worker.id) ?? null,
      ...listTotalsCells(worker),
    ]),
  );
}

export function formatSiteSummaryCsv(sites: GroupTotals[]): string {
  return formatCsv(
    ['Site', 'Scheduled (min)', ...TOTALS_HEADER],
    sites.map((site) => [site.name, site.scheduledMin, ...listTotalsCells(site)]),
  );
}
