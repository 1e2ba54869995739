import { radii, sizes, spacing, type Tone } from '@dutymark/theme';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

// At a font scale of 1. The action wraps below the text rather than make it narrower.
const MIN_TEXT_WIDTH = 120;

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
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="md" style={[styles.banner, { backgroundColor: tint }]}>
      <Icon size={20} color={text} />
      <Row isFlexible canWrap justify="flex-end" style={styles.body}>
        <Column
          accessible
          role="alert"
          aria-live="polite"
          style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
        >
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
            <Text variant="action" tone={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, borderRadius: radii.control },
  body: { columnGap: spacing.md },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
