import { useState } from 'react';

import { OptionSheet, type Option } from './OptionSheet';
import { PickerField, type PickerFieldProps } from './PickerField';

interface SelectFieldProps<Value> extends Omit<PickerFieldProps, 'valueText' | 'onPress'> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={fieldProps.label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
