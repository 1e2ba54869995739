import { callables, isValidTimezone } from '@dutymark/domain';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { use } from 'react';
import { useController } from 'react-hook-form';

import {
  EMAIL_INPUT_PROPS,
  FormInput,
  SubmitButton,
  useDiscardGuard,
  useSchemaForm,
} from '../../components/form';
import { NEW_PASSWORD_PROPS } from '../../components/passwordFields';
import { TimezoneField } from '../../components/TimezoneField';
import { useAccountEmail } from '../../data/authentication';
import { CurrentAgencyContext } from '../../data/currentAgency';
import type { ScreenProps } from '../../routes';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../store/overlays';
import { Banner, Card, NavigationBar, Screen, ScrollContent } from '../../ui';
import { registerAgency, registerAndSignIn } from './agencyRegistration';
import { EmailRow } from './EmailRow';
import { PrivacyButton } from './PrivacyButton';

export function RegisterAgencyScreen({ navigation }: ScreenProps<'RegisterAgency'>) {
  const { device, firebase } = useServices();
  const member = use(CurrentAgencyContext)?.member;
  const accountEmail = useAccountEmail() ?? member?.email;
  const isSignedIn = accountEmail !== undefined;
  const deviceTimezone = device.getTimezone();

  const { form, submitForm } = useSchemaForm({
    schema: callables.registerAgency.request,
    defaultValues: {
      agencyName: '',
      timezone: isValidTimezone(deviceTimezone) ? deviceTimezone : 'UTC',
      adminName: member?.name ?? '',
      email: accountEmail ?? '',
      password: isSignedIn ? null : '',
    },
    async onSubmit({ password, ...registration }) {
      if (password) {
        return registerAndSignIn(firebase, { ...registration, password });
      }
      await registerAgency(firebase, registration);
      showToast(`${registration.agencyName} is ready`);
      // Switching to the new agency can have unmounted this stack already.
      if (navigation.canGoBack()) {
        navigation.goBack();
      }
    },
    fieldsByReason: { email_in_use: 'email' },
  });
  useDiscardGuard(form);
  const { field: timezoneField } = useController({ control: form.control, name: 'timezone' });

  return (
    <Screen
      header={<NavigationBar title="Register your agency" />}
      footer={<SubmitButton form={form} label="Start free trial" onPress={submitForm} />}
    >
      <ScrollContent>
        <Banner
          tone="accent"
          icon={Sparkles}
          title="14 days free. No card needed."
          message="For people who run an agency. If you work for one, ask them for an invite."
        />
        <FormInput
          form={form}
          name="agencyName"
          nextName="adminName"
          label="Agency name"
          autoCapitalize="words"
          autoComplete="organization"
        />
        <FormInput
          form={form}
          name="adminName"
          nextName={isSignedIn ? undefined : 'email'}
          label="Your name"
          autoCapitalize="words"
          autoComplete="name"
        />
        {!isSignedIn && (
          <>
            <FormInput form={form} {...EMAIL_INPUT_PROPS} nextName="password" />
            <FormInput
              form={form}
              name="password"
              label="Password"
              enterKeyHint="done"
              {...NEW_PASSWORD_PROPS}
            />
          </>
        )}
        <TimezoneField
          value={timezoneField.value}
          onChange={timezoneField.onChange}
          hint="Shifts and timesheets use this time zone."
        />
        {isSignedIn && (
          <Card>
            <EmailRow label="You’ll own this agency as" email={accountEmail} />
          </Card>
        )}
        <PrivacyButton />
      </ScrollContent>
    </Screen>
  );
}
