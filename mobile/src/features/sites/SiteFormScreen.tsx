import { callables, SITE_RADIUS_M, type Coordinates } from '@dutymark/domain';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { FormError, FormInput, useDiscardGuard, useSchemaForm } from '../../components/form';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { useSites } from '../../data/sites';
import { useCallable } from '../../data/useCallable';
import type { ScreenProps } from '../../routes';
import type { AddressMatch } from '../../services/services';
import { showToast } from '../../store/overlays';
import { Button, NavigationBar, Row, Screen, ScrollContent } from '../../ui';
import { AddressMatches } from './AddressMatches';
import { ArchiveSiteButton } from './ArchiveSiteButton';
import { RadiusCard } from './RadiusCard';
import { SitePinCard } from './SitePinCard';

const siteFormSchema = callables.saveSite.request.pick({ name: true, address: true }).extend({
  radiusM: z.number(),
  pin: z
    .custom<Coordinates | null>()
    .pipe(
      z.custom<Coordinates>((pin) => pin !== null, 'Place the pin so staff can clock in here.'),
    ),
});

export function SiteFormScreen({ navigation, route }: ScreenProps<'SiteForm'>) {
  const site = useSites().data?.find(({ id }) => id === route.params?.siteId);
  const [siteId] = useState(() => route.params?.siteId ?? createUuid());
  // The address text for which the pin was last set; other text triggers a search.
  const [pinnedAddress, setPinnedAddress] = useState(site?.address ?? '');
  const saveSite = useCallable('saveSite');

  const { form, submitForm, isSubmitting } = useSchemaForm({
    schema: siteFormSchema,
    defaultValues: {
      name: site?.name ?? '',
      address: site?.address ?? '',
      radiusM: site?.radiusM ?? SITE_RADIUS_M.default,
      pin: site ? { lat: site.lat, lng: site.lng } : null,
    },
    async onSubmit({ pin, ...values }) {
      await saveSite({ siteId, ...values, ...pin });
      showToast('Site saved');
      navigation.goBack();
    },
  });
  useDiscardGuard(form);
  const address = useWatch({ control: form.control, name: 'address' });
  const { field: pinField, fieldState: pinState } = useController({
    control: form.control,
    name: 'pin',
  });
  const { field: radiusField } = useController({ control: form.control, name: 'radiusM' });

  function movePin({ lat, lng }: Coordinates): void {
    pinField.onChange({ lat, lng });
    setPinnedAddress(form.getValues('address'));
  }

  function selectMatch(match: AddressMatch, label: string): void {
    Keyboard.dismiss();
    form.setValue('address', label, { shouldDirty: true, shouldValidate: true });
    movePin(match);
  }

  return (
    <Screen
      header={<NavigationBar title={site ? 'Edit site' : 'New site'} isModal />}
      footer={
        <>
          <FormError form={form} />
          <Row gap="sm" canWrap>
            {site && <ArchiveSiteButton site={site} onArchived={() => navigation.goBack()} />}
            <Button label="Save site" isFlexible isBusy={isSubmitting} onPress={submitForm} />
          </Row>
        </>
      }
    >
      <ScrollContent>
        <ReadOnlyBanner />
        <FormInput form={form} name="name" nextName="address" label="Name" autoCapitalize="words" />
        <FormInput
          form={form}
          name="address"
          label="Address"
          placeholder="Address, coordinates or map link"
          icon={Search}
          autoComplete="street-address"
          autoCorrect={false}
          enterKeyHint="search"
        />
        {address !== pinnedAddress && (
          <AddressMatches query={address} hasPin={pinField.value !== null} onSelect={selectMatch} />
        )}
        <SitePinCard
          pin={pinField.value}
          radiusM={radiusField.value}
          error={pinState.error?.message}
          onChange={movePin}
        />
        <RadiusCard radiusM={radiusField.value} onChange={radiusField.onChange} />
      </ScrollContent>
    </Screen>
  );
}
