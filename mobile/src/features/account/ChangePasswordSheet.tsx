import { passwordSchema } from '@dutymark/domain';
import { z } from 'zod';

import { ForgotPasswordButton } from '../../components/ForgotPasswordButton';
import { FormInput, SubmitButton, useSchemaForm } from '../../components/form';
import {
  CURRENT_PASSWORD_PROPS,
  currentPasswordSchema,
  NEW_PASSWORD_PROPS,
} from '../../components/passwordFields';
import { confirmPassword, savePassword } from '../../data/authentication';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../store/overlays';
import { Sheet } from '../../ui';

interface ChangePasswordSheetProps {
  email: string;
  isOpen: boolean;
  onClose: () => void;
}

const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: passwordSchema,
});

export function ChangePasswordSheet({ email, isOpen, onClose }: ChangePasswordSheetProps) {
  const { auth } = useServices().firebase;
  const { form, submitForm } = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit({ currentPassword, newPassword }) {
      await confirmPassword(auth, currentPassword);
      await savePassword(auth, newPassword);
      showToast('Password changed');
      onClose();
    },
    fieldsByReason: { wrong_password: 'currentPassword' },
    shouldResetOnSuccess: true,
  });
  return (
    <Sheet
      title="Change password"
      subtitle="Other phones are signed out within an hour."
      isOpen={isOpen}
      onClose={onClose}
    >
      <FormInput
        form={form}
        name="currentPassword"
        nextName="newPassword"
        label="Current password"
        labelAction={<ForgotPasswordButton email={email} />}
        {...CURRENT_PASSWORD_PROPS}
      />
      <FormInput
        form={form}
        name="newPassword"
        label="New password"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
        {...NEW_PASSWORD_PROPS}
      />
      <SubmitButton form={form} label="Save password" onPress={submitForm} />
    </Sheet>
  );
}
