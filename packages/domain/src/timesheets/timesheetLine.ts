import { omit } from 'es-toolkit';

import type { AssignedShift } from '../shifts/shift';
import type { ShiftFlag } from '../shifts/shiftFlags';
import { getDurationMin, getWeekStart, type Interval, type LocalDate } from '../time';

/** `startAt` and `endAt` are the scheduled times of the shift. */
export interface TimesheetLine extends Interval {
  /** Equal to `shiftId`, except for a correction line. */
  id: string;
  agencyId: string;
  shiftId: string;
  staffUserId: string;
  staffName: string;
  siteId: string;
  siteName: string;
  workDate: LocalDate;
  /** Monday of the week that contains `workDate`. */
  periodStart: LocalDate;
  clockInAt: number | null;
  clockOutAt: number | null;
  scheduledMin: number;
  verifiedMin: number;
  /** Sum of the line's adjustments. */
  adjustmentMin: number;
  /** Reasons of the line's adjustments, joined by "; ". */
  adjustmentReason: string | null;
  flags: ShiftFlag[];
  /** True from clock-in until the shift closes. An open line cannot be adjusted or approved. */
  isOpen: boolean;
  /** Whether an admin has seen the flags while resolving a time request. */
  isReviewed: boolean;
  status: 'draft' | 'approved';
  approvedBy: string | null;
  approvedAt: number | null;
  /** Present if `workDate` was closed at approval: the date on which summaries count the line. */
  carriedToDate?: LocalDate;
  /** The approved line that this line corrects. */
  correctedLineId: string | null;
  /** Incremented by every write. */
  revision: number;
}

export function getPayableMin(line: Pick<TimesheetLine, 'verifiedMin' | 'adjustmentMin'>): number {
  return line.verifiedMin + line.adjustmentMin;
}

const INITIAL_DRAFT_FIELDS = {
  adjustmentMin: 0,
  adjustmentReason: null,
  isReviewed: false,
  status: 'draft',
  approvedBy: null,
  approvedAt: null,
  revision: 1,
} as const;

export function isApprovable({ status, isOpen }: TimesheetLine): boolean {
  return status === 'draft' && !isOpen;
}

/** Returns revision 1 of the draft line for a clocked-in, completed or missed `shift`. */
export function buildTimesheetLine(shift: AssignedShift): TimesheetLine {
  const { clockInAt, clockOutAt } = shift;
  const isClosed = clockInAt !== null && clockOutAt !== null;
  return {
    ...INITIAL_DRAFT_FIELDS,
    id: shift.id,
    agencyId: shift.agencyId,
    shiftId: shift.id,
    staffUserId: shift.staffUserId,
    staffName: shift.staffName,
    siteId: shift.siteId,
    siteName: shift.siteName,
    workDate: shift.workDate,
    periodStart: getWeekStart(shift.workDate),
    startAt: shift.startAt,
    endAt: shift.endAt,
    clockInAt,
    clockOutAt,
    scheduledMin: getDurationMin(shift),
    verifiedMin: isClosed
      ? Math.max(0, getDurationMin({ startAt: clockInAt, endAt: clockOutAt }))
      : 0,
    flags: shift.flags,
    isOpen: shift.status === 'clocked_in',
    correctedLineId: null,
  };
}

/** Returns an empty draft line, dated `workDate`, that corrects `approvedLine`. */
export function buildCorrectionLine(
  approvedLine: TimesheetLine,
  id: string,
  workDate: LocalDate,
): TimesheetLine {
  return {
    ...omit(approvedLine, ['carriedToDate']),
    ...INITIAL_DRAFT_FIELDS,
    id,
    workDate,
    periodStart: getWeekStart(workDate),
    clockInAt: null,
    clockOutAt: null,
    scheduledMin: 0,
    verifiedMin: 0,
    flags: [],
    correctedLineId: approvedLine.id,
  };
}
