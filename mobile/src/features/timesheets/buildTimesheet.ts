import {
  isApprovable,
  isLineInSummary,
  sortLines,
  sumLines,
  type DateRange,
  type LineTotals,
  type SummaryExport,
  type TimeRequest,
  type TimesheetLine,
} from '@dutymark/domain';
import { partition } from 'es-toolkit';

import { filterRecords, type RecordFilter } from '../../components/recordFilter';

interface TimesheetRecords {
  /** The lines that are dated in the period, or that are or would be carried into it. */
  lines: TimesheetLine[];
  pendingRequests: TimeRequest[];
  summaryExports: SummaryExport[];
}

export interface TimesheetRow extends TimesheetLine {
  pendingRequest: TimeRequest | undefined;
  /** `in`: dated earlier and counted in this period. `out`: dated in it and counted later. */
  carryDirection: 'in' | 'out' | null;
}

export interface Timesheet {
  /** The lines that match the filter, in time order. */
  rows: TimesheetRow[];
  /** Rows that the period's totals and summaries count. */
  countedRows: TimesheetRow[];
  /** Rows that need an individual decision. */
  reviewRows: TimesheetRow[];
  /** Draft rows that one action can approve. */
  readyRows: TimesheetRow[];
  totals: LineTotals;
  /** Counts of the whole period, regardless of the filter. */
  periodLineCount: number;
  periodDraftCount: number;
  periodCarriedOutCount: number;
  summaryExports: SummaryExport[];
}

function needsReview(row: TimesheetRow): boolean {
  const hasUnreviewedFlags = isApprovable(row) && row.flags.length > 0 && !row.isReviewed;
  return hasUnreviewedFlags || row.pendingRequest !== undefined;
}

function isCounted({ carryDirection }: TimesheetRow): boolean {
  return carryDirection !== 'out';
}

export function buildTimesheet(
  { lines, pendingRequests, summaryExports }: TimesheetRecords,
  period: DateRange,
  filter: RecordFilter,
): Timesheet {
  function getCarryDirection(line: TimesheetLine): TimesheetRow['carryDirection'] {
    if (!isLineInSummary(line, period, summaryExports)) {
      return 'out';
    }
    return line.workDate < period.fromDate ? 'in' : null;
  }

  const requestsByShiftId = new Map(pendingRequests.map((request) => [request.shiftId, request]));
  const periodRows = lines.map((line) => ({
    ...line,
    pendingRequest: requestsByShiftId.get(line.id),
    carryDirection: getCarryDirection(line),
  }));
  const [periodCountedRows, periodCarriedOutRows] = partition(periodRows, isCounted);
  const rows = sortLines(filterRecords(periodRows, filter));
  const countedRows = rows.filter(isCounted);
  const [reviewRows, otherRows] = partition(rows, needsReview);
  return {
    rows,
    countedRows,
    reviewRows,
    readyRows: otherRows.filter(isApprovable),
    totals: sumLines(countedRows),
    periodLineCount: lines.length,
    periodDraftCount: periodCountedRows.filter(({ status }) => status === 'draft').length,
    periodCarriedOutCount: periodCarriedOutRows.length,
    summaryExports,
  };
}
