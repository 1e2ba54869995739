import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';

import { getErrorMessage } from '../../data/errorMessages';
import { getErrorDetails, type ErrorReason } from '../../data/errors';
import { useServices } from '../../services/ServicesContext';

interface SchemaFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** A rejection is displayed on the form, which keeps its values. */
  onSubmit: (values: Output) => Promise<unknown>;
  /** The field that displays each refusal; other errors appear in `FormError`. */
  fieldsByReason?: Partial<Record<ErrorReason, Path<NoInfer<Input>>>>;
  /** Restores `defaultValues` after a successful submission, for a form that stays mounted. */
  shouldResetOnSuccess?: boolean;
}

/** The app's form pattern: validation on blur, and server refusals on the field that caused them. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
  fieldsByReason = {},
  shouldResetOnSuccess = false,
}: SchemaFormOptions<Input, Output>) {
  const { haptics } = useServices();
  const isSubmittingRef = useRef(false);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
    mode: 'onTouched',
  });

  const { isSubmitting, isSubmitSuccessful } = form.formState;

  useEffect(() => {
    if (shouldResetOnSuccess && isSubmitSuccessful) {
      form.reset();
    }
  }, [form, isSubmitSuccessful, shouldResetOnSuccess]);

  function displayError(error: unknown): void {
    const { reason, field } = getErrorDetails(error);
    const fieldName = fieldsByReason[reason] ?? (field as Path<Input> | undefined);
    const isFormField = fieldName !== undefined && fieldName in form.getValues();
    haptics.playEffect('error');
    form.setError(
      isFormField ? fieldName : 'root',
      { type: reason, message: getErrorMessage(error) },
      { shouldFocus: true },
    );
  }

  const validateAndSubmit = form.handleSubmit(
    (values) => onSubmit(values).catch(displayError),
    () => haptics.playEffect('error'),
  );

  // The keyboard's Return key can submit while the button is already busy.
  function submitForm(): void {
    if (!isSubmittingRef.current) {
      isSubmittingRef.current = true;
      void validateAndSubmit().finally(() => (isSubmittingRef.current = false));
    }
  }

  return { form, submitForm, isSubmitting };
}
