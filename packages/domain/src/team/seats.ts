import { PLAN_TIERS, SEAT_LIMITS, type PlanTier } from '../billing/agency';
import { isSchedulable, type Membership } from './membership';

export function countUsedSeats(members: Pick<Membership, 'role' | 'status'>[]): number {
  return members.filter(isSchedulable).length;
}

/** A null `seatLimit` is unlimited. */
export function isWithinSeatLimit(seatCount: number, seatLimit: number | null): boolean {
  return seatLimit === null || seatCount <= seatLimit;
}

/** Returns the lowest tier that has at least `seatCount` seats. */
export function findMinimumTier(seatCount: number): PlanTier {
  return PLAN_TIERS.find((tier) => isWithinSeatLimit(seatCount, SEAT_LIMITS[tier])) ?? 'enterprise';
}
