import { radii, sizes, spacing } from '@dutymark/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './layout';
import { Text } from './Text';
import { useTheme } from './useTheme';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  /** A link button at the end of the label's row. */
  labelAction?: ReactNode;
  hint?: string;
  error?: string;
}

/** The label, hint and error around an input. */
export function Field({
  label,
  isLabelHidden,
  labelAction,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Row justify="space-between" style={styles.inset}>
          <Text variant="label" aria-hidden>
            {label}
          </Text>
          <View style={styles.labelAction}>{labelAction}</View>
        </Row>
      )}
      {children}
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="label" tone="danger" style={styles.inset}>
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" tone="muted" style={styles.inset}>
          {hint}
        </Text>
      )}
    </View>
  );
}

export function useInputBoxStyle({
  hasError,
  isFocused,
}: {
  hasError: boolean;
  isFocused: boolean;
}) {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.accent : colors.inputBorder;
  const borderColor = hasError ? colors.tones.danger.text : validBorderColor;
  return [
    styles.inputBox,
    { borderColor, backgroundColor: colors.surface },
    isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
  ];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inset: { paddingHorizontal: 2 },
  // The action's 44 pt target overflows the label's row instead of enlarging it.
  labelAction: { marginVertical: -13 },
  inputBox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
