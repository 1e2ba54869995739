import {
  applyPlan,
  hasSubscribedToTier,
  reviseAgency,
  type Agency,
  type PlanTier,
} from '@dutymark/domain';

import { requireDocument } from '../platform/documents';
import type { AgencyHandler, AgencyScope } from '../platform/handler';
import { createRefusal } from '../platform/refusal';
import { runTransaction } from '../platform/transactions';
import { getAgencyReference } from '../team/references';
import { assertTierCapacity } from '../team/seats';
import { awaitBillingResponse, BILLING_TIMEOUT_MS } from './awaitBillingResponse';
import type { SubscriptionOutcome } from './billingService';

const PLAN_LOCK_DURATION_MS = 3 * BILLING_TIMEOUT_MS;

/**
 * A transaction can be retried, so it cannot call the billing service. The lock excludes a second
 * call and keeps the used seats within `tier` meanwhile. It is not acquired for a repeated request.
 */
function acquirePlanLock(
  scope: AgencyScope,
  tier: PlanTier,
): Promise<{ agency: Agency; isAcquired: boolean }> {
  return runTransaction(scope, async (transaction) => {
    const agency = await requireDocument(transaction, getAgencyReference(scope));
    if (agency.planLock && scope.now < agency.planLock.expiresAt) {
      throw createRefusal(
        'write_conflict',
        `A subscription to tier "${agency.planLock.tier}" is in progress.`,
      );
    }
    if (hasSubscribedToTier(agency, tier)) {
      return { agency, isAcquired: false };
    }
    await assertTierCapacity(transaction, scope.collections, tier);
    const planLock = { tier, expiresAt: scope.now + PLAN_LOCK_DURATION_MS };
    transaction.update(getAgencyReference(scope), { planLock });
    return { agency, isAcquired: true };
  });
}

function releasePlanLock(
  scope: AgencyScope,
  tier: PlanTier,
  outcome: SubscriptionOutcome,
): Promise<void> {
  return runTransaction(scope, async (transaction) => {
    const agency = await requireDocument(transaction, getAgencyReference(scope));
    const agenciesByOutcome = {
      active: applyPlan(agency, { status: 'active', tier }, scope.now),
      pending: reviseAgency(agency, { requestedTier: tier }, scope.now),
      refused: agency,
    };
    transaction.set(getAgencyReference(scope), { ...agenciesByOutcome[outcome], planLock: null });
  });
}

export const startSubscription: AgencyHandler<'startSubscription'> = async ({ tier }, context) => {
  const { agency, isAcquired } = await acquirePlanLock(context, tier);
  if (!isAcquired) {
    return { isPending: agency.requestedTier !== null };
  }
  let outcome: SubscriptionOutcome = 'refused';
  try {
    outcome = await awaitBillingResponse(
      context.billingService.startSubscription(agency, tier, context.member.email),
    );
  } finally {
    await releasePlanLock(context, tier, outcome);
  }
  if (outcome === 'refused') {
    throw createRefusal('billing_refused', `The billing service refused tier "${tier}".`);
  }
  return { isPending: outcome === 'pending' };
};
