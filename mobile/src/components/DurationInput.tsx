import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

import { Column, Field, Row, TextField } from '../ui';
import type { DurationText } from './durationSchema';

interface DurationInputProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  /** A field that `durationSchema` parses. */
  name: FieldPathByValue<Input, DurationText>;
}

/** Hours and minutes as one form field with one error. */
export function DurationInput<Input extends FieldValues, Output>({
  form,
  name,
}: DurationInputProps<Input, Output>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const duration: DurationText = field.value;
  const error = fieldState.error?.message;
  const inputProps = {
    inputMode: 'numeric',
    placeholder: '0',
    error,
    isErrorTextHidden: true,
  } as const;
  return (
    <Field label="Time" isLabelHidden error={error}>
      <Row gap="md">
        <Column isFlexible>
          <TextField
            {...inputProps}
            label="Hours"
            value={duration.hours}
            onChangeText={(hours) => field.onChange({ ...duration, hours })}
          />
        </Column>
        <Column isFlexible>
          <TextField
            {...inputProps}
            ref={field.ref}
            label="Minutes"
            value={duration.minutes}
            onChangeText={(minutes) => field.onChange({ ...duration, minutes })}
            onBlur={field.onBlur}
          />
        </Column>
      </Row>
    </Field>
  );
}
