import { radii, sizes, spacing, type Tone } from '@dutymark/theme';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet } from 'react-native';

import { Column, Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

interface BannerProps {
  tone: Tone;
  title?: string;
  message: string;
  icon?: LucideIcon;
  /** Keep the label to one or two words. */
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, title, message, icon: Icon = CircleAlert, action }: BannerProps) {
  const { text, tint } = useTheme().colors.tones[tone];
  return (
    <Row gap="md" style={[styles.banner, { backgroundColor: tint }]}>
      <Icon size={20} color={text} />
      <Column accessible role="alert" aria-live="polite" isFlexible style={styles.content}>
        {title !== undefined && (
          <Text variant="action" tone={tone}>
            {title}
          </Text>
        )}
        <Text variant={title === undefined ? 'label' : 'caption'} tone={tone}>
          {message}
        </Text>
      </Column>
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="action" tone={tone} align="right" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, borderRadius: radii.control },
  content: { paddingVertical: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: '35%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
