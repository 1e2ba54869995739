import {
  formatDuration,
  formatLocalDate,
  listDates,
  sumLines,
  type DateRange,
  type LocalDate,
  type TimesheetLine,
} from '@dutymark/domain';
import { radii } from '@dutymark/theme';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Text, useTheme } from '../../ui';

const MAX_BAR_HEIGHT = 92;
const MIN_BAR_HEIGHT = 6;
/** The full bar height stands for at least this many minutes, so a short day has a short bar. */
const MIN_SCALE_MIN = 8 * 60;

interface DayTotal {
  date: LocalDate;
  payableMin: number;
  isApproved: boolean;
}

function DayBar({ day, scaleMin }: { day: DayTotal; scaleMin: number }) {
  const { colors } = useTheme();
  const { graphic, tint } = colors.tones.accent;
  const { date, payableMin, isApproved } = day;
  const height = Math.max(MIN_BAR_HEIGHT, (payableMin / scaleMin) * MAX_BAR_HEIGHT);
  const fillStyle =
    payableMin > 0
      ? { backgroundColor: isApproved ? graphic : tint, borderColor: graphic }
      : { backgroundColor: colors.track, borderColor: colors.track };
  return (
    <Column
      accessible
      role="img"
      aria-label={`${formatLocalDate(date, 'long')}: ${formatDuration(payableMin)}${isApproved ? '' : ', not approved yet'}`}
      isFlexible
      gap="xs"
    >
      <View style={styles.plot}>
        <View style={[styles.bar, fillStyle, { height }]} />
      </View>
      <Text variant="caption" tone="muted" align="center">
        {formatLocalDate(date, 'weekday').charAt(0)}
      </Text>
    </Column>
  );
}

/** Payable time by day. An approved day is filled; a day with a draft line is outlined. */
export function WeekChart({ week, lines }: { week: DateRange; lines: TimesheetLine[] }) {
  const days = listDates(week).map((date): DayTotal => {
    const dayLines = lines.filter(({ workDate }) => workDate === date);
    return {
      date,
      payableMin: sumLines(dayLines).payableMin,
      isApproved: dayLines.every(({ status }) => status === 'approved'),
    };
  });
  const scaleMin = Math.max(MIN_SCALE_MIN, ...days.map(({ payableMin }) => payableMin));
  return (
    <Row gap="sm">
      {days.map((day) => (
        <DayBar key={day.date} day={day} scaleMin={scaleMin} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  plot: { height: MAX_BAR_HEIGHT, justifyContent: 'flex-end' },
  bar: { borderWidth: 1, borderRadius: radii.small },
});
