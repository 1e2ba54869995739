import type { FirebaseClient } from '../../services/services';
import { callFunction } from '../callFunction';
import { AppError } from '../errors';
import type { OutboxCall } from './outboxState';

/** The app renders from the stored session before Auth is ready, so Auth's user can differ. */
export async function sendCallAsUser(
  { auth, functions }: FirebaseClient,
  userId: string,
  { name, request }: OutboxCall,
): Promise<void> {
  await auth.authStateReady();
  if (auth.currentUser?.uid !== userId) {
    throw new AppError('unauthenticated', `Outbox owner "${userId}" is not signed in.`);
  }
  await callFunction(functions, name, request);
}
