import { motion, radii, sizes, spacing } from '@dutymark/theme';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../services/ServicesContext';
import { hideToast, useOverlayStore, type Toast } from '../store/overlays';
import { Text } from './Text';
import { useTheme } from './useTheme';

const TOAST_TYPES = {
  success: { Icon: CircleCheck, durationMs: 3000 },
  error: { Icon: CircleAlert, durationMs: 7000 },
};

function ToastMessage({ toast }: { toast: Toast }) {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const { Icon, durationMs } = TOAST_TYPES[toast.type];
  const backgroundColor = toast.type === 'error' ? colors.tones.danger.text : colors.text;
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.xl }],
  }));

  useEffect(() => {
    progress.set(withSpring(1, motion.spring));
    haptics.playEffect(toast.type);
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, haptics, progress, toast]);

  return (
    <Animated.View
      role="status"
      style={[styles.toast, { backgroundColor, boxShadow: colors.shadows.floating }, animatedStyle]}
    >
      <Icon size={20} color={colors.background} />
      <Text variant="bodyStrong" color={colors.background} style={styles.message}>
        {toast.message}
      </Text>
    </Animated.View>
  );
}

/** Displays the toast of `showToast` above the tab bar or the keyboard. */
export function ToastHost() {
  const toast = useOverlayStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      style={[styles.host, { bottom: insets.bottom + sizes.tabBar + spacing.xxl }]}
    >
      {toast && <ToastMessage toast={toast} />}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  message: { flex: 1 },
});
