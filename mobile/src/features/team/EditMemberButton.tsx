import { callables, type Membership } from '@dutymark/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { FormInput, SubmitButton, useDiscardGuard, useSchemaForm } from '../../components/form';
import { useCallable } from '../../data/useCallable';
import { showToast } from '../../store/overlays';
import { IconButton, Sheet } from '../../ui';
import { MEMBER_INPUT_PROPS } from './memberInputProps';

const memberFormSchema = callables.updateMember.request.omit({ userId: true });

export function EditMemberButton({ member }: { member: Membership }) {
  const [isOpen, setIsOpen] = useState(false);
  const updateMember = useCallable('updateMember');
  const storedValues = {
    name: member.name,
    phone: member.phone ?? '',
    payrollId: member.payrollId ?? '',
  };
  const { form, submitForm } = useSchemaForm({
    schema: memberFormSchema,
    defaultValues: storedValues,
    async onSubmit(values) {
      await updateMember({ userId: member.userId, ...values });
      setIsOpen(false);
      showToast('Details saved');
    },
  });
  useDiscardGuard(form);
  const { isDirty, isSubmitSuccessful } = form.formState;

  function openSheet(): void {
    const hasUnsavedChanges = isDirty && !isSubmitSuccessful;
    if (!hasUnsavedChanges) {
      form.reset(storedValues);
    }
    setIsOpen(true);
  }

  return (
    <>
      <IconButton label="Edit details" icon={Pencil} onPress={openSheet} />
      <Sheet
        title="Edit details"
        subtitle={member.email}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <FormInput form={form} {...MEMBER_INPUT_PROPS.name} nextName="phone" />
        <FormInput form={form} {...MEMBER_INPUT_PROPS.phone} nextName="payrollId" />
        <FormInput form={form} {...MEMBER_INPUT_PROPS.payrollId} onSubmitEditing={submitForm} />
        <SubmitButton form={form} label="Save details" onPress={submitForm} />
      </Sheet>
    </>
  );
}
