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

const NUMBER_INPUT_PROPS = { inputMode: 'numeric', placeholder: '0' } as const;

/** Hours and minutes as one form field with one error. */
export function DurationInput<Input extends FieldValues, Output>({
  form,
  name,
}: DurationInputProps<Input, Output>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const duration: DurationText = field.value;
  return (
    <Field label="Time" isLabelHidden error={fieldState.error?.message}>
      <Row gap="md">
        <Column isFlexible>
          <TextField
            {...NUMBER_INPUT_PROPS}
            label="Hours"
            value={duration.hours}
            onChangeText={(hours) => field.onChange({ ...duration, hours })}
          />
        </Column>
        <Column isFlexible>
          <TextField
            {...NUMBER_INPUT_PROPS}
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
