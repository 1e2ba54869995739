import { radii, spacing } from '@dutymark/theme';
import { useNavigation } from '@react-navigation/native';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useOwnShifts } from '../data/ownShifts';
import { Touchable, useTheme } from '../ui';

const BUTTON_SIZE = 68;
const PULSE_DURATION_MS = 1800;

function Pulse() {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 0.5 * (1 - progress.get()),
    transform: [{ scale: 1 + 0.35 * progress.get() }],
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1));
  }, [progress]);

  return (
    <Animated.View
      style={[
        styles.circle,
        styles.pulse,
        { backgroundColor: colors.tones.accent.graphic },
        animatedStyle,
      ]}
    />
  );
}

/** The raised centre button of the staff tab bar. */
export function ClockTabButton() {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isClockedIn = useOwnShifts().data?.some(({ status }) => status === 'clocked_in');
  const Icon = isClockedIn ? Timer : MapPinCheck;
  return (
    <View style={styles.slot}>
      {isClockedIn && <Pulse />}
      <Touchable
        aria-label={isClockedIn ? 'Open clock, shift running' : 'Open clock'}
        onPress={() => navigation.navigate('Clock')}
        style={[
          styles.circle,
          { backgroundColor: colors.accent, boxShadow: colors.shadows.accent },
        ]}
      >
        <Icon size={28} color={colors.onAccent} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { marginTop: -spacing.lg, marginHorizontal: spacing.xs },
  circle: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  pulse: { position: 'absolute', pointerEvents: 'none' },
});
