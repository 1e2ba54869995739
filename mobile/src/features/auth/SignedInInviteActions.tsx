import { signOut } from 'firebase/auth';

import { useAccountEmail } from '../../data/authentication';
import { getErrorDetails } from '../../data/errors';
import { useAction } from '../../data/useAction';
import { useServices } from '../../services/ServicesContext';
import { Banner, Button } from '../../ui';
import { acceptAsCurrentUser, type OpenedInvite } from './inviteAcceptance';

export function SignedInInviteActions({ invite }: { invite: OpenedInvite }) {
  const { firebase } = useServices();
  const accountEmail = useAccountEmail();
  const signOutAction = useAction(() => signOut(firebase.auth));
  const acceptAction = useAction(async () => {
    try {
      await acceptAsCurrentUser(firebase, invite);
    } catch (error) {
      // The session is revoked. Signing out displays the password form.
      if (getErrorDetails(error).reason === 'sign_in_required') {
        await signOut(firebase.auth);
      }
      throw error;
    }
  });

  if (accountEmail !== null && accountEmail !== invite.email) {
    return (
      <>
        <Banner
          tone="warning"
          title="This is for a different email"
          message={`You’re signed in as ${accountEmail}.`}
        />
        <Button
          label="Sign out and continue"
          isBusy={signOutAction.isPending}
          onPress={signOutAction.run}
        />
      </>
    );
  }
  return (
    <Button
      label="Accept invite"
      isBusy={accountEmail === null || acceptAction.isPending}
      onPress={acceptAction.run}
    />
  );
}
