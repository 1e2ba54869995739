import { randomUUID } from 'node:crypto';

import { MESSAGE_KINDS, type Message, type MessageContent } from '@dutymark/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { AgencyScope } from '../platform/handler';

export interface MessageDraft extends MessageContent {
  /** A deterministic id; the default is a random UUID. */
  id?: string;
  /** For topics `shift_change` and `shift_offer`: the earliest `startAt` of the affected shifts. */
  earliestStartAt?: number;
}

/** A stored message that awaits delivery by push or email. */
export interface QueuedMessage {
  message: Message;
  earliestStartAt: number | undefined;
}

export function writeMessage(
  transaction: Transaction,
  { agency, collections, now }: AgencyScope,
  { id = randomUUID(), earliestStartAt, ...content }: MessageDraft,
): QueuedMessage {
  const message: Message = {
    ...content,
    id,
    agencyId: agency.id,
    kind: MESSAGE_KINDS[content.topic],
    sentAt: now,
    readAt: null,
  };
  transaction.set(collections.messages.doc(id), message);
  return { message, earliestStartAt };
}
