import { formatDuration, type LocalDate } from '../time';
import type { TimesheetLine } from './timesheetLine';

/** Covers the longest shift with an early clock-in and a clock-out at the auto clock-out limit. */
export const MAX_ADJUSTMENT_MIN = 60 * 60;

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

/** Gives "−30 min" or "+8h 30m". */
export function formatAdjustment(adjustmentMin: number): string {
  const absoluteMin = Math.abs(adjustmentMin);
  const duration = absoluteMin < 60 ? `${absoluteMin} min` : formatDuration(absoluteMin);
  return `${adjustmentMin < 0 ? '−' : '+'}${duration}`;
}
