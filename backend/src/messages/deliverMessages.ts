import {
  buildPushPayload,
  canReceiveMessages,
  SECOND_MS,
  shouldEmailMessage,
  type Membership,
} from '@dutymark/domain';
import { groupBy } from 'es-toolkit';
import { logger } from 'firebase-functions/logger';

import { applyTimeout, attemptDelivery } from '../platform/attemptDelivery';
import { getRootCollections } from '../platform/collections';
import { readDocuments } from '../platform/documents';
import type { AgencyScope } from '../platform/handler';
import { renderMessageEmail } from './renderMessageEmail';
import type { QueuedMessage } from './writeMessage';

const BASE_TIMEOUT_MS = 5 * SECOND_MS;
/** A sender queues a burst on its connection pool, so the timeout grows with the burst. */
const TIMEOUT_PER_DELIVERY_MS = 40;

interface Recipient {
  member: Membership;
  pushToken: string | null;
  queuedMessages: QueuedMessage[];
}

async function readRecipients(
  { collections, firestore }: AgencyScope,
  allMessages: QueuedMessage[],
): Promise<Recipient[]> {
  const messageGroups = Object.entries(groupBy(allMessages, ({ message }) => message.toUserId));
  const rootCollections = getRootCollections(firestore);
  const [members, users] = await Promise.all([
    readDocuments(
      firestore,
      messageGroups.map(([userId]) => collections.memberships.doc(userId)),
    ),
    readDocuments(
      firestore,
      messageGroups.map(([userId]) => rootCollections.users.doc(userId)),
    ),
  ]);
  return messageGroups.flatMap(([, queuedMessages], index) => {
    const member = members[index];
    const pushToken = users[index]?.pushToken ?? null;
    return canReceiveMessages(member) ? { member, pushToken, queuedMessages } : [];
  });
}

function sendPushes({ pushSender }: AgencyScope, { pushToken, queuedMessages }: Recipient) {
  if (pushSender === null || pushToken === null) {
    return [];
  }
  return queuedMessages.map(async ({ message }) =>
    pushSender.send(pushToken, buildPushPayload(message)),
  );
}

function sendEmails({ agency, mailer, pushSender }: AgencyScope, recipient: Recipient) {
  const { member, pushToken, queuedMessages } = recipient;
  const canReceivePush = pushSender !== null && pushToken !== null;
  const messages = queuedMessages
    .filter((queuedMessage) => shouldEmailMessage(queuedMessage, { ...member, canReceivePush }))
    .map(({ message }) => message);
  return messages.length === 0 ? [] : [mailer.send(renderMessageEmail(agency, member, messages))];
}

function awaitDeliveries(channel: 'email' | 'push', deliveries: Promise<void>[]) {
  const timeoutMs = BASE_TIMEOUT_MS + deliveries.length * TIMEOUT_PER_DELIVERY_MS;
  return Promise.all(deliveries.map((delivery) => attemptDelivery(channel, delivery, timeoutMs)));
}

/**
 * Sends each message by push, and at most one email to each recipient. It never rejects and every
 * wait has a timeout, because the inbox already holds the messages.
 */
export async function deliverMessages(
  scope: AgencyScope,
  queuedMessages: QueuedMessage[],
): Promise<void> {
  try {
    const recipients = await applyTimeout(readRecipients(scope, queuedMessages), BASE_TIMEOUT_MS);
    const pushes = recipients.flatMap((recipient) => sendPushes(scope, recipient));
    const emails = recipients.flatMap((recipient) => sendEmails(scope, recipient));
    await Promise.all([awaitDeliveries('push', pushes), awaitDeliveries('email', emails)]);
  } catch (error) {
    logger.error(
      `Delivery of ${queuedMessages.length} messages failed in agency "${scope.agency.id}".`,
      error,
    );
  }
}
