import { announcementSchema, formatCount, type Announcement } from '@dutymark/domain';
import Send from 'lucide-react-native/icons/send';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { FormInput, SubmitButton, useDiscardGuard, useSchemaForm } from '../../components/form';
import { QueryView } from '../../components/QueryView';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { combineResults } from '../../data/combineResults';
import { useMembers } from '../../data/members';
import { useSites } from '../../data/sites';
import { useCallable } from '../../data/useCallable';
import { useIdempotencyKey } from '../../data/useIdempotencyKey';
import type { ScreenProps } from '../../routes';
import { showToast } from '../../store/overlays';
import { CardSkeleton, NavigationBar, Screen, ScrollContent } from '../../ui';
import { AudienceFields, type AnnouncementFormValues } from './AudienceFields';

const announcementFormSchema = z
  .custom<AnnouncementFormValues>()
  .transform((values): Announcement => values)
  .pipe(announcementSchema);

export function ComposeMessageScreen({ navigation, route }: ScreenProps<'ComposeMessage'>) {
  const result = combineResults({ members: useMembers(), sites: useSites() });
  const sendMessage = useCallable('sendMessage');
  const { getKey } = useIdempotencyKey();

  const { form, submitForm } = useSchemaForm({
    schema: announcementFormSchema,
    defaultValues: {
      audience: 'member',
      toUserId: route.params?.toUserId ?? '',
      siteId: '',
      body: '',
    },
    async onSubmit(announcement) {
      const idempotencyKey = getKey(announcement);
      const { recipientCount } = await sendMessage({ ...announcement, idempotencyKey });
      showToast(`Sent to ${formatCount(recipientCount, 'person', 'people')}`);
      navigation.goBack();
    },
  });
  useDiscardGuard(form);

  return (
    <Screen
      header={<NavigationBar title="New message" isModal />}
      footer={
        result.data && (
          <SubmitButton form={form} label="Send message" icon={Send} onPress={submitForm} />
        )
      }
    >
      <QueryView result={result} skeleton={<CardSkeleton />}>
        {({ members, sites }) => (
          <ScrollContent>
            <ReadOnlyBanner />
            <AudienceFields control={form.control} members={members} sites={sites} />
            <FormInput
              form={form}
              name="body"
              label="Message"
              placeholder="What do they need to know?"
              hint="It goes to their inbox, with a notification or an email. They can’t reply in the app."
              multiline
              style={styles.bodyInput}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ bodyInput: { minHeight: 160 } });
