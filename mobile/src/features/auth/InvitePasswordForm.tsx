import { passwordSchema } from '@dutymark/domain';
import { z } from 'zod';

import { ForgotPasswordButton } from '../../components/ForgotPasswordButton';
import { FormInput, SubmitButton, useSchemaForm } from '../../components/form';
import {
  CURRENT_PASSWORD_PROPS,
  currentPasswordSchema,
  NEW_PASSWORD_PROPS,
} from '../../components/passwordFields';
import { useServices } from '../../services/ServicesContext';
import {
  acceptWithExistingAccount,
  acceptWithNewAccount,
  type OpenedInvite,
} from './inviteAcceptance';

const NEW_ACCOUNT_FORM = {
  schema: z.object({ password: passwordSchema }),
  inputProps: { label: 'Choose a password', ...NEW_PASSWORD_PROPS },
  submitLabel: 'Accept invite',
  acceptInvite: acceptWithNewAccount,
};

const EXISTING_ACCOUNT_FORM = {
  schema: z.object({ password: currentPasswordSchema }),
  inputProps: {
    label: 'Password',
    hint: 'This email already has a Dutymark account.',
    ...CURRENT_PASSWORD_PROPS,
  },
  submitLabel: 'Sign in and accept',
  acceptInvite: acceptWithExistingAccount,
};

/** Accepts `invite` for a user who is signed out. */
export function InvitePasswordForm({ invite }: { invite: OpenedInvite }) {
  const { firebase } = useServices();
  const { schema, inputProps, submitLabel, acceptInvite } = invite.hasAccount
    ? EXISTING_ACCOUNT_FORM
    : NEW_ACCOUNT_FORM;
  const { form, submitForm } = useSchemaForm({
    schema,
    defaultValues: { password: '' },
    onSubmit: ({ password }) => acceptInvite(firebase, invite, password),
    fieldsByReason: { wrong_password: 'password' },
  });
  return (
    <>
      <FormInput
        form={form}
        name="password"
        labelAction={invite.hasAccount && <ForgotPasswordButton email={invite.email} />}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
        {...inputProps}
      />
      <SubmitButton form={form} label={submitLabel} onPress={submitForm} />
    </>
  );
}
