import { randomUUID } from 'node:crypto';

import { chunk } from 'es-toolkit';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import { getRootCollections } from './collections';
import { commitTransaction } from './commitTransaction';
import type { Dependencies } from './dependencies';
import { readDocuments } from './documents';
import { hashText } from './tokens';

const AUTH_LOOKUP_BATCH_SIZE = 100;

export function getReservationReference(firestore: Firestore, email: string) {
  return getRootCollections(firestore).reservedUserIds.doc(hashText(email));
}

async function findAccountIds(auth: Auth, emails: string[]) {
  const lookups = await Promise.all(
    chunk(emails, AUTH_LOOKUP_BATCH_SIZE).map((batch) =>
      auth.getUsers(batch.map((email) => ({ email }))),
    ),
  );
  return new Map(lookups.flatMap(({ users }) => users).map(({ email, uid }) => [email, uid]));
}

/**
 * Adds `userId` to each entry: the id of the account with that normalised email, or else the id
 * reserved for it. An account is always created with its reserved id, so shifts assigned before
 * an invite is accepted belong to it.
 */
export function reserveUserIds<Entry extends { email: string }>(
  { auth, firestore }: Pick<Dependencies, 'auth' | 'firestore'>,
  entries: Entry[],
): Promise<(Entry & { userId: string })[]> {
  const emails = entries.map(({ email }) => email);
  const references = emails.map((email) => getReservationReference(firestore, email));

  return commitTransaction(firestore, async (transaction) => {
    // A reservation is released after its account exists, so this order always finds one of them.
    const reservations = await readDocuments(transaction, references);
    const accountIdsByEmail = await findAccountIds(auth, emails);
    return entries.map((entry, index) => {
      const existingUserId = accountIdsByEmail.get(entry.email) ?? reservations[index]?.userId;
      const userId = existingUserId ?? randomUUID();
      if (existingUserId === undefined) {
        transaction.set(getReservationReference(firestore, entry.email), { userId });
      }
      return { ...entry, userId };
    });
  });
}

/** Call once the account exists, so that a later account with `email` cannot inherit its id. */
export async function releaseReservation(firestore: Firestore, email: string): Promise<void> {
  await getReservationReference(firestore, email).delete();
}
