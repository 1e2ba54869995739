import { buildLinkUrl, MINUTE_MS, SECOND_MS, SIGN_IN_LINK_DURATION_MIN } from '@dutymark/domain';
import { delay } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';

import { SIGN_IN_INSTRUCTIONS } from '../links/pageContent';
import { attemptDelivery } from '../platform/attemptDelivery';
import { getRootCollections } from '../platform/collections';
import { commitTransaction } from '../platform/commitTransaction';
import type { Email } from '../platform/dependencies';
import type { AccountContext, AccountHandler } from '../platform/handler';
import { consumeRateLimit } from '../platform/rateLimits';
import { renderEmail } from '../platform/renderEmail';
import { generateToken, hashText } from '../platform/tokens';
import { findAccount } from './authAccounts';

/** Exceeds the usual time to store a token and send its email. */
const MIN_RESPONSE_TIME_MS = SECOND_MS;

function renderSignInEmail(to: string, url: string, isPasswordReset: boolean): Email {
  return renderEmail({
    to,
    subject: isPasswordReset ? 'Reset your Dutymark password' : 'Your Dutymark sign-in link',
    heading: isPasswordReset ? 'Reset your password' : 'Sign in to Dutymark',
    paragraphs: [SIGN_IN_INSTRUCTIONS],
    action: { label: isPasswordReset ? 'Choose a new password' : 'Sign in', url },
    footer: 'Don’t forward this email. If you didn’t ask for it, you can ignore it.',
  });
}

/** Does nothing if `email` has no account. */
async function sendSignInLink(
  { auth, firestore, linkConfig, mailer, now }: AccountContext,
  email: string,
  isPasswordReset: boolean,
): Promise<void> {
  const account = await findAccount(auth, { email });
  if (account === undefined) {
    return;
  }

  const token = generateToken();
  const expiresAt = now + SIGN_IN_LINK_DURATION_MIN * MINUTE_MS;
  const { signInTokens } = getRootCollections(firestore);
  await signInTokens.doc(hashText(token)).set({
    userId: account.uid,
    isPasswordReset,
    expiresAt,
    usedAt: null,
    deleteAt: Timestamp.fromMillis(expiresAt),
  });
  const url = buildLinkUrl(linkConfig.baseUrl, 'sign-in', token);
  await attemptDelivery('email', mailer.send(renderSignInEmail(email, url, isPasswordReset)));
}

/** The result, the rate limit and the response time do not show whether `email` has an account. */
export const requestSignInLink: AccountHandler<'requestSignInLink'> = async (
  { email, isPasswordReset },
  context,
) => {
  await commitTransaction(context.firestore, (transaction) =>
    consumeRateLimit(transaction, context, { name: 'signInLinks', key: email }),
  );
  await Promise.all([
    sendSignInLink(context, email, isPasswordReset ?? false),
    delay(MIN_RESPONSE_TIME_MS),
  ]);
  return {};
};
