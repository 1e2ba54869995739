import { callables, formatShiftSummary, type Shift } from '@dutymark/domain';
import { useState } from 'react';

import { useCurrentAgency } from '../data/currentAgency';
import { useAction } from '../data/useAction';
import { useCallable } from '../data/useCallable';
import { showToast } from '../store/overlays';
import { Button, Chip, Row, Sheet } from '../ui';
import { FormInput, SubmitButton, useDiscardGuard, useSchemaForm } from './form';
import { insertSuggestedReason, SUGGESTED_REASONS } from './suggestedReasons';

const absenceFormSchema = callables.reportAbsence.request.pick({ reason: true });

/** Reports an absence from the worker's own `shift`, or withdraws the report. */
export function AbsenceButton({ shift }: { shift: Shift }) {
  const { timeFormat } = useCurrentAgency();
  const reportAbsence = useCallable('reportAbsence');
  const withdrawAbsence = useCallable('withdrawAbsence');
  const [isOpen, setIsOpen] = useState(false);

  const { form, submitForm } = useSchemaForm({
    schema: absenceFormSchema,
    defaultValues: { reason: '' },
    shouldResetOnSuccess: true,
    async onSubmit({ reason }) {
      await reportAbsence({ shiftId: shift.id, reason });
      setIsOpen(false);
      showToast('We’ve told your agency');
    },
  });
  useDiscardGuard(form);

  const withdrawAction = useAction(async () => {
    await withdrawAbsence({ shiftId: shift.id });
    showToast('We’ve told your agency you’re coming');
  });

  function insertSuggestion(suggestion: string): void {
    const reason = insertSuggestedReason(form.getValues('reason'), suggestion);
    form.setValue('reason', reason, { shouldValidate: true });
  }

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
            <Chip key={reason} label={reason} onPress={() => insertSuggestion(reason)} />
          ))}
        </Row>
        <FormInput
          form={form}
          name="reason"
          label="Reason"
          hint="Only admins see this. The shift stays yours until they arrange cover."
          multiline
        />
        <SubmitButton form={form} label="Tell my agency" onPress={submitForm} />
      </Sheet>
    </>
  );
}
