import { radii, sizes, spacing } from '@dutymark/theme';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

const MAX_UNSCALED_WIDTH = 240;

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Shows that the chip opens a list of options. */
  hasMenu?: boolean;
}

export function Chip({ label, onPress, isSelected = false, hasMenu }: ChipProps) {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const maxWidth = Math.min(MAX_UNSCALED_WIDTH * fontScale, width - 2 * spacing.gutter);
  const { content, ...fillStyle } = isSelected
    ? { content: colors.onAccent, backgroundColor: colors.accent, borderColor: colors.accent }
    : { content: colors.text, backgroundColor: colors.surface, borderColor: colors.border };

  function handlePress(): void {
    haptics.playEffect('selection');
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={handlePress}
      style={[styles.target, { maxWidth }]}
    >
      <Row gap="xs" justify="center" style={[styles.chip, fillStyle]}>
        <Text variant="label" color={content} numberOfLines={1}>
          {label}
        </Text>
        {hasMenu && <ChevronDown size={16} color={content} />}
      </Row>
    </Touchable>
  );
}

/** A horizontally scrolling row that extends through the screen's gutters. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -spacing.xs,
  },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
