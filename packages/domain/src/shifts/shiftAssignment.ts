import type { Shift } from './shift';
import { isShiftPending } from './shiftStatus';

export interface Assignee {
  userId: string;
  name: string;
}

/** Assigns or unassigns a shift and resets the state that belonged to its previous assignee. */
export function getAssignmentChanges(assignee: Assignee | null, now: number): Partial<Shift> {
  return {
    staffUserId: assignee?.userId ?? null,
    staffName: assignee?.name ?? null,
    assignedAt: assignee === null ? null : now,
    status: 'scheduled',
    flags: [],
    lastActionAt: null,
    changedAt: null,
    isOffered: false,
    hasAbsenceReport: false,
    hasAttendanceReport: false,
  };
}

/** Whether `shift` can no longer be reassigned or cancelled. */
export function isShiftLocked(shift: Shift, now: number): boolean {
  return !isShiftPending(shift, now) || shift.hasAttendanceReport;
}

export function isShiftClaimable(shift: Shift, now: number): boolean {
  return shift.isOffered && now < shift.endAt;
}
