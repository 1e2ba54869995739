import { MINUTE_MS } from '../time';
import { isAssigned, type Shift } from './shift';
import { AUTO_CLOCK_OUT_DELAY_MS, LATE_THRESHOLD_MS, PENDING_STATUSES } from './shiftStatus';

export type ShiftActionType =
  'reminder_60' | 'reminder_10' | 'late' | 'missed' | 'clock_out_reminder' | 'auto_clock_out';

export interface ShiftAction {
  type: ShiftActionType;
  dueAt: number;
}

/** Returns the time-driven actions of `shift` in its stored status, ordered by `dueAt`. */
function listShiftActions(shift: Shift): ShiftAction[] {
  if (shift.status === 'clocked_in') {
    return [
      { type: 'clock_out_reminder', dueAt: shift.endAt + 15 * MINUTE_MS },
      { type: 'auto_clock_out', dueAt: shift.endAt + AUTO_CLOCK_OUT_DELAY_MS },
    ];
  }
  if (!isAssigned(shift) || !PENDING_STATUSES.includes(shift.status)) {
    return [];
  }
  const reminders: ShiftAction[] = [
    { type: 'reminder_60', dueAt: shift.startAt - 60 * MINUTE_MS },
    { type: 'reminder_10', dueAt: shift.startAt - 10 * MINUTE_MS },
  ];
  const lateAction: ShiftAction = { type: 'late', dueAt: shift.startAt + LATE_THRESHOLD_MS };
  return [
    ...reminders.filter(({ dueAt }) => dueAt >= shift.assignedAt),
    ...(lateAction.dueAt < shift.endAt ? [lateAction] : []),
    { type: 'missed', dueAt: shift.endAt },
  ];
}

/** Returns the actions that the scheduled job has not handled, ordered by `dueAt`. */
export function listUnhandledActions(shift: Shift): ShiftAction[] {
  const { lastActionAt } = shift;
  return listShiftActions(shift).filter(
    ({ dueAt }) => lastActionAt === null || dueAt > lastActionAt,
  );
}
