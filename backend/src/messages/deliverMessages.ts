import { attemptDelivery } from '../platform/attemptDelivery';
import { getRootCollections } from '../platform/collections';
import { readDocuments } from '../platform/documents';
import type { AgencyScope } from '../platform/handler';
import type { QueuedMessage } from './writeMessage';

/** Sends each message to its recipient's push token. The inbox already holds the message. */
export async function deliverMessages(
  { firestore, pushSender }: AgencyScope,
  queuedMessages: QueuedMessage[],
): Promise<void> {
  const { users } = getRootCollections(firestore);
  const recipients = await readDocuments(
    firestore,
    queuedMessages.map(({ message }) => users.doc(message.toUserId)),
  );
  await Promise.all(
    queuedMessages.map(async ({ message }, index) => {
      const pushToken = recipients[index]?.pushToken;
      if (pushSender && pushToken) {
        const { id, agencyId, topic, title, body, shiftId } = message;
        const payload = { messageId: id, agencyId, topic, title, body, shiftId };
        await attemptDelivery('push', pushSender.send(pushToken, payload));
      }
    }),
  );
}
