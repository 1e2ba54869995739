import { spacing } from '@dutymark/theme';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';

import { Field, useInputBoxStyle, type FieldProps } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

export interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder?: string;
  icon?: LucideIcon;
  onPress: () => void;
}

/** Has the look of an input and opens a picker. */
export function PickerField({
  valueText,
  placeholder = 'Choose',
  icon: Icon = ChevronDown,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const { colors } = useTheme();
  const boxStyle = useInputBoxStyle({ hasError: fieldProps.error !== undefined, isFocused: false });
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText ?? placeholder}`}
        onPress={onPress}
        style={boxStyle}
      >
        <Text tone={valueText === undefined ? 'muted' : undefined} style={styles.value}>
          {valueText ?? placeholder}
        </Text>
        <Icon size={18} color={colors.mutedText} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, marginVertical: spacing.sm } });
