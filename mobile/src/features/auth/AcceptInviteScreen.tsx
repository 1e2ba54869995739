import { useQuery } from '@tanstack/react-query';

import { getErrorMessage } from '../../data/errorMessages';
import { getErrorDetails } from '../../data/errors';
import { useCallable } from '../../data/useCallable';
import { closeInvite, useLinkFlowStore } from '../../store/linkFlow';
import { useSessionStore } from '../../store/session';
import { Button, Card, Column } from '../../ui';
import { AuthLayout } from './AuthLayout';
import { EmailRow } from './EmailRow';
import { InvitePasswordForm } from './InvitePasswordForm';
import { InvalidLinkView, LinkErrorView, LinkProgressView } from './LinkStatusViews';
import { PrivacyButton } from './PrivacyButton';
import { SignedInInviteActions } from './SignedInInviteActions';

export function AcceptInviteScreen({ token }: { token: string }) {
  const isSignedIn = useSessionStore((state) => state.userId !== null);
  const isAccepting = useLinkFlowStore((state) => state.isAcceptingInvite);
  const getInvite = useCallable('getInvite');
  const {
    data: invite,
    error,
    refetch,
  } = useQuery({
    queryKey: ['invite', token],
    queryFn: async () => ({ token, ...(await getInvite({ token })) }),
    enabled: !isAccepting,
    // After a lost `acceptInvite` reply a refetch would fail, but the form can still sign in.
    staleTime: Infinity,
    gcTime: 0,
  });

  if (getErrorDetails(error).reason === 'invite_invalid') {
    return (
      <InvalidLinkView
        title={getErrorMessage(error)}
        message="If you’ve already accepted it, your account is ready. Otherwise, ask your agency to send a new one."
        onClose={closeInvite}
      />
    );
  }
  if (error !== null) {
    return <LinkErrorView error={error} onRetry={() => void refetch()} onClose={closeInvite} />;
  }
  if (invite === undefined) {
    return (
      <LinkProgressView title={isAccepting ? 'Accepting your invite' : 'Opening your invite'} />
    );
  }
  return (
    <AuthLayout
      title={`Join ${invite.agencyName}`}
      message="See your shifts, clock in on site and check your hours."
    >
      <Card gap="lg">
        <EmailRow label="Invite for" email={invite.email} />
        {isSignedIn ? (
          <SignedInInviteActions invite={invite} />
        ) : (
          <InvitePasswordForm invite={invite} />
        )}
      </Card>
      <Button label="Not now" variant="link" onPress={closeInvite} />
      <Column isFlexible />
      <PrivacyButton />
    </AuthLayout>
  );
}
