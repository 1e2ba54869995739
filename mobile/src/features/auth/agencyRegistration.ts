import type { CallableInput } from '@dutymark/domain';

import { signInWithPassword } from '../../data/authentication';
import { callFunction } from '../../data/callFunction';
import { getErrorMessage } from '../../data/errorMessages';
import { getErrorDetails } from '../../data/errors';
import type { FirebaseClient } from '../../services/services';
import { showToast } from '../../store/overlays';
import { selectAgency } from '../../store/session';

type Registration = CallableInput<'registerAgency'>;

export async function registerAgency(
  { functions }: FirebaseClient,
  registration: Registration,
): Promise<void> {
  const { agencyId } = await callFunction(functions, 'registerAgency', registration);
  selectAgency(agencyId);
}

export async function registerAndSignIn(
  firebase: FirebaseClient,
  registration: Registration & { password: string },
): Promise<void> {
  try {
    await registerAgency(firebase, registration);
    await signInWithPassword(firebase.auth, registration);
  } catch (error) {
    if (getErrorDetails(error).reason !== 'email_in_use') {
      throw error;
    }
    // The account can be the user's own, for example from an attempt whose reply was lost.
    await signInWithPassword(firebase.auth, registration, error);
    // The sign-in unmounted the form, so a toast reports failure.
    await registerAgency(firebase, registration).catch((retryError: unknown) =>
      showToast(getErrorMessage(retryError), 'error'),
    );
  }
}
