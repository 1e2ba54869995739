import {
  formatCount,
  formatDuration,
  formatElapsedTime,
  formatTime,
  getDurationMin,
  type Interval,
} from '@dutymark/domain';
import { spacing } from '@dutymark/theme';
import { clamp } from 'es-toolkit';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useCurrentAgency } from '../../data/currentAgency';
import { useNow, useNowSelector } from '../../data/serverTime';
import { Badge, Column, Text, useTheme } from '../../ui';

const RING_SIZE = 256;
const STROKE_WIDTH = 12;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
/** Above this font scale the badge and the caption do not fit inside the ring. */
const MAX_INSET_FONT_SCALE = 1.2;
const RING_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

/** The label changes once a minute, so a focused screen reader is not interrupted each second. */
function ShiftTimer({ startAt }: { startAt: number }) {
  const digits = useNowSelector((now) => formatElapsedTime(now - startAt));
  const elapsedMin = useNowSelector((now) => Math.max(0, getDurationMin({ startAt, endAt: now })));
  const hours = formatCount(Math.floor(elapsedMin / 60), 'hour');
  const minutes = formatCount(elapsedMin % 60, 'minute');
  return (
    <View accessible role="timer" aria-label={`On shift for ${hours} ${minutes}`}>
      <Text variant="timer" isTabular importantForAccessibility="no">
        {digits}
      </Text>
    </View>
  );
}

/** `startAt` is the clock-in time and `endAt` the scheduled end. */
export function ShiftProgressRing({ startAt, endAt }: Interval) {
  const { colors } = useTheme();
  const { timeFormat } = useCurrentAgency();
  const now = useNow();
  const progress = clamp((now - startAt) / (endAt - startAt), 0, 1);
  const remainingMin = getDurationMin({ startAt: now, endAt });
  const endTime = formatTime(endAt, timeFormat);
  const hasInsetLabels = useWindowDimensions().fontScale <= MAX_INSET_FONT_SCALE;

  const badge = (
    <Badge tone="success" hasDot label={`Clocked in ${formatTime(startAt, timeFormat)}`} />
  );
  const caption = (
    <Text variant="caption" tone={remainingMin < 0 ? 'warning' : 'muted'} align="center">
      {remainingMin > 0
        ? `Ends ${endTime} · ${formatDuration(remainingMin)} left`
        : `Ended ${endTime}`}
      {remainingMin < 0 && ` · ${formatDuration(-remainingMin)} over`}
    </Text>
  );

  return (
    <Column align="center" gap="sm">
      <Column align="center" justify="center" gap="xs" style={styles.container}>
        <View aria-hidden style={styles.ring}>
          <Svg width={RING_SIZE} height={RING_SIZE}>
            <Circle {...RING_PROPS} stroke={colors.track} />
            <Circle
              {...RING_PROPS}
              stroke={colors.tones[remainingMin < 0 ? 'warning' : 'accent'].graphic}
              strokeLinecap="round"
              strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          </Svg>
        </View>
        {hasInsetLabels && badge}
        <ShiftTimer startAt={startAt} />
        {hasInsetLabels && caption}
      </Column>
      {!hasInsetLabels && badge}
      {!hasInsetLabels && caption}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    width: RING_SIZE,
    minHeight: RING_SIZE,
    paddingHorizontal: STROKE_WIDTH,
    paddingBottom: spacing.sm,
  },
  // An SVG circle starts at 3 o'clock.
  ring: { position: 'absolute', top: 0, left: 0, transform: [{ rotate: '-90deg' }] },
});
