import { callables, formatShiftSummary, type Shift } from '@dutymark/domain';
import { useState } from 'react';

import { useCurrentAgency } from '../data/currentAgency';
import { useAction } from '../data/useAction';
import { useCallable } from '../data/useCallable';
import { showToast } from '../store/overlays';
import { Button, Chip, Row, Sheet } from '../ui';
import { FormError, FormInput, useSchemaForm } from './form';

const SUGGESTED_REASONS = ['I’m unwell', 'Family emergency', 'No transport'];

const absenceFormSchema = callables.reportAbsence.request.pick({ reason: true });

/** Reports an absence from the worker's own `shift`, or withdraws the report. */
export function AbsenceButton({ shift }: { shift: Shift }) {
  const { timeFormat } = useCurrentAgency();
  const reportAbsence = useCallable('reportAbsence');
  const withdrawAbsence = useCallable('withdrawAbsence');
  const [isOpen, setIsOpen] = useState(false);

  const { form, submitForm, isSubmitting } = useSchemaForm({
    schema: absenceFormSchema,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await reportAbsence({ shiftId: shift.id, reason });
      setIsOpen(false);
      showToast('We’ve told your agency');
    },
  });

  const withdrawAction = useAction(async () => {
    await withdrawAbsence({ shiftId: shift.id });
    showToast('We’ve told your agency you’re coming');
  });

  return (
    <>
      {shift.hasAbsenceReport ? (
        <Button
          label="I can make it after all"
          variant="link"
          isBusy={withdrawAction.isPending}
          onPress={withdrawAction.run}
        />
      ) : (
        <Button label="I can’t make it" variant="link" onPress={() => setIsOpen(true)} />
      )}
      <Sheet
        title="Can’t make it?"
        subtitle={formatShiftSummary(shift, timeFormat)}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <Row gap="xs" canWrap>
          {SUGGESTED_REASONS.map((reason) => (
            <Chip
              key={reason}
              label={reason}
              onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
            />
          ))}
        </Row>
        <FormInput
          form={form}
          name="reason"
          label="Reason"
          hint="Only admins see this. The shift stays yours until they arrange cover."
          multiline
        />
        <FormError form={form} />
        <Button label="Tell my agency" isBusy={isSubmitting} onPress={submitForm} />
      </Sheet>
    </>
  );
}
