import { radii, spacing } from '@dutymark/theme';
import { StyleSheet } from 'react-native';

import { Column, type LayoutProps } from './layout';
import { useTheme } from './useTheme';

interface CardProps extends LayoutProps {
  /** Removes the padding and clips the content, for maps and rows. */
  isFlush?: boolean;
  isHighlighted?: boolean;
}

export function Card({ isFlush, isHighlighted, style, ...props }: CardProps) {
  const { colors } = useTheme();
  return (
    <Column
      style={[
        styles.card,
        isFlush ? styles.flush : styles.padded,
        {
          backgroundColor: colors.surface,
          borderColor: isHighlighted ? colors.accent : colors.border,
          boxShadow: colors.shadows.card,
        },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.card },
  padded: { padding: spacing.lg },
  flush: { overflow: 'hidden' },
});
