import { MAX_SHIFT_DURATION_MS, type Shift } from '../shifts/shift';
import { AUTO_CLOCK_OUT_DELAY_MS } from '../shifts/shiftStatus';
import type { Membership } from '../team/membership';
import { hasOverlap, type Interval } from '../time';

/** Returns the range of `startAt` values of the shifts that can be in progress during `day`. */
export function getShiftStartRange(day: Interval): Interval {
  return { ...day, startAt: day.startAt - MAX_SHIFT_DURATION_MS - AUTO_CLOCK_OUT_DELAY_MS };
}

/** Returns the distinct assignees of the shifts that overlap `day` or are still clocked in. */
export function listWorkingUserIds(shifts: Shift[], day: Interval): string[] {
  const userIds = shifts
    .filter(({ status }) => status !== 'cancelled')
    .filter((shift) => hasOverlap(shift, day) || shift.status === 'clocked_in')
    .flatMap(({ staffUserId }) => staffUserId ?? []);
  return [...new Set(userIds)];
}

/** An invited or deactivated member cannot open the inbox, and gets no push or email. */
export function canReceiveMessages(member: Membership | undefined): member is Membership {
  return member?.status === 'active';
}
