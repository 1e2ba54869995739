import { SECOND_MS } from '@dutymark/domain';
import { logger } from 'firebase-functions/logger';

import { applyTimeout } from '../platform/attemptDelivery';
import { createRefusal } from '../platform/refusal';

/** Shorter than the app's request timeout, so the caller receives the refusal. */
export const BILLING_TIMEOUT_MS = 10 * SECOND_MS;

/** Refuses with `billing_refused` if `response` rejects or times out. */
export async function awaitBillingResponse<Result>(response: Promise<Result>): Promise<Result> {
  try {
    return await applyTimeout(response, BILLING_TIMEOUT_MS);
  } catch (error) {
    logger.warn('A billing service request failed.', { cause: String(error) });
    throw createRefusal(
      'billing_refused',
      `The billing service failed or did not respond within ${BILLING_TIMEOUT_MS} ms.`,
    );
  }
}
