import type { InviteSummary } from '@dutymark/domain';

import { signInWithPassword, WRONG_PASSWORD_ERROR } from '../../data/authentication';
import { callFunction } from '../../data/callFunction';
import { getErrorMessage } from '../../data/errorMessages';
import { getErrorDetails } from '../../data/errors';
import type { FirebaseClient } from '../../services/services';
import { closeInvite, useLinkFlowStore } from '../../store/linkFlow';
import { showToast } from '../../store/overlays';
import { selectAgency } from '../../store/session';

export interface OpenedInvite extends InviteSummary {
  token: string;
}

export async function acceptAsCurrentUser(
  { functions }: FirebaseClient,
  { token }: OpenedInvite,
): Promise<void> {
  const { agencyId } = await callFunction(functions, 'acceptInvite', { token });
  selectAgency(agencyId);
  closeInvite();
}

export async function acceptWithExistingAccount(
  firebase: FirebaseClient,
  invite: OpenedInvite,
  password: string,
): Promise<void> {
  await signInWithPassword(firebase.auth, { email: invite.email, password }, WRONG_PASSWORD_ERROR);
  // The sign-in unmounted the form, so the store reports progress and a toast reports failure.
  useLinkFlowStore.setState({ isAcceptingInvite: true });
  try {
    await acceptAsCurrentUser(firebase, invite);
  } catch (error) {
    showToast(getErrorMessage(error), 'error');
  } finally {
    useLinkFlowStore.setState({ isAcceptingInvite: false });
  }
}

export async function acceptWithNewAccount(
  firebase: FirebaseClient,
  invite: OpenedInvite,
  password: string,
): Promise<void> {
  const { auth, functions } = firebase;
  const { email, token } = invite;
  let usedInviteError: unknown;
  try {
    const { agencyId } = await callFunction(functions, 'acceptInvite', { token, password });
    selectAgency(agencyId);
  } catch (error) {
    const { reason } = getErrorDetails(error);
    // An earlier attempt created the account and then failed.
    if (reason === 'sign_in_required') {
      return acceptWithExistingAccount(firebase, invite, password);
    }
    if (reason !== 'invite_invalid') {
      throw error;
    }
    // If an earlier attempt used the invite and its reply was lost, the sign-in below succeeds.
    usedInviteError = error;
  }
  await signInWithPassword(auth, { email, password }, usedInviteError);
  closeInvite();
}
