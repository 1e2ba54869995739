import { signInWithCustomToken } from 'firebase/auth';

import { callFunction, sendRequest } from '../../data/callFunction';
import type { FirebaseClient } from '../../services/services';
import { useLinkFlowStore, type SignInLink } from '../../store/linkFlow';

/** Reports its progress in the link flow store. A failure leaves the current user signed in. */
export async function signInWithLink(
  { auth, functions }: FirebaseClient,
  link: SignInLink,
): Promise<void> {
  const { token } = link;
  let { redemption } = link;
  useLinkFlowStore.setState({ signInLink: { token, status: 'pending' } });
  try {
    redemption ??= await callFunction(functions, 'redeemSignInLink', { token });
    const { customToken, passwordPrompt } = redemption;
    await sendRequest(() => signInWithCustomToken(auth, customToken));
    useLinkFlowStore.setState({ signInLink: null, passwordPrompt });
  } catch (error) {
    useLinkFlowStore.setState({ signInLink: { token, status: 'failed', error, redemption } });
  }
}
