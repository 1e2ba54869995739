import { SECOND_MS } from '@dutymark/domain';
import { logger } from 'firebase-functions/logger';

const DELIVERY_TIMEOUT_MS = 5 * SECOND_MS;

/** Rejects if `operation` has not settled after `timeoutMs`. The operation is not aborted. */
export function applyTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error(`Timed out after ${timeoutMs} ms.`)), timeoutMs);
  });
  return Promise.race([operation, timeout]).finally(() => clearTimeout(timer));
}

/** Returns whether `delivery` succeeded within `timeoutMs`. A failure is logged, not thrown. */
export async function attemptDelivery(
  channel: 'email' | 'push',
  delivery: Promise<void>,
  timeoutMs = DELIVERY_TIMEOUT_MS,
): Promise<boolean> {
  try {
    await applyTimeout(delivery, timeoutMs);
    return true;
  } catch (error) {
    logger.warn(`Delivery failed on channel "${channel}".`, { cause: String(error) });
    return false;
  }
}
