import { SECOND_MS } from '@dutymark/domain';
import { delay } from 'es-toolkit';

const MAX_ATTEMPT_COUNT = 3;
const DELIVERY_DELAY_MS = SECOND_MS;

interface ListControls {
  /** Returns the sum of the checksum field over the list. */
  getLocalSum: () => number;
  fetchServerSum: () => Promise<number>;
  refetchList: () => void;
}

/**
 * Compares a list with the server and fetches it again if they keep differing. One difference is
 * not enough, because the sums also differ while a write is in flight.
 */
export async function reconcileList({
  getLocalSum,
  fetchServerSum,
  refetchList,
}: ListControls): Promise<void> {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    const sumBeforeRequest = getLocalSum();
    const serverSum = await fetchServerSum();
    if (serverSum === sumBeforeRequest || serverSum === getLocalSum()) {
      return;
    }
    await delay(DELIVERY_DELAY_MS);
  }
  refetchList();
}
