import { brandColors, radii, sizes, spacing, type ThemeColors } from '@dutymark/theme';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

function getVariantColors({ accent, background, onAccent, text, tones }: ThemeColors) {
  return {
    primary: { fill: accent, content: onAccent },
    secondary: { fill: tones.accent.tint, content: tones.accent.text },
    destructive: { fill: tones.danger.tint, content: tones.danger.text },
    inverse: { fill: text, content: background },
    onGradient: { fill: brandColors.onGradient, content: brandColors.gradientStart },
    link: { fill: undefined, content: accent },
  };
}

const SIZE_TOKENS = {
  small: { textVariant: 'action', iconSize: 16 },
  medium: { textVariant: 'subheading', iconSize: 20 },
  large: { textVariant: 'heading', iconSize: 22 },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  variant?: keyof ReturnType<typeof getVariantColors>;
  size?: keyof typeof SIZE_TOKENS;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a row with its siblings. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size = variant === 'link' ? 'small' : 'medium',
  icon: Icon,
  isBusy = false,
  isDisabled = false,
  isFlexible,
}: ButtonProps) {
  const { colors } = useTheme();
  const { textVariant, iconSize } = SIZE_TOKENS[size];
  const variantColors = getVariantColors(colors)[variant];
  const { fill, content } = isDisabled
    ? { fill: variantColors.fill && colors.disabledSurface, content: colors.mutedText }
    : variantColors;
  const hasShadow = size === 'large' && variant === 'primary' && !isDisabled;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        variant === 'link' && styles.link,
        isFlexible && styles.flexible,
        hasShadow && { boxShadow: colors.shadows.accent },
        { backgroundColor: fill },
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={content} />
      ) : (
        Icon && <Icon size={iconSize} color={content} />
      )}
      <Text variant={textVariant} color={content} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  small: { minHeight: sizes.touchTarget },
  medium: { minHeight: sizes.control },
  large: { minHeight: sizes.largeControl, borderRadius: radii.pill },
  link: { paddingHorizontal: 0 },
  flexible: { flexGrow: 1, flexShrink: 1 },
});
