import { radii, type Tone } from '@dutymark/theme';
import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { useTheme } from './useTheme';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({ label, fraction, tone = 'accent' }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.track }]}
    >
      <View
        style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.tones[tone].graphic }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 10, borderRadius: radii.pill } });
