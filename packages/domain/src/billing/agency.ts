import { DAY_MS } from '../time';

export const PLAN_TIERS = ['small', 'medium', 'large', 'enterprise'] as const;
export type PlanTier = (typeof PLAN_TIERS)[number];

export const AGENCY_STATUSES = ['trial', 'active', 'past_due', 'cancelled'] as const;
export type AgencyStatus = (typeof AGENCY_STATUSES)[number];

/** Null means unlimited. */
export const SEAT_LIMITS: Record<PlanTier, number | null> = {
  small: 20,
  medium: 50,
  large: 100,
  enterprise: null,
};

export const PLAN_TIER_LABELS: Record<PlanTier, string> = {
  small: 'Small',
  medium: 'Medium',
  large: 'Large',
  enterprise: 'Enterprise',
};

const TRIAL_DURATION_MS = 14 * DAY_MS;

/** Admins are warned from this long before `trialEndsAt`. */
export const TRIAL_WARNING_MS = 3 * DAY_MS;

export interface Plan {
  status: AgencyStatus;
  tier: PlanTier;
}

export interface Agency {
  id: string;
  name: string;
  timezone: string;
  status: AgencyStatus;
  trialEndsAt: number;
  planTier: PlanTier;
  /** Null means unlimited. */
  seatLimit: number | null;
  billingCustomerId: string | null;
  /** Start of the grace period; null unless `status` is `past_due`. */
  pastDueAt: number | null;
  /** A plan request that the operator has not confirmed. */
  requestedTier: PlanTier | null;
  /** Held while the billing service processes a subscription to `tier`. */
  planLock: { tier: PlanTier; expiresAt: number } | null;
  /** When the scheduled job next processes this agency. */
  nextActionAt: number | null;
  createdAt: number;
}

export function buildTrialAgency(
  { id, name, timezone }: Pick<Agency, 'id' | 'name' | 'timezone'>,
  now: number,
): Agency {
  return {
    id,
    name,
    timezone,
    status: 'trial',
    trialEndsAt: now + TRIAL_DURATION_MS,
    planTier: 'small',
    seatLimit: SEAT_LIMITS.small,
    billingCustomerId: null,
    pastDueAt: null,
    requestedTier: null,
    planLock: null,
    nextActionAt: now + TRIAL_DURATION_MS - TRIAL_WARNING_MS,
    createdAt: now,
  };
}

export function formatTierCapacity(tier: PlanTier): string {
  const seatLimit = SEAT_LIMITS[tier];
  return seatLimit === null ? 'Unlimited staff' : `Up to ${seatLimit} staff`;
}
