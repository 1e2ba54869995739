import {
  buildPushPayload,
  canReceiveMessages,
  SECOND_MS,
  shouldEmailMessage,
  type Membership,
} from '@dutymark/domain';
import { groupBy } from 'es-toolkit';
import { logger } from 'firebase-functions/logger';

import { attemptDelivery } from '../platform/attemptDelivery';
import { getRootCollections } from '../platform/collections';
import { readDocuments } from '../platform/documents';
import type { AgencyScope } from '../platform/handler';
import { deliverEmails } from './deliverEmails';
import { renderMessageEmail } from './renderMessageEmail';
import type { QueuedMessage } from './writeMessage';

/** All pushes start together, so this also covers their wait in the sender's own queue. */
const PUSH_TIMEOUT_MS = 8 * SECOND_MS;

interface Recipient {
  member: Membership;
  /** Null if the member has none or no push vendor is configured. */
  pushToken: string | null;
  queuedMessages: QueuedMessage[];
}

/** Whether some recipient would get `queuedMessage` by push or email. */
function isDeliverable({ pushSender }: AgencyScope, queuedMessage: QueuedMessage): boolean {
  return (
    pushSender !== null ||
    shouldEmailMessage(queuedMessage, { isAlertEmailEnabled: true, canReceivePush: false })
  );
}

async function readRecipients(
  { collections, firestore, pushSender }: AgencyScope,
  allMessages: QueuedMessage[],
): Promise<Recipient[]> {
  const messageGroups = Object.entries(groupBy(allMessages, ({ message }) => message.toUserId));
  const rootCollections = getRootCollections(firestore);
  const memberReferences = messageGroups.map(([userId]) => collections.memberships.doc(userId));
  const userReferences = messageGroups.map(([userId]) => rootCollections.users.doc(userId));
  const [members, users] = await Promise.all([
    readDocuments(firestore, memberReferences),
    readDocuments(firestore, pushSender === null ? [] : userReferences),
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
  return queuedMessages.map(({ message }) =>
    attemptDelivery('push', pushSender.send(pushToken, buildPushPayload(message)), PUSH_TIMEOUT_MS),
  );
}

function renderEmails(scope: AgencyScope, { member, pushToken, queuedMessages }: Recipient) {
  const canReceivePush = pushToken !== null;
  const messages = queuedMessages
    .filter((queuedMessage) => shouldEmailMessage(queuedMessage, { ...member, canReceivePush }))
    .map(({ message }) => message);
  return messages.length === 0
    ? []
    : [{ toUserId: member.userId, email: renderMessageEmail(scope, member, messages) }];
}

/**
 * Sends each message by push, and at most one email to each recipient. Its wait for the senders is
 * bounded for any number of recipients. It never rejects: the inbox already holds the messages.
 */
export async function deliverMessages(
  scope: AgencyScope,
  queuedMessages: QueuedMessage[],
): Promise<void> {
  try {
    const deliverableMessages = queuedMessages.filter((message) => isDeliverable(scope, message));
    const recipients = await readRecipients(scope, deliverableMessages);
    const emails = recipients.flatMap((recipient) => renderEmails(scope, recipient));
    const pushes = recipients.flatMap((recipient) => sendPushes(scope, recipient));
    await Promise.all([deliverEmails(scope, emails), ...pushes]);
  } catch (error) {
    logger.error(
      `Delivery of ${queuedMessages.length} messages failed in agency "${scope.agency.id}".`,
      error,
    );
  }
}
