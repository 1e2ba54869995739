import {
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  signInWithEmailAndPassword,
  updatePassword,
  type Auth,
  type User,
} from 'firebase/auth';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../services/ServicesContext';
import { sendRequest } from './callFunction';
import { AppError, getErrorDetails } from './errors';

/** Null when signed out, and until Auth has restored the stored session. */
export function useAccountEmail(): string | null {
  const { auth } = useServices().firebase;
  const subscribe = useCallback(
    (listener: () => void) => onAuthStateChanged(auth, listener),
    [auth],
  );
  return useSyncExternalStore(subscribe, () => auth.currentUser?.email ?? null);
}

async function requireCurrentUser(auth: Auth): Promise<User> {
  await sendRequest(() => auth.authStateReady());
  if (auth.currentUser === null) {
    throw new AppError('unauthenticated', 'Auth has no current user.');
  }
  return auth.currentUser;
}

/** Rejects with `mismatchError`, if it is given, when Auth refuses the email or password. */
async function sendCredentials(
  startRequest: () => Promise<unknown>,
  mismatchError: unknown,
): Promise<void> {
  try {
    await sendRequest(startRequest);
  } catch (error) {
    const isMismatch = getErrorDetails(error).reason === 'invalid_credentials';
    throw isMismatch ? (mismatchError ?? error) : error;
  }
}

export function signInWithPassword(
  auth: Auth,
  { email, password }: { email: string; password: string },
  mismatchError?: unknown,
): Promise<void> {
  return sendCredentials(() => signInWithEmailAndPassword(auth, email, password), mismatchError);
}

export const WRONG_PASSWORD_ERROR = new AppError(
  'wrong_password',
  'The password does not match the account.',
);

/** Renews the session's `auth_time`, which password changes and account deletion check. */
export async function confirmPassword(auth: Auth, password: string): Promise<void> {
  const user = await requireCurrentUser(auth);
  const credential = EmailAuthProvider.credential(user.email ?? '', password);
  await sendCredentials(() => reauthenticateWithCredential(user, credential), WRONG_PASSWORD_ERROR);
}

export async function savePassword(auth: Auth, password: string): Promise<void> {
  const user = await requireCurrentUser(auth);
  await sendRequest(() => updatePassword(user, password));
  // The change revokes every session with an earlier `auth_time`, which can include this one.
  await confirmPassword(auth, password);
}
