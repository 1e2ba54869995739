import {
  FirebaseAuthError,
  type Auth,
  type UserIdentifier,
  type UserRecord,
} from 'firebase-admin/auth';

import type { Dependencies } from '../platform/dependencies';
import type { Caller } from '../platform/handler';
import { createFieldRefusal } from '../platform/refusal';
import { releaseReservation } from '../platform/userIds';

function hasErrorCode(error: unknown, codes: string[]): boolean {
  return error instanceof FirebaseAuthError && codes.includes(error.code);
}

export async function findAccount(
  auth: Auth,
  identifier: UserIdentifier,
): Promise<UserRecord | undefined> {
  const { users } = await auth.getUsers([identifier]);
  return users[0];
}

export function requirePassword(password: string | null | undefined): string {
  if (!password) {
    throw createFieldRefusal('password', 'Choose a password.');
  }
  return password;
}

/** `uid` comes from `reserveUserIds`. Throws `duplicateRefusal` if the account already exists. */
export async function createAccount(
  { auth, firestore }: Dependencies,
  credentials: { uid: string; email: string; password: string },
  duplicateRefusal: Error,
): Promise<UserRecord> {
  try {
    const account = await auth.createUser(credentials);
    await releaseReservation(firestore, credentials.email);
    return account;
  } catch (error) {
    const isDuplicate = hasErrorCode(error, [
      'auth/uid-already-exists',
      'auth/email-already-exists',
    ]);
    throw isDuplicate ? duplicateRefusal : error;
  }
}

/** Succeeds if a concurrent call has already deleted the account. */
export async function deleteAuthAccount(auth: Auth, uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (!hasErrorCode(error, ['auth/user-not-found'])) {
      throw error;
    }
  }
}

/**
 * Returns the instant of the last password change or revocation. Like `Caller.authTime`, it is a
 * whole second on the clock of Firebase Auth, so it is not comparable with the context's `now`.
 */
export function getMinAuthTime({ tokensValidAfterTime }: UserRecord): number {
  return tokensValidAfterTime === undefined ? 0 : Date.parse(tokensValidAfterTime);
}

/** An ID token verifies for up to an hour after revocation; such a caller counts as signed out. */
export function isSignedInTo(account: UserRecord, caller: Caller | null): boolean {
  return caller?.userId === account.uid && caller.authTime >= getMinAuthTime(account);
}
