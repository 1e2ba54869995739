import { SEAT_LIMITS, type Agency, type Plan } from './agency';
import { getReadOnlyAt } from './agencyAccess';
import { advanceAgencyStatus } from './planState';

/**
 * Applies `changes` and derives `seatLimit`. If the read-only instant moves, the agency becomes
 * due, so that the scheduled job alerts the admins and sets the next `nextActionAt`.
 */
export function reviseAgency(agency: Agency, changes: Partial<Agency>, now: number): Agency {
  const changedAgency = { ...agency, ...changes };
  const hasSameDeadline = getReadOnlyAt(changedAgency) === getReadOnlyAt(agency);
  return {
    ...changedAgency,
    seatLimit: SEAT_LIMITS[changedAgency.planTier],
    nextActionAt: hasSameDeadline ? agency.nextActionAt : now,
  };
}

/** Resolves any plan request. Repeating `past_due` does not restart the grace period. */
export function applyPlan(agency: Agency, { status, tier }: Plan, now: number): Agency {
  const pastDueAt =
    status === 'past_due' ? (advanceAgencyStatus(agency, now).pastDueAt ?? now) : null;
  return reviseAgency(agency, { status, planTier: tier, pastDueAt, requestedTier: null }, now);
}

export function getStoredPlan({ status, planTier }: Agency): Plan {
  return { status, tier: planTier };
}

/** Whether `tier` is the pending request or, without one, the active subscription. */
export function hasSubscribedToTier(agency: Agency, tier: Plan['tier']): boolean {
  return agency.requestedTier === null
    ? agency.status === 'active' && agency.planTier === tier
    : agency.requestedTier === tier;
}
