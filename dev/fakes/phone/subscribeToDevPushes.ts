import { SECOND_MS, type PushPayload } from '@dutymark/domain';
import { httpsCallable, type Functions } from 'firebase/functions';

import type { SentPush } from '../server/fakePushSender';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

/** Polls for pushes that the fake sender records for `token` after the first poll. */
export function subscribeToDevPushes(
  functions: Functions,
  token: string,
  listener: (payload: PushPayload) => void,
): () => void {
  const listPushes = httpsCallable<{ token: string }, SentPush[]>(functions, 'listDevPushes');
  let isSubscribed = true;
  let receivedCount: number | undefined;
  let timer: ReturnType<typeof setTimeout>;

  async function pollPushes(): Promise<void> {
    const response = await listPushes({ token }).catch(() => null);
    if (!isSubscribed) {
      return;
    }
    if (response !== null) {
      response.data
        .slice(receivedCount ?? response.data.length)
        .forEach(({ payload }) => listener(payload));
      receivedCount = response.data.length;
    }
    timer = setTimeout(() => void pollPushes(), POLL_INTERVAL_MS);
  }

  void pollPushes();
  return () => {
    isSubscribed = false;
    clearTimeout(timer);
  };
}
