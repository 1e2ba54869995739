import { callables, formatTimezoneCity, formatUtcOffset } from '@dutymark/domain';
import Globe from 'lucide-react-native/icons/globe';

import { FormInput, SubmitButton, useDiscardGuard, useSchemaForm } from '../../components/form';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { useCurrentAgency } from '../../data/currentAgency';
import { useNowSelector } from '../../data/serverTime';
import { useCallable } from '../../data/useCallable';
import type { ScreenProps } from '../../routes';
import { showToast } from '../../store/overlays';
import { Field, IconTile, ListRow, NavigationBar, RowGroup, Screen, ScrollContent } from '../../ui';

export function AgencySettingsScreen({ navigation }: ScreenProps<'AgencySettings'>) {
  const { name, timezone } = useCurrentAgency().agency;
  const utcOffset = useNowSelector((now) => formatUtcOffset(now, timezone));
  const updateAgency = useCallable('updateAgency');
  const { form, submitForm } = useSchemaForm({
    schema: callables.updateAgency.request,
    defaultValues: { name },
    async onSubmit(values) {
      await updateAgency(values);
      showToast('Settings saved');
      navigation.goBack();
    },
  });
  useDiscardGuard(form);

  return (
    <Screen
      header={<NavigationBar title="Settings" />}
      footer={<SubmitButton form={form} label="Save settings" onPress={submitForm} />}
    >
      <ScrollContent>
        <ReadOnlyBanner />
        <FormInput
          form={form}
          name="name"
          label="Agency name"
          hint="Staff see this in the app and in their invites."
          autoCapitalize="words"
          autoComplete="organization"
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
        <Field
          label="Time zone"
          hint="Every shift and timesheet uses this time zone. It’s fixed, so recorded hours always keep their dates."
        >
          <RowGroup>
            <ListRow
              title={`${formatTimezoneCity(timezone)} time`}
              subtitle={`${timezone} · ${utcOffset}`}
              leading={<IconTile icon={Globe} tone="neutral" />}
            />
          </RowGroup>
        </Field>
      </ScrollContent>
    </Screen>
  );
}
