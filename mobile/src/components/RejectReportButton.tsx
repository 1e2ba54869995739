import { callables } from '@dutymark/domain';
import { useState } from 'react';

import { useCallable } from '../data/useCallable';
import { showToast } from '../store/overlays';
import { Button, Sheet, Text } from '../ui';
import { FormInput, SubmitButton, useDiscardGuard, useSchemaForm } from './form';

interface RejectReportButtonProps {
  reportId: string;
  authorName: string;
}

export function RejectReportButton({ reportId, authorName }: RejectReportButtonProps) {
  const rejectAttendanceReport = useCallable('rejectAttendanceReport');
  const [isOpen, setIsOpen] = useState(false);
  const { form, submitForm } = useSchemaForm({
    schema: callables.rejectAttendanceReport.request,
    defaultValues: { reportId, reason: '' },
    async onSubmit(request) {
      await rejectAttendanceReport(request);
      setIsOpen(false);
      showToast('Report rejected');
    },
  });
  useDiscardGuard(form);

  return (
    <>
      <Button label="Reject" variant="destructive" size="small" onPress={() => setIsOpen(true)} />
      <Sheet title="Reject this report?" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Text tone="muted">
          {authorName} will see your reason. The report stays on record, but no longer stops the
          shift being reassigned or cancelled.
        </Text>
        <FormInput form={form} name="reason" label="Reason" multiline />
        <SubmitButton
          form={form}
          label="Reject report"
          variant="destructive"
          onPress={submitForm}
        />
      </Sheet>
    </>
  );
}
