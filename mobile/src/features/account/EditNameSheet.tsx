import { nameSchema } from '@dutymark/domain';
import { useEffect } from 'react';
import { z } from 'zod';

import { FormInput, SubmitButton, useDiscardGuard, useSchemaForm } from '../../components/form';
import { showToast } from '../../store/overlays';
import { Sheet } from '../../ui';

interface EditNameSheetProps {
  name: string;
  onSave: (name: string) => Promise<void>;
  isOpen: boolean;
  onClose: () => void;
}

const nameFormSchema = z.object({ name: nameSchema });

export function EditNameSheet({ name, onSave, isOpen, onClose }: EditNameSheetProps) {
  const { form, submitForm } = useSchemaForm({
    schema: nameFormSchema,
    defaultValues: { name },
    shouldResetOnSuccess: true,
    async onSubmit(values) {
      await onSave(values.name);
      showToast('Name saved');
      onClose();
    },
  });
  useDiscardGuard(form);
  const { reset } = form;
  useEffect(() => reset({ name }), [name, reset]);

  return (
    <Sheet title="Your name" isOpen={isOpen} onClose={onClose}>
      <FormInput
        form={form}
        name="name"
        label="Name"
        hint="An admin sets the name on your shifts and timesheets."
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <SubmitButton form={form} label="Save name" onPress={submitForm} />
    </Sheet>
  );
}
