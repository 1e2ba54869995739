import { reasonSchema, type TimesheetLine } from '@dutymark/domain';
import { useController, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useCallable } from '../data/useCallable';
import { useIdempotencyKey } from '../data/useIdempotencyKey';
import { showToast } from '../store/overlays';
import { SegmentedPicker, Sheet } from '../ui';
import { DurationInput } from './DurationInput';
import { durationSchema } from './durationSchema';
import { FormInput, SubmitButton, useDiscardGuard, useSchemaForm } from './form';
import { PayablePreview } from './PayablePreview';

// A phone's number pad has no minus key.
const SIGN_OPTIONS = [
  { value: 1, label: 'Add time' },
  { value: -1, label: 'Deduct time' },
];

const MODES_BY_LINE_STATUS = {
  draft: {
    callableName: 'addAdjustment',
    noun: 'adjustment',
    subtitle: 'The clock times stay as they were recorded.',
    successMessage: 'Adjustment saved',
  },
  approved: {
    callableName: 'createCorrectionLine',
    noun: 'correction',
    subtitle: 'Approved hours stay locked. This adds a line dated today, for the next payroll.',
    successMessage: 'Correction added to today’s timesheet',
  },
} as const;

const adjustmentFormSchema = z.object({
  sign: z.number(),
  durationMin: durationSchema.refine((minutes) => minutes > 0, 'Enter at least 1 minute.'),
  reason: reasonSchema,
});

interface AdjustmentSheetProps {
  line: TimesheetLine;
  /** The total of all lines of the shift. */
  payableMin: number;
  isOpen: boolean;
  onClose: () => void;
}

/** Adjusts a draft line, or corrects an approved one. */
export function AdjustmentSheet({ line, payableMin, isOpen, onClose }: AdjustmentSheetProps) {
  const { callableName, noun, subtitle, successMessage } = MODES_BY_LINE_STATUS[line.status];
  const saveAdjustment = useCallable(callableName);
  const { getKey, resetKey } = useIdempotencyKey();

  const { form, submitForm } = useSchemaForm({
    schema: adjustmentFormSchema,
    defaultValues: { sign: 1, durationMin: { hours: '', minutes: '' }, reason: '' },
    fieldsByReason: { negative_total: 'durationMin' },
    shouldResetOnSuccess: true,
    async onSubmit({ sign, durationMin, reason }) {
      const request = { lineId: line.id, adjustmentMin: sign * durationMin, reason };
      await saveAdjustment({ ...request, idempotencyKey: getKey(request) });
      resetKey();
      showToast(successMessage);
      onClose();
    },
  });
  useDiscardGuard(form);
  const { field: signField } = useController({ control: form.control, name: 'sign' });
  const duration = durationSchema.safeParse(
    useWatch({ control: form.control, name: 'durationMin' }),
  );

  return (
    <Sheet title={`Add ${noun}`} subtitle={subtitle} isOpen={isOpen} onClose={onClose}>
      <SegmentedPicker
        label="Add or deduct"
        options={SIGN_OPTIONS}
        value={signField.value}
        onChange={signField.onChange}
      />
      <DurationInput form={form} name="durationMin" />
      <FormInput
        form={form}
        name="reason"
        label="Reason"
        hint={`${line.staffName} gets a message with this reason.`}
        multiline
      />
      <PayablePreview
        currentMin={payableMin}
        resultLabel="Will pay"
        resultMin={duration.success ? payableMin + signField.value * duration.data : null}
      />
      <SubmitButton form={form} label={`Save ${noun}`} onPress={submitForm} />
    </Sheet>
  );
}
