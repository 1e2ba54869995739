import { useEffect } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '../../ui';

/** Displays a submission error that belongs to no field. `SubmitButton` includes it. */
export function FormError<Input extends FieldValues, Output>({
  form,
}: {
  form: UseFormReturn<Input, unknown, Output>;
}) {
  const message = useFormState({ control: form.control }).errors.root?.message;

  useEffect(() => {
    if (message !== undefined) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message === undefined ? null : <Banner tone="danger" message={message} />;
}
