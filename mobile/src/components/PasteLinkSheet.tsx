import { parseLink, type AppLink } from '@dutymark/domain';
import { z } from 'zod';

import { openLink } from '../store/linkFlow';
import { Button, Sheet } from '../ui';
import { FormInput, useSchemaForm } from './form';

const pastedLinkSchema = z.object({
  link: z
    .string()
    .trim()
    .min(1, 'Paste your link first.')
    .transform(parseLink)
    .pipe(
      z.custom<AppLink>(
        (link) => link !== null,
        'There’s no complete Dutymark link here. Copy the whole message and paste it again.',
      ),
    ),
});

/** Takes an invite or sign-in link, which does not reach the app during its installation. */
export function PasteLinkSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { form, submitForm } = useSchemaForm({
    schema: pastedLinkSchema,
    defaultValues: { link: '' },
    onSubmit({ link }) {
      onClose();
      return openLink(link);
    },
  });
  return (
    <Sheet
      title="Paste your link"
      subtitle="You can paste the whole email or message."
      isOpen={isOpen}
      onClose={onClose}
    >
      <FormInput
        form={form}
        name="link"
        label="Link"
        placeholder="https://"
        multiline
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button label="Continue" onPress={submitForm} />
    </Sheet>
  );
}
