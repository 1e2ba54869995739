import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { Button, type ButtonProps } from '../../ui';
import { FormError } from './FormError';

/** A button that is busy while `form` submits, below the form's `FormError`. */
export function SubmitButton<Input extends FieldValues, Output>({
  form,
  ...buttonProps
}: { form: UseFormReturn<Input, unknown, Output> } & Omit<ButtonProps, 'isBusy'>) {
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      <FormError form={form} />
      <Button isBusy={isSubmitting} {...buttonProps} />
    </>
  );
}
