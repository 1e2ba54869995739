import { signOut } from 'firebase/auth';

import { confirmPassword } from '../../data/authentication';
import { callFunction } from '../../data/callFunction';
import { deleteOutbox } from '../../data/outbox';
import type { Services } from '../../services/services';
import { showToast } from '../../store/overlays';

export async function deleteAccount(
  { firebase, storage }: Services,
  userId: string,
  password: string,
): Promise<void> {
  await confirmPassword(firebase.auth, password);
  await callFunction(firebase.functions, 'deleteAccount', {});
  await signOut(firebase.auth);
  await deleteOutbox(storage, userId);
  showToast('Your account has been deleted');
}
