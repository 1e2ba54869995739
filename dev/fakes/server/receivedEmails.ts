import type { Email } from '@dutymark/backend/src/platform/dependencies';
import type { Firestore } from 'firebase-admin/firestore';

import { listDeliveries, recordDelivery } from './deliveryLog';

export function recordReceivedEmail(firestore: Firestore, email: Email): Promise<void> {
  return recordDelivery(firestore.collection('devEmails'), email);
}

export function listReceivedEmails(firestore: Firestore): Promise<Email[]> {
  return listDeliveries<Email>(firestore.collection('devEmails'));
}
