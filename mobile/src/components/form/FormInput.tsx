import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from '../../ui';

export const EMAIL_INPUT_PROPS = {
  name: 'email',
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

interface FormInputProps<Input extends FieldValues, Output> extends TextFieldProps {
  form: UseFormReturn<Input, unknown, Output>;
  name: FieldPathByValue<Input, string | null | undefined>;
  /** The field that Return moves to. On the last field, pass `onSubmitEditing` instead. */
  nextName?: Path<Input>;
}

export function FormInput<Input extends FieldValues, Output>({
  form,
  name,
  nextName,
  ...props
}: FormInputProps<Input, Output>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const nextFieldProps: Partial<TextFieldProps> | undefined = nextName && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...nextFieldProps}
      {...props}
    />
  );
}
