import type { Agency, Plan, PlanTier } from '@dutymark/domain';

/** `pending`: the request is accepted and takes effect when the operator confirms it. */
export type SubscriptionOutcome = 'active' | 'pending' | 'refused';

export interface BillingService {
  getPlan(agency: Agency): Promise<Plan>;
  startSubscription(
    agency: Agency,
    tier: PlanTier,
    ownerEmail: string,
  ): Promise<SubscriptionOutcome>;
  /** Called when the owner of `agency` deletes their account, which closes it. */
  cancelSubscription(agency: Agency): Promise<void>;
  manageUrl(agency: Agency): Promise<string>;
}
