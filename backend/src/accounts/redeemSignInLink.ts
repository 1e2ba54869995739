import { isTokenValid } from '@dutymark/domain';

import { getRootCollections } from '../platform/collections';
import { commitTransaction } from '../platform/commitTransaction';
import { readDocuments } from '../platform/documents';
import type { AccountContext, AccountHandler } from '../platform/handler';
import { createRefusal } from '../platform/refusal';
import { hashText } from '../platform/tokens';
import { findAccount } from './authAccounts';
import { revokeCredentials } from './revokeCredentials';

function consumeSignInToken({ firestore, now }: AccountContext, token: string) {
  const reference = getRootCollections(firestore).signInTokens.doc(hashText(token));
  return commitTransaction(firestore, async (transaction) => {
    const [signInToken] = await readDocuments(transaction, [reference]);
    if (signInToken === undefined || !isTokenValid(signInToken, now)) {
      throw createRefusal('link_invalid', 'The sign-in token is unknown, used or expired.');
    }
    transaction.update(reference, { usedAt: now });
    return signInToken;
  });
}

export const redeemSignInLink: AccountHandler<'redeemSignInLink'> = async ({ token }, context) => {
  const { auth } = context;
  const { userId, isPasswordReset } = await consumeSignInToken(context, token);
  // Signing in with a custom token for an unknown uid would create an account.
  const account = await findAccount(auth, { uid: userId });
  if (account === undefined || account.disabled) {
    throw createRefusal('link_invalid', `Account "${userId}" is deleted or disabled.`);
  }
  const customToken = await auth.createCustomToken(userId);
  if (account.emailVerified) {
    return { customToken, passwordPrompt: isPasswordReset ? 'requested' : null };
  }

  // This is the first proof of control of the mailbox; someone else may have set the password.
  // `emailVerified` is written last, so the next link repeats a revocation that failed.
  await revokeCredentials(context, userId);
  await auth.updateUser(userId, { emailVerified: true });
  return { customToken, passwordPrompt: 'replaced' };
};
