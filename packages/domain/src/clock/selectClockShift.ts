import { maxBy, minBy } from 'es-toolkit';

import type { Shift } from '../shifts/shift';
import { isShiftPending } from '../shifts/shiftStatus';
import { isClockInWindowOpen } from './clockInRules';

/**
 * Returns the shift that a worker clocks next: the running one, else `preferredShiftId` while it is
 * pending, else the one whose window opened last, else the next to start.
 */
export function selectClockShift(
  shifts: Shift[],
  now: number,
  preferredShiftId?: string,
): Shift | undefined {
  const pendingShifts = shifts.filter((shift) => isShiftPending(shift, now));
  const openShifts = pendingShifts.filter((shift) => isClockInWindowOpen(shift, now));
  return (
    shifts.find(({ status }) => status === 'clocked_in') ??
    pendingShifts.find(({ id }) => id === preferredShiftId) ??
    maxBy(openShifts, ({ startAt }) => startAt) ??
    minBy(pendingShifts, ({ startAt }) => startAt)
  );
}
