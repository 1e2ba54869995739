import { radii, sizes, spacing } from '@dutymark/theme';
import { StyleSheet } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

interface SegmentedPickerProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedPicker<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedPickerProps<Value>) {
  const { colors } = useTheme();
  const { haptics } = useServices();

  function selectValue(selectedValue: Value): void {
    haptics.playEffect('selection');
    onChange(selectedValue);
  }

  return (
    <Row
      role="radiogroup"
      aria-label={label}
      align="stretch"
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.accent }]}
          >
            <Text variant="label" align="center" color={isSelected ? colors.onAccent : colors.text}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { padding: 2, borderRadius: radii.control },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radii.control - 2,
  },
});
