import { SECOND_MS } from '@dutymark/domain';
import { delay } from 'es-toolkit';

import { AppError } from '../../data/errors';

const SNAPSHOT_TIMEOUT_MS = 3 * SECOND_MS;

interface ListenerControls {
  /** Returns the sum of `revision` over the listener's latest snapshot. */
  getLocalSum: () => number;
  fetchServerSum: () => Promise<number>;
  resubscribe: () => void;
}

/**
 * Compares a listener's data with the server's, and replaces a listener that has stalled. The sums
 * also differ while a change is in flight, so a listener that delivers a change is kept.
 * Rejects if the server is unreachable or the replacement delivers no change either.
 */
export async function reconcileListener({
  getLocalSum,
  fetchServerSum,
  resubscribe,
}: ListenerControls): Promise<void> {
  const localSum = getLocalSum();
  const serverSum = await fetchServerSum();

  async function hasChangedAfterTimeout(): Promise<boolean> {
    await delay(SNAPSHOT_TIMEOUT_MS);
    return getLocalSum() !== localSum;
  }

  if (serverSum === localSum || (await hasChangedAfterTimeout())) {
    return;
  }
  resubscribe();
  if (!(await hasChangedAfterTimeout())) {
    throw new AppError(
      'unreachable',
      `localSum ${localSum} differs from serverSum ${serverSum} after resubscribing.`,
    );
  }
}
