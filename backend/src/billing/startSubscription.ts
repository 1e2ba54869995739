import {
  applyPlan,
  hasSubscribedToTier,
  REFUSAL_CODES,
  reviseAgency,
  type Agency,
  type PlanTier,
} from '@dutymark/domain';
import { retry } from 'es-toolkit';
import { HttpsError } from 'firebase-functions/https';

import { requireDocument } from '../platform/documents';
import type { AgencyHandler, AgencyScope } from '../platform/handler';
import { consumeRateLimit } from '../platform/rateLimits';
import { createRefusal } from '../platform/refusal';
import { runTransaction } from '../platform/transactions';
import { getAgencyReference } from '../team/references';
import { assertTierCapacity } from '../team/seats';
import { awaitBillingResponse, BILLING_TIMEOUT_MS } from './awaitBillingResponse';
import type { SubscriptionOutcome } from './billingService';

const PLAN_LOCK_DURATION_MS = 3 * BILLING_TIMEOUT_MS;
const LOCK_POLL_INTERVAL_MS = 500;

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
    // Invoice billing emails the operator for each request.
    await consumeRateLimit(transaction, scope, { name: 'planRequests', key: agency.id });
    const planLock = { tier, expiresAt: scope.now + PLAN_LOCK_DURATION_MS };
    transaction.update(getAgencyReference(scope), { planLock });
    return { agency, isAcquired: true };
  });
}

/** A concurrent call holds the lock for at most about `BILLING_TIMEOUT_MS`. */
function waitForPlanLock(scope: AgencyScope, tier: PlanTier) {
  return retry(() => acquirePlanLock(scope, tier), {
    delay: LOCK_POLL_INTERVAL_MS,
    retries: BILLING_TIMEOUT_MS / LOCK_POLL_INTERVAL_MS,
    shouldRetry: (error) =>
      error instanceof HttpsError && error.code === REFUSAL_CODES.write_conflict,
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
  const { agency, isAcquired } = await waitForPlanLock(context, tier);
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
