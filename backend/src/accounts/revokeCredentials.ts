import { SECOND_MS } from '@dutymark/domain';
import { delay } from 'es-toolkit';

import { addWriteTime } from '../platform/addWriteTime';
import { getRootCollections } from '../platform/collections';
import { commitTransaction } from '../platform/commitTransaction';
import type { Dependencies } from '../platform/dependencies';
import { generateToken } from '../platform/tokens';
import { getMinAuthTime } from './authAccounts';
import { queryMemberships } from './userRecords';

/** Invalidates the password, refresh tokens, ID tokens and push token of `userId`. */
export async function revokeCredentials(
  { auth, firestore }: Dependencies,
  userId: string,
): Promise<void> {
  await auth.updateUser(userId, { password: generateToken() });
  // Revocation has a precision of one second and spares the sessions that began in that second.
  await delay(SECOND_MS);
  await auth.revokeRefreshTokens(userId);
  const minAuthTime = getMinAuthTime(await auth.getUser(userId));

  await commitTransaction(firestore, async (transaction) => {
    const [user, memberships] = await Promise.all([
      transaction.get(getRootCollections(firestore).users.doc(userId)),
      transaction.get(queryMemberships(firestore, userId, ['active', 'deactivated'])),
    ]);
    if (user.exists) {
      transaction.update(user.ref, { pushToken: null, minAuthTime });
    }
    for (const { ref } of memberships.docs) {
      transaction.update(ref, addWriteTime({ minAuthTime }));
    }
  });
}
