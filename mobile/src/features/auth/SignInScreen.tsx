import { emailSchema } from '@dutymark/domain';
import { sizes } from '@dutymark/theme';
import Mail from 'lucide-react-native/icons/mail';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { EMAIL_INPUT_PROPS, FormInput, SubmitButton, useSchemaForm } from '../../components/form';
import { CURRENT_PASSWORD_PROPS, currentPasswordSchema } from '../../components/passwordFields';
import { signInWithPassword } from '../../data/authentication';
import type { ScreenProps } from '../../routes';
import { useServices } from '../../services/ServicesContext';
import { Button, Card, Text, Touchable } from '../../ui';
import { AuthLayout } from './AuthLayout';
import { PasteLinkButton } from './PasteLinkButton';

const credentialsSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { auth } = useServices().firebase;
  const { form, submitForm } = useSchemaForm({
    schema: credentialsSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: (credentials) => signInWithPassword(auth, credentials),
  });
  const hasTimedOut = form.formState.errors.root?.type === 'timeout';

  function openLinkRequest({ isPasswordReset }: { isPasswordReset: boolean }): void {
    navigation.navigate('RequestSignInLink', { email: form.getValues('email'), isPasswordReset });
  }

  return (
    <AuthLayout title="Sign in to Dutymark" message="Clock in on site. Get every hour counted.">
      <Card gap="md" style={styles.card}>
        <FormInput form={form} {...EMAIL_INPUT_PROPS} nextName="password" />
        <FormInput
          form={form}
          name="password"
          label="Password"
          labelAction={
            <Button
              label="Forgot?"
              accessibilityLabel="Forgot password?"
              variant="link"
              onPress={() => openLinkRequest({ isPasswordReset: true })}
            />
          }
          enterKeyHint="go"
          onSubmitEditing={submitForm}
          {...CURRENT_PASSWORD_PROPS}
        />
        <SubmitButton
          form={form}
          label={hasTimedOut ? 'Try again' : 'Sign in'}
          onPress={submitForm}
        />
        <Button
          label="Email me a sign-in link"
          variant="secondary"
          icon={Mail}
          onPress={() => openLinkRequest({ isPasswordReset: false })}
        />
      </Card>
      <PasteLinkButton label="I have an invite link" />
      <Touchable onPress={() => navigation.navigate('RegisterAgency')} style={styles.registration}>
        <Text tone="muted" align="center">
          Run an agency?{' '}
          <Text variant="action" tone="accent">
            Start a 14-day free trial
          </Text>
        </Text>
      </Touchable>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20 },
  registration: { minHeight: sizes.touchTarget, justifyContent: 'center', marginTop: 'auto' },
});
