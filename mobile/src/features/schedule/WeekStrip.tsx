import {
  formatLocalDate,
  getWeekRange,
  listDates,
  type LocalDate,
  type Shift,
} from '@dutymark/domain';
import { radii, spacing } from '@dutymark/theme';
import { countBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../data/currentAgency';
import { useNow } from '../../data/serverTime';
import { useServices } from '../../services/ServicesContext';
import { Row, Text, Touchable, useTheme } from '../../ui';
import { needsAssignee } from './scheduleSections';

interface DayButtonProps {
  date: LocalDate;
  isSelected: boolean;
  vacancyCount: number;
  onPress: () => void;
}

function DayButton({ date, isSelected, vacancyCount, onPress }: DayButtonProps) {
  const { colors } = useTheme();
  const isToday = date === useToday();
  const selectedColor = isSelected ? colors.onAccent : undefined;
  const dotColor = selectedColor ?? colors.tones.warning.graphic;
  const vacancyText = vacancyCount > 0 ? `, ${vacancyCount} to fill` : '';
  return (
    <Touchable
      role="radio"
      aria-label={formatLocalDate(date, 'long') + vacancyText}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.day, isSelected && { backgroundColor: colors.accent }]}
    >
      <Text variant="caption" tone="muted" color={selectedColor} maxFontSizeMultiplier={1.3}>
        {formatLocalDate(date, 'weekday')}
      </Text>
      <Text
        variant="subheading"
        tone={isToday ? 'accent' : undefined}
        color={selectedColor}
        maxFontSizeMultiplier={1.6}
      >
        {formatLocalDate(date, 'dayOfMonth')}
      </Text>
      <View style={[styles.dot, vacancyCount > 0 && { backgroundColor: dotColor }]} />
    </Touchable>
  );
}

interface WeekStripProps {
  selectedDate: LocalDate;
  weekShifts: Shift[];
  onSelect: (date: LocalDate) => void;
}

export function WeekStrip({ selectedDate, weekShifts, onSelect }: WeekStripProps) {
  const { haptics } = useServices();
  const now = useNow();
  const vacancyCounts = countBy(
    weekShifts.filter((shift) => needsAssignee(shift, now)),
    ({ workDate }) => workDate,
  );

  function selectDate(date: LocalDate): void {
    haptics.playEffect('selection');
    onSelect(date);
  }

  return (
    <Row role="radiogroup" aria-label="Day" style={styles.strip}>
      {listDates(getWeekRange(selectedDate)).map((date) => (
        <DayButton
          key={date}
          date={date}
          isSelected={date === selectedDate}
          vacancyCount={vacancyCounts[date] ?? 0}
          onPress={() => selectDate(date)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.md, marginBottom: -spacing.sm },
  day: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: radii.control },
  dot: { width: 7, height: 7, marginTop: 2, borderRadius: radii.pill },
});
