import { radii, spacing } from '@dutymark/theme';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useTheme } from './useTheme';

const MAX_DISPLAYED_COUNT = 99;

/** Overlays the top right corner of its parent, whose label must include the count. */
export function CountBadge({ count }: { count: number }) {
  const { colors } = useTheme();
  if (count === 0) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors.tones.danger.text }]}>
      <Text variant="tabSelected" color={colors.surface} align="center" numberOfLines={1}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -5,
    right: -5,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
});
