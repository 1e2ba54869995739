import type { Auth, UserIdentifier, UserRecord } from 'firebase-admin/auth';

import type { Caller } from '../platform/handler';
import { createFieldRefusal } from '../platform/refusal';

const DUPLICATE_ACCOUNT_CODES: unknown[] = ['auth/uid-already-exists', 'auth/email-already-exists'];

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
  auth: Auth,
  credentials: { uid: string; email: string; password: string },
  duplicateRefusal: Error,
): Promise<UserRecord> {
  try {
    return await auth.createUser(credentials);
  } catch (error) {
    const isDuplicate = DUPLICATE_ACCOUNT_CODES.includes((error as { code?: unknown }).code);
    throw isDuplicate ? duplicateRefusal : error;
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
