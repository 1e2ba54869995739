import type { LocalDate } from '../time';
import type { TimesheetLine } from './timesheetLine';

/** Append-only. */
export interface Adjustment {
  id: string;
  agencyId: string;
  lineId: string;
  shiftId: string;
  staffUserId: string;
  /** `workDate` of the line. */
  workDate: LocalDate;
  adjustmentMin: number;
  reason: string;
  source: 'admin' | 'time_request' | 'unpaid_break';
  /** Null when the server applied the adjustment, as is `authorName`. */
  authorId: string | null;
  authorName: string | null;
  createdAt: number;
}

export function applyAdjustment(
  line: TimesheetLine,
  { adjustmentMin, reason }: Pick<Adjustment, 'adjustmentMin' | 'reason'>,
): TimesheetLine {
  return {
    ...line,
    adjustmentMin: line.adjustmentMin + adjustmentMin,
    adjustmentReason:
      line.adjustmentReason === null ? reason : `${line.adjustmentReason}; ${reason}`,
    revision: line.revision + 1,
  };
}
