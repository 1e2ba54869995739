import type { PushPayload } from '@dutymark/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { listDeliveries, recordDelivery } from './deliveryLog';

export interface SentPush {
  token: string;
  payload: PushPayload;
}

export function createFakePushSender(firestore: Firestore) {
  const pushes = firestore.collection('devPushes');
  return {
    send: (token: string, payload: PushPayload) => recordDelivery(pushes, { token, payload }),
    listPushes: (token?: string) =>
      listDeliveries<SentPush>(token === undefined ? pushes : pushes.where('token', '==', token)),
  };
}
