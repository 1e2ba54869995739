import type { Shift } from '../shifts/shift';
import { isShiftPending } from '../shifts/shiftStatus';

/** Whether `shift` is completed, missed or cancelled at `now`. */
export function isShiftClosed(shift: Shift, now: number): boolean {
  return shift.status !== 'clocked_in' && !isShiftPending(shift, now);
}

/** Returns the unpaid minutes to deduct at clock-out; they never exceed `verifiedMin`. */
export function getBreakDeductionMin({ unpaidBreakMin }: Shift, verifiedMin: number): number {
  return Math.min(unpaidBreakMin, verifiedMin);
}
