import type { PushService } from '@dutymark/mobile/src/services/pushService';
import type { Services } from '@dutymark/mobile/src/services/services';

import { subscribeToDevPushes } from '../fakes/phone/subscribeToDevPushes';

/** Acts as a push vendor: issues `token` and displays what the fake sender records for it. */
export function createDevPushService({ firebase, push }: Services, token: string): PushService {
  subscribeToDevPushes(
    firebase.functions,
    token,
    (payload) => void push.displayNotification(payload),
  );
  return { ...push, getToken: () => Promise.resolve(token) };
}
