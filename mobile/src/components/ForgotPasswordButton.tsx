import { useAction } from '../data/useAction';
import { useCallable } from '../data/useCallable';
import { requestConfirmation, showToast } from '../store/overlays';
import { Button } from '../ui';

/** The label action of a password field whose account is known. */
export function ForgotPasswordButton({ email }: { email: string }) {
  const requestSignInLink = useCallable('requestSignInLink');
  const { run, isPending } = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Forgot your password?',
      message: `We’ll email a link to ${email} so you can choose a new one.`,
      confirmLabel: 'Send link',
    });
    if (isConfirmed) {
      await requestSignInLink({ email, isPasswordReset: true });
      showToast('Link sent. Open it on this phone.');
    }
  });
  return (
    <Button
      label="Forgot?"
      accessibilityLabel="Forgot password?"
      variant="link"
      isBusy={isPending}
      onPress={run}
    />
  );
}
