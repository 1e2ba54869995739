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
  status: 'draft' | 'approved';
  approvedBy: string | null;
  approvedAt: number | null;
  /** The approved line that this line corrects. */
  correctedLineId: string | null;
  /** Incremented by every write. */
  revision: number;
}

export function getPayableMin(line: Pick<TimesheetLine, 'verifiedMin' | 'adjustmentMin'>): number {
  return line.verifiedMin + line.adjustmentMin;
}

/** Returns revision 1 of the draft line for a clocked-in, completed or missed `shift`. */
export function buildTimesheetLine(shift: AssignedShift): TimesheetLine {
  const { clockInAt, clockOutAt } = shift;
  const isClosed = clockInAt !== null && clockOutAt !== null;
  return {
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
    adjustmentMin: 0,
    adjustmentReason: null,
    flags: shift.flags,
    isOpen: shift.status === 'clocked_in',
    status: 'draft',
    approvedBy: null,
    approvedAt: null,
    correctedLineId: null,
    revision: 1,
  };
}
