import { formatDuration, type TimeRequest } from '@dutymark/domain';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { DurationInput } from '../../components/DurationInput';
import { durationSchema } from '../../components/durationSchema';
import { FormInput, SubmitButton, useDiscardGuard, useSchemaForm } from '../../components/form';
import { PayablePreview } from '../../components/PayablePreview';
import { Sheet } from '../../ui';
import { replySchema } from './replySchema';

const changeFormSchema = z.object({ totalMin: durationSchema, reply: replySchema });

interface ChangeHoursSheetProps {
  request: TimeRequest;
  payableMin: number;
  isOpen: boolean;
  onClose: () => void;
  onSubmit: (values: z.output<typeof changeFormSchema>) => Promise<void>;
}

export function ChangeHoursSheet({
  request: { claimedMin, staffName },
  payableMin,
  onSubmit,
  ...sheetProps
}: ChangeHoursSheetProps) {
  const { form, submitForm } = useSchemaForm({
    schema: changeFormSchema,
    defaultValues: {
      totalMin: { hours: String(Math.floor(claimedMin / 60)), minutes: String(claimedMin % 60) },
      reply: '',
    },
    onSubmit,
  });
  useDiscardGuard(form);
  const total = durationSchema.safeParse(useWatch({ control: form.control, name: 'totalMin' }));

  return (
    <Sheet
      title="Change hours"
      subtitle={`${staffName} asked for ${formatDuration(claimedMin)}. Enter the total to pay for this shift.`}
      {...sheetProps}
    >
      <DurationInput form={form} name="totalMin" />
      <FormInput form={form} name="reply" label="Reply" multiline />
      <PayablePreview
        currentMin={payableMin}
        resultLabel="Will pay"
        resultMin={total.data ?? null}
      />
      <SubmitButton form={form} label="Approve these hours" onPress={submitForm} />
    </Sheet>
  );
}
