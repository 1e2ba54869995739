import { groupBy, partition } from 'es-toolkit';

import { isSchedulable, type Membership } from '../team/membership';
import { addDays, getLocalDate, getWeekRange, type DateRange, type Interval } from '../time';
import { isAssigned, MAX_SHIFT_DURATION_MS, type Shift } from './shift';
import { findOverlappingShift } from './shiftOverlap';
import { sumScheduledMin } from './shiftTotals';

/** `id` is set for a stored shift, which does not overlap itself. */
export type CandidateShift = Interval & { id?: string };

export interface StaffAvailability {
  member: Membership;
  /** Scheduled minutes in the week in which the candidate shift starts. */
  weekMin: number;
  overlappingShift: Shift | undefined;
}

/**
 * Returns the ranges of `workDate` that `listStaffAvailability` needs for `candidate`: its week, and
 * any dates next to that week on which an overlapping shift can start.
 */
export function getAvailabilityRanges(
  candidate: Interval,
  timezone: string,
): { week: DateRange; adjacentRange: DateRange | null } {
  const week = getWeekRange(getLocalDate(candidate.startAt, timezone));
  const fromDate = getLocalDate(candidate.startAt - MAX_SHIFT_DURATION_MS, timezone);
  const toDate = getLocalDate(candidate.endAt, timezone);
  if (fromDate < week.fromDate) {
    return { week, adjacentRange: { fromDate, toDate: addDays(week.fromDate, -1) } };
  }
  if (toDate > week.toDate) {
    return { week, adjacentRange: { fromDate: addDays(week.toDate, 1), toDate } };
  }
  return { week, adjacentRange: null };
}

/** Returns the schedulable `members` in their given order, with the available ones first. */
export function listStaffAvailability(
  candidate: CandidateShift,
  members: Membership[],
  shifts: Shift[],
  timezone: string,
): StaffAvailability[] {
  const { fromDate, toDate } = getWeekRange(getLocalDate(candidate.startAt, timezone));
  const shiftsByUserId = groupBy(shifts.filter(isAssigned), ({ staffUserId }) => staffUserId);
  const availabilities = members.filter(isSchedulable).map((member) => {
    const workerShifts = shiftsByUserId[member.userId] ?? [];
    const otherShifts = workerShifts.filter(({ id }) => id !== candidate.id);
    return {
      member,
      weekMin: sumScheduledMin(
        workerShifts.filter(({ workDate }) => fromDate <= workDate && workDate <= toDate),
      ),
      overlappingShift: findOverlappingShift(candidate, otherShifts),
    };
  });
  return partition(availabilities, ({ overlappingShift }) => overlappingShift === undefined).flat();
}
