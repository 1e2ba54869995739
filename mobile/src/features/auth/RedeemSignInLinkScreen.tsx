import { SIGN_IN_LINK_DURATION_MIN } from '@dutymark/domain';
import { useEffect } from 'react';

import { useAccountEmail } from '../../data/authentication';
import { getErrorDetails } from '../../data/errors';
import { useServices } from '../../services/ServicesContext';
import { closeSignInLink, type SignInLink } from '../../store/linkFlow';
import { useSessionStore } from '../../store/session';
import { Button, Card } from '../../ui';
import { AuthLayout } from './AuthLayout';
import { EmailRow } from './EmailRow';
import { InvalidLinkView, LinkErrorView, LinkProgressView } from './LinkStatusViews';
import { signInWithLink } from './signInWithLink';

export function RedeemSignInLinkScreen({ link }: { link: SignInLink }) {
  const { firebase } = useServices();
  const accountEmail = useAccountEmail();
  const isSignedIn = useSessionStore((state) => state.userId !== null);
  const startSignIn = () => void signInWithLink(firebase, link);

  useEffect(() => {
    if (link.status === 'opened' && !isSignedIn) {
      void signInWithLink(firebase, link);
    }
  }, [firebase, isSignedIn, link]);

  // The link can belong to another account, so it replaces a session only with consent.
  if (link.status === 'opened' && isSignedIn) {
    return (
      <AuthLayout
        title="Use this sign-in link?"
        message="You’ll switch to the account it was sent to. Only continue if you asked for it."
      >
        <Card gap="lg">
          {accountEmail !== null && <EmailRow label="Signed in now as" email={accountEmail} />}
          <Button label="Continue" onPress={startSignIn} />
        </Card>
        <Button label="Not now" variant="link" onPress={closeSignInLink} />
      </AuthLayout>
    );
  }
  if (link.status !== 'failed') {
    return <LinkProgressView title="Signing you in" />;
  }
  return getErrorDetails(link.error).reason === 'link_invalid' ? (
    <InvalidLinkView
      title="This link is no longer valid."
      message={`A sign-in link works once, for ${SIGN_IN_LINK_DURATION_MIN} minutes. Ask for a new one.`}
      onClose={closeSignInLink}
    />
  ) : (
    <LinkErrorView error={link.error} onRetry={startSignIn} onClose={closeSignInLink} />
  );
}
