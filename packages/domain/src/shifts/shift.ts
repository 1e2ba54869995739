import { HOUR_MS, type Interval, type LocalDate } from '../time';
import type { ShiftFlag } from './shiftFlags';

export const MAX_SHIFT_DURATION_MS = 48 * HOUR_MS;

export type ShiftStatus =
  'scheduled' | 'late' | 'clocked_in' | 'completed' | 'missed' | 'cancelled';

/** All staff can read an offered shift, so it holds nothing private. */
export interface Shift extends Interval {
  id: string;
  agencyId: string;
  siteId: string;
  siteName: string;
  /** Null while unassigned, as are `staffName` and `assignedAt`. */
  staffUserId: string | null;
  staffName: string | null;
  assignedAt: number | null;
  /** Local date of `startAt`. */
  workDate: LocalDate;
  instructions: string | null;
  unpaidBreakMin: number;
  /** Status at the last write. `getShiftStatus` gives the status at the current time. */
  status: ShiftStatus;
  seriesId: string | null;
  /** Shared by a shift and its repeats in other weeks: series occurrences and week copies. */
  recurrenceKey: string;
  /** Whether staff can claim this unassigned shift. */
  isOffered: boolean;
  /** When an admin last edited the details since the shift got its current assignee. */
  changedAt: number | null;
  clockInAt: number | null;
  clockOutAt: number | null;
  flags: ShiftFlag[];
  /** Whether the assignee has reported that they cannot attend. */
  hasAbsenceReport: boolean;
  /** Whether an attendance report of type `in` or `out` exists and is not rejected. */
  hasAttendanceReport: boolean;
  /** `dueAt` of the last action that the scheduled job handled. */
  lastActionAt: number | null;
  /** `dueAt` of the next action; the scheduled job queries this field. */
  nextActionAt: number | null;
  /** Incremented by every write. */
  revision: number;
}

export interface AssignedShift extends Shift {
  staffUserId: string;
  staffName: string;
  assignedAt: number;
}

export function isAssigned(shift: Shift): shift is AssignedShift {
  return shift.staffUserId !== null;
}
