import { randomUUID } from 'node:crypto';

import { chunk } from 'es-toolkit';

import { getRootCollections } from './collections';
import type { Dependencies } from './dependencies';
import { readDocuments } from './documents';
import { hashText } from './tokens';

const AUTH_LOOKUP_BATCH_SIZE = 100;

/**
 * Adds `userId` to each entry: the id of the account with that normalised email, or else the id
 * reserved for it. An account is always created with its reserved id, so shifts assigned before
 * an invite is accepted belong to it.
 */
export async function reserveUserIds<Entry extends { email: string }>(
  { auth, firestore }: Pick<Dependencies, 'auth' | 'firestore'>,
  entries: Entry[],
): Promise<(Entry & { userId: string })[]> {
  const lookups = await Promise.all(
    chunk(entries, AUTH_LOOKUP_BATCH_SIZE).map((batch) =>
      auth.getUsers(batch.map(({ email }) => ({ email }))),
    ),
  );
  const accountIdsByEmail = new Map(
    lookups.flatMap(({ users }) => users).map(({ email, uid }) => [email, uid]),
  );
  const { reservedUserIds } = getRootCollections(firestore);
  const getReference = ({ email }: Entry) => reservedUserIds.doc(hashText(email));

  return firestore.runTransaction(async (transaction) => {
    const reservations = await readDocuments(transaction, entries.map(getReference));
    return entries.map((entry, index) => {
      const existingUserId = accountIdsByEmail.get(entry.email) ?? reservations[index]?.userId;
      const userId = existingUserId ?? randomUUID();
      if (existingUserId === undefined) {
        transaction.set(getReference(entry), { userId });
      }
      return { ...entry, userId };
    });
  });
}
