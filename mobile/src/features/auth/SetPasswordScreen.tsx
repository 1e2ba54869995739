import { passwordSchema, type PasswordPrompt } from '@dutymark/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import { z } from 'zod';

import { FormInput, SubmitButton, useSchemaForm } from '../../components/form';
import { NEW_PASSWORD_PROPS } from '../../components/passwordFields';
import { savePassword, useAccountEmail } from '../../data/authentication';
import { useServices } from '../../services/ServicesContext';
import { closePasswordPrompt } from '../../store/linkFlow';
import { showToast } from '../../store/overlays';
import { Button, Card } from '../../ui';
import { AuthLayout } from './AuthLayout';
import { EmailRow } from './EmailRow';

const newPasswordSchema = z.object({ password: passwordSchema });

const PROMPT_MESSAGES: Record<PasswordPrompt, string> = {
  replaced:
    'Your email is confirmed. To keep your account safe, your old password no longer works and other phones are signed out.',
  requested: 'You’re signed in. Use the new password from now on.',
};

export function SetPasswordScreen({ prompt }: { prompt: PasswordPrompt }) {
  const { auth } = useServices().firebase;
  const accountEmail = useAccountEmail();
  const { form, submitForm } = useSchemaForm({
    schema: newPasswordSchema,
    defaultValues: { password: '' },
    async onSubmit({ password }) {
      await savePassword(auth, password);
      showToast('Password saved');
      closePasswordPrompt();
    },
  });
  return (
    <AuthLayout icon={KeyRound} title="Set a new password" message={PROMPT_MESSAGES[prompt]}>
      <Card gap="lg">
        {accountEmail !== null && <EmailRow label="Signed in as" email={accountEmail} />}
        <FormInput
          form={form}
          name="password"
          label="New password"
          enterKeyHint="done"
          onSubmitEditing={submitForm}
          {...NEW_PASSWORD_PROPS}
        />
        <SubmitButton form={form} label="Save password" onPress={submitForm} />
      </Card>
      <Button label="Skip, I’ll use email links" variant="link" onPress={closePasswordPrompt} />
    </AuthLayout>
  );
}
