import {
  compareLines,
  isApprovable,
  sumLines,
  type LineTotals,
  type TimeRequest,
  type TimesheetLine,
} from '@dutymark/domain';
import { partition } from 'es-toolkit';

import { filterRecords, type RecordFilter } from '../../components/recordFilter';

export interface TimesheetRow extends TimesheetLine {
  pendingRequest: TimeRequest | undefined;
}

export interface Timesheet {
  /** The lines that match the filter, in time order. */
  rows: TimesheetRow[];
  /** Rows that need an individual decision. */
  reviewRows: TimesheetRow[];
  /** Draft rows that one action can approve. */
  readyRows: TimesheetRow[];
  totals: LineTotals;
  /** Counts of the whole period, regardless of the filter. */
  periodLineCount: number;
  periodDraftCount: number;
}

function needsReview(row: TimesheetRow): boolean {
  const hasUnreviewedFlags = isApprovable(row) && row.flags.length > 0 && !row.isReviewed;
  return hasUnreviewedFlags || row.pendingRequest !== undefined;
}

export function buildTimesheet(
  lines: TimesheetLine[],
  pendingRequests: TimeRequest[],
  filter: RecordFilter,
): Timesheet {
  const requestsByShiftId = new Map(pendingRequests.map((request) => [request.shiftId, request]));
  const rows = filterRecords(lines, filter)
    .map((line) => ({ ...line, pendingRequest: requestsByShiftId.get(line.id) }))
    .sort(compareLines);
  const [reviewRows, otherRows] = partition(rows, needsReview);
  return {
    rows,
    reviewRows,
    readyRows: otherRows.filter(isApprovable),
    totals: sumLines(rows),
    periodLineCount: lines.length,
    periodDraftCount: lines.filter(({ status }) => status === 'draft').length,
  };
}
