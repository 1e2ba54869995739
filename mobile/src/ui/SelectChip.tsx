import { useState } from 'react';

import { Chip } from './Chip';
import { OptionSheet, type Option } from './OptionSheet';

interface SelectChipProps<Value> {
  /** Title of the sheet. */
  title: string;
  /** Label of the null value, such as "All sites". */
  allLabel: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A filter: a chip that opens a sheet of options. */
export function SelectChip<Value extends string>({
  title,
  allLabel,
  options,
  value,
  onChange,
}: SelectChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={selectedOption?.label ?? allLabel}
        isSelected={value !== null}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | null>
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={[{ value: null, label: allLabel }, ...options]}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
