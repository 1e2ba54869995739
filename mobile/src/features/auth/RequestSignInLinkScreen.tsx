import { callables, emailSchema, SIGN_IN_LINK_DURATION_MIN } from '@dutymark/domain';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useEffect, useEffectEvent, useState } from 'react';

import { EMAIL_INPUT_PROPS, FormInput, SubmitButton, useSchemaForm } from '../../components/form';
import { useCallable } from '../../data/useCallable';
import type { ScreenProps } from '../../routes';
import { showToast } from '../../store/overlays';
import { Banner, Card, NavigationBar } from '../../ui';
import { AuthLayout } from './AuthLayout';
import { PasteLinkButton } from './PasteLinkButton';

const linkRequestSchema = callables.requestSignInLink.request.pick({ email: true });

const SIGN_IN_HEADING = {
  icon: Mail,
  title: 'Sign in by email',
  message: 'We’ll send you a link. No password needed.',
};

const PASSWORD_RESET_HEADING = {
  icon: KeyRound,
  title: 'Forgot your password?',
  message: 'We’ll email you a link to choose a new one.',
};

export function RequestSignInLinkScreen({ route }: ScreenProps<'RequestSignInLink'>) {
  const { email: initialEmail, isPasswordReset } = route.params;
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);
  const requestSignInLink = useCallable('requestSignInLink');
  const { form, submitForm } = useSchemaForm({
    schema: linkRequestSchema,
    defaultValues: { email: initialEmail },
    async onSubmit({ email }) {
      await requestSignInLink({ email, isPasswordReset });
      if (recipientEmail !== null) {
        showToast('Link sent again');
      }
      setRecipientEmail(email);
    },
  });

  // The user already asked for a sign-in link, so a valid email needs no second press.
  const submitInitialEmail = useEffectEvent(() => {
    if (!isPasswordReset && emailSchema.safeParse(initialEmail).success) {
      submitForm();
    }
  });
  useEffect(() => submitInitialEmail(), []);

  const header = <NavigationBar title={isPasswordReset ? 'Reset password' : 'Sign-in link'} />;

  if (recipientEmail !== null) {
    return (
      <AuthLayout
        header={header}
        icon={MailCheck}
        title="Check your email"
        message={`If ${recipientEmail} has an account, a link is on its way. Open it on this phone within ${SIGN_IN_LINK_DURATION_MIN} minutes.`}
      >
        <Card gap="md">
          <Banner
            tone="neutral"
            icon={Info}
            title="Nothing there?"
            message="Check your spam folder. No account yet? Ask your agency for an invite."
          />
          <SubmitButton
            form={form}
            label="Send it again"
            variant="secondary"
            onPress={submitForm}
          />
        </Card>
        <PasteLinkButton label="Paste the link instead" />
      </AuthLayout>
    );
  }

  return (
    <AuthLayout header={header} {...(isPasswordReset ? PASSWORD_RESET_HEADING : SIGN_IN_HEADING)}>
      <Card gap="md">
        <FormInput
          form={form}
          {...EMAIL_INPUT_PROPS}
          enterKeyHint="send"
          onSubmitEditing={submitForm}
        />
        <SubmitButton form={form} label="Send link" onPress={submitForm} />
      </Card>
    </AuthLayout>
  );
}
