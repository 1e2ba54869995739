import { radii, spacing, type Tone } from '@dutymark/theme';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Row } from './layout';
import { Text } from './Text';
import { useTheme } from './useTheme';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
  hasDot?: boolean;
}

export function Badge({ label, tone, icon: Icon, hasDot }: BadgeProps) {
  const { text, tint } = useTheme().colors.tones[tone];
  return (
    <Row style={[styles.badge, { backgroundColor: tint }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: text }]} />}
      {Icon && <Icon size={14} color={text} />}
      <Text variant="badge" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
});
