import { signOut } from 'firebase/auth';
import LogOut from 'lucide-react-native/icons/log-out';

import { useAction } from '../../data/useAction';
import { useServices } from '../../services/ServicesContext';
import { requestConfirmation } from '../../store/overlays';
import { Button } from '../../ui';

/** Needs no network. `useSignOutCleanup` stops the user's notifications afterwards. */
export function SignOutButton() {
  const { auth } = useServices().firebase;
  const { run, isPending } = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message:
        'You’ll stop getting reminders on this phone. It doesn’t clock you out, and any unsent notes are kept until you sign in here again.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) {
      await signOut(auth);
    }
  });
  return (
    <Button label="Sign out" variant="secondary" icon={LogOut} isBusy={isPending} onPress={run} />
  );
}
