import { getRootCollections } from '../platform/collections';
import { commitTransaction } from '../platform/commitTransaction';
import { readDocuments } from '../platform/documents';
import type { AccountHandler } from '../platform/handler';

/**
 * Stops pushes for `userId` to the phone that holds `pushToken`. The phone calls this after
 * sign-out, possibly much later, so the push token authorizes the call instead of an ID token.
 */
export const releasePushToken: AccountHandler<'releasePushToken'> = (
  { userId, pushToken },
  { firestore },
) =>
  commitTransaction(firestore, async (transaction) => {
    const userReference = getRootCollections(firestore).users.doc(userId);
    const [user] = await readDocuments(transaction, [userReference]);
    if (user?.pushToken === pushToken) {
      transaction.update(userReference, { pushToken: null });
    }
    return {};
  });
