import { DAY_MS } from '../time';
import { TRIAL_WARNING_MS, type Agency } from './agency';
import { getReadOnlyAt, GRACE_PERIOD_MS, isAgencyReadOnly } from './agencyAccess';

export type PlanState =
  | 'trial'
  | 'trial_ending'
  | 'trial_ended'
  | 'active'
  | 'grace_period'
  | 'grace_period_ended'
  | 'cancelled';

/** Returns `agency` at `now`: a plan request pending at the trial end is `past_due` from then. */
export function advanceAgencyStatus(agency: Agency, now: number): Agency {
  const { status, requestedTier, trialEndsAt } = agency;
  return status === 'trial' && requestedTier !== null && now >= trialEndsAt
    ? { ...agency, status: 'past_due', pastDueAt: trialEndsAt }
    : agency;
}

export function getPlanState(agency: Agency, now: number): PlanState {
  const { status, requestedTier, trialEndsAt } = advanceAgencyStatus(agency, now);
  if (status === 'past_due') {
    return isAgencyReadOnly(agency, now) ? 'grace_period_ended' : 'grace_period';
  }
  if (status !== 'trial' || requestedTier !== null || now < trialEndsAt - TRIAL_WARNING_MS) {
    return status;
  }
  return isAgencyReadOnly(agency, now) ? 'trial_ended' : 'trial_ending';
}

/** A partial day counts as one. Returns 0 unless the trial is running. */
export function countTrialDaysLeft({ status, trialEndsAt }: Agency, now: number): number {
  return status === 'trial' ? Math.max(0, Math.ceil((trialEndsAt - now) / DAY_MS)) : 0;
}

export function isTrialRunning(agency: Agency, now: number): boolean {
  return countTrialDaysLeft(agency, now) > 0;
}

/** Returns the first instant after `now` at which the admins are alerted, or null. */
export function getNextPlanAlertAt(agency: Agency, now: number): number | null {
  const readOnlyAt = getReadOnlyAt(agency);
  if (readOnlyAt === null) {
    return null;
  }
  const hasGracePeriod = agency.status === 'past_due' || agency.requestedTier !== null;
  const leadTimesMs = [hasGracePeriod ? GRACE_PERIOD_MS : TRIAL_WARNING_MS, DAY_MS, 0];
  return leadTimesMs.map((leadMs) => readOnlyAt - leadMs).find((dueAt) => dueAt > now) ?? null;
}
