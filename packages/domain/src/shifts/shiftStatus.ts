import { HOUR_MS, MINUTE_MS } from '../time';
import { isAssigned, type Shift, type ShiftStatus } from './shift';

export const LATE_THRESHOLD_MS = 5 * MINUTE_MS;
export const AUTO_CLOCK_OUT_DELAY_MS = 4 * HOUR_MS;

/** Statuses of a shift that awaits its clock-in. */
export const PENDING_STATUSES: readonly ShiftStatus[] = ['scheduled', 'late'];

/** Returns the status at `now`, which can be ahead of the status that the job last stored. */
export function getShiftStatus(shift: Shift, now: number): ShiftStatus {
  if (!PENDING_STATUSES.includes(shift.status)) {
    return shift.status;
  }
  if (!isAssigned(shift)) {
    return 'scheduled';
  }
  if (now >= shift.endAt) {
    return 'missed';
  }
  return now >= shift.startAt + LATE_THRESHOLD_MS ? 'late' : 'scheduled';
}

/** Whether `shift` is scheduled or late at `now`. */
export function isShiftPending(shift: Shift, now: number): boolean {
  return PENDING_STATUSES.includes(getShiftStatus(shift, now));
}
