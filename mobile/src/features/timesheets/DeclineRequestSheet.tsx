import type { TimeRequest } from '@dutymark/domain';
import { z } from 'zod';

import { FormInput, SubmitButton, useDiscardGuard, useSchemaForm } from '../../components/form';
import { Sheet } from '../../ui';
import { replySchema } from './replySchema';

const declineFormSchema = z.object({ reply: replySchema });

interface DeclineRequestSheetProps {
  request: TimeRequest;
  isOpen: boolean;
  onClose: () => void;
  onSubmit: (values: z.output<typeof declineFormSchema>) => Promise<void>;
}

export function DeclineRequestSheet({
  request,
  onSubmit,
  ...sheetProps
}: DeclineRequestSheetProps) {
  const { form, submitForm } = useSchemaForm({
    schema: declineFormSchema,
    defaultValues: { reply: '' },
    onSubmit,
  });
  useDiscardGuard(form);
  return (
    <Sheet
      title="Decline request"
      subtitle={`The hours stay as they are, and ${request.staffName} gets your reply.`}
      {...sheetProps}
    >
      <FormInput form={form} name="reply" label="Reply" multiline />
      <SubmitButton
        form={form}
        label="Decline request"
        variant="destructive"
        onPress={submitForm}
      />
    </Sheet>
  );
}
