import { logger } from 'firebase-functions/logger';

import { applyTimeout } from '../platform/attemptDelivery';
import type { AgencyScope } from '../platform/handler';
import { BILLING_TIMEOUT_MS } from './awaitBillingResponse';

/**
 * Ends any subscription or plan request of `agency` at the billing service. A failure is logged
 * for the operator and not thrown, because it must not prevent an account deletion.
 */
export async function cancelSubscription({ agency, billingService }: AgencyScope): Promise<void> {
  const isSubscribed = agency.status === 'active' || agency.status === 'past_due';
  if (!isSubscribed && agency.requestedTier === null) {
    return;
  }
  try {
    await applyTimeout(billingService.cancelSubscription(agency), BILLING_TIMEOUT_MS);
  } catch (error) {
    logger.error(`cancelSubscription failed for agency "${agency.id}"; cancel it manually.`, error);
  }
}
