import { getLocalDate, type Interval } from '../time';
import { isAssigned, type Shift } from './shift';
import { getAssignmentChanges, type Assignee } from './shiftAssignment';

const DETAIL_FIELDS = ['siteId', 'startAt', 'endAt', 'instructions', 'unpaidBreakMin'] as const;

/** A null or missing field keeps its stored value. */
interface ShiftEdit {
  site?: { id: string; name: string } | null;
  assignment?: { assignee: Assignee | null; isOffered: boolean } | null;
  interval?: Interval | null;
  /** An empty string removes the instructions. */
  instructions?: string | null;
  unpaidBreakMin?: number | null;
}

function applyDetails(shift: Shift, edit: ShiftEdit, timezone: string, now: number): Shift {
  const { startAt, endAt } = edit.interval ?? shift;
  const editedShift: Shift = {
    ...shift,
    siteId: edit.site?.id ?? shift.siteId,
    siteName: edit.site?.name ?? shift.siteName,
    startAt,
    endAt,
    instructions: edit.instructions === '' ? null : (edit.instructions ?? shift.instructions),
    unpaidBreakMin: edit.unpaidBreakMin ?? shift.unpaidBreakMin,
    changedAt: now,
  };
  if (DETAIL_FIELDS.every((field) => editedShift[field] === shift[field])) {
    return shift;
  }
  if (startAt === shift.startAt) {
    return editedShift;
  }
  // Reminders and lateness follow the new `startAt` as if the shift had been assigned at `now`.
  return {
    ...editedShift,
    workDate: getLocalDate(startAt, timezone),
    assignedAt: isAssigned(shift) ? now : null,
    status: 'scheduled',
    flags: [],
    lastActionAt: null,
  };
}

/** Returns the pending `shift` with `edit` applied; an edit with no effect gives an equal shift. */
export function applyShiftEdit(
  shift: Shift,
  edit: ShiftEdit,
  timezone: string,
  now: number,
): Shift {
  const editedShift = applyDetails(shift, edit, timezone, now);
  if (!edit.assignment) {
    return editedShift;
  }
  const { assignee, isOffered } = edit.assignment;
  const isReassigned = (assignee?.userId ?? null) !== shift.staffUserId;
  return {
    ...editedShift,
    ...(isReassigned && getAssignmentChanges(assignee, now)),
    isOffered,
  };
}
