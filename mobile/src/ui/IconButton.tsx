import { radii, sizes, type ThemeColors } from '@dutymark/theme';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { CountBadge } from './CountBadge';
import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

function getVariantColors({ accent, border, onAccent, surface, text }: ThemeColors) {
  return {
    outlined: { fill: surface, border, content: text },
    accent: { fill: surface, border, content: accent },
    primary: { fill: accent, border: accent, content: onAccent },
    plain: { fill: 'transparent', border: 'transparent', content: text },
  };
}

interface IconButtonProps {
  /** Read by screen readers. */
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  variant?: keyof ReturnType<typeof getVariantColors>;
  badgeCount?: number;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon: Icon,
  onPress,
  variant = 'outlined',
  badgeCount = 0,
  isBusy = false,
  isDisabled = false,
}: IconButtonProps) {
  const { fill, border, content } = getVariantColors(useTheme().colors)[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isDisabled && styles.disabled,
        { backgroundColor: fill, borderColor: border },
      ]}
    >
      {isBusy ? <ActivityIndicator color={content} /> : <Icon size={20} color={content} />}
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
  },
  disabled: { opacity: 0.4 },
});
