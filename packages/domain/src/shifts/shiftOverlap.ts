import { hasOverlap, type Interval } from '../time';
import type { Shift } from './shift';

/** Returns the first of one worker's `shifts` that overlaps `interval` and is not cancelled. */
export function findOverlappingShift(interval: Interval, shifts: Shift[]): Shift | undefined {
  return shifts.find((shift) => shift.status !== 'cancelled' && hasOverlap(shift, interval));
}

/** Returns the shortest interval that contains all of the non-empty `intervals`. */
export function getEnclosingInterval(intervals: Interval[]): Interval {
  return {
    startAt: Math.min(...intervals.map(({ startAt }) => startAt)),
    endAt: Math.max(...intervals.map(({ endAt }) => endAt)),
  };
}
