import { formatLocalDate, formatLocalTime } from '@dutymark/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';

import { useServices } from '../services/ServicesContext';
import { Button } from './Button';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';
import { useTheme } from './useTheme';

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string;
  onChange: (value: string) => void;
}

export function DateTimeField({ mode, value, onChange, ...fieldProps }: DateTimeFieldProps) {
  const { dateTimePicker, device } = useServices();
  const { isDark } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const is24Hour = device.is24HourClock();
  const closePicker = () => setIsOpen(false);
  const picker = (
    <dateTimePicker.Picker
      mode={mode}
      value={value}
      is24Hour={is24Hour}
      isDark={isDark}
      onChange={onChange}
      onClose={closePicker}
    />
  );

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={mode === 'date' ? formatLocalDate(value) : formatLocalTime(value, is24Hour)}
        icon={mode === 'date' ? Calendar : Clock}
        onPress={() => setIsOpen(true)}
      />
      {dateTimePicker.presentation === 'dialog' ? (
        isOpen && picker
      ) : (
        <Sheet title={fieldProps.label} isOpen={isOpen} onClose={closePicker}>
          {picker}
          <Button label="Done" onPress={closePicker} />
        </Sheet>
      )}
    </>
  );
}
