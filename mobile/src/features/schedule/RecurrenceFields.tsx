import {
  formatCount,
  formatLocalDate,
  getIsoWeekday,
  getLocalDate,
  getWeekRange,
  listDates,
  MAX_WEEK_COUNT,
  type Interval,
} from '@dutymark/domain';
import { radii, sizes } from '@dutymark/theme';
import { range, uniq, xor } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import { useCurrentAgency } from '../../data/currentAgency';
import { useServices } from '../../services/ServicesContext';
import { Field, Row, SelectField, Text, Touchable, useTheme } from '../../ui';
import type { ShiftFieldsProps } from './ShiftTimeFields';

const WEEK_COUNT_OPTIONS = [
  { value: null, label: 'Doesn’t repeat' },
  ...range(1, MAX_WEEK_COUNT + 1).map((weekCount) => ({
    value: weekCount,
    label: `For ${formatCount(weekCount, 'week')}`,
  })),
];

interface WeekdayCheckboxProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

function WeekdayCheckbox({ label, isChecked, onPress }: WeekdayCheckboxProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[
        styles.weekday,
        isChecked
          ? { backgroundColor: colors.accent, borderColor: colors.accent }
          : { backgroundColor: colors.surface, borderColor: colors.inputBorder },
      ]}
    >
      <Text variant="label" color={isChecked ? colors.onAccent : colors.text}>
        {label}
      </Text>
    </Touchable>
  );
}

function describeOccurrences(occurrences: Interval[], timezone: string): string {
  const boundaryDates = [...occurrences.slice(0, 1), ...occurrences.slice(-1)].map(({ startAt }) =>
    formatLocalDate(getLocalDate(startAt, timezone)),
  );
  return `${formatCount(occurrences.length, 'shift')}, ${uniq(boundaryDates).join(' to ')}`;
}

export function RecurrenceFields({
  values,
  errors,
  onChange,
  occurrences,
}: ShiftFieldsProps & { occurrences: Interval[] }) {
  const { haptics } = useServices();
  const { timezone } = useCurrentAgency().agency;
  const weekdays = values.weekdays ?? [getIsoWeekday(values.date)];

  function selectWeekCount(weekCount: number | null): void {
    onChange('weekCount', weekCount);
    // A hidden field must not hold an invalid value.
    if (weekCount === null) {
      onChange('weekdays', null);
    }
  }

  function toggleWeekday(weekday: number): void {
    haptics.playEffect('selection');
    onChange('weekdays', xor(weekdays, [weekday]));
  }

  return (
    <>
      <SelectField
        label="Repeat"
        options={WEEK_COUNT_OPTIONS}
        value={values.weekCount}
        onChange={selectWeekCount}
      />
      {values.weekCount !== null && (
        <Field
          label="On these days"
          hint={occurrences.length > 0 ? describeOccurrences(occurrences, timezone) : undefined}
          error={errors.weekdays?.message}
        >
          <Row role="group" aria-label="On these days" gap="xs" canWrap>
            {listDates(getWeekRange(values.date)).map((date) => (
              <WeekdayCheckbox
                key={date}
                label={formatLocalDate(date, 'weekday')}
                isChecked={weekdays.includes(getIsoWeekday(date))}
                onPress={() => toggleWeekday(getIsoWeekday(date))}
              />
            ))}
          </Row>
        </Field>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  weekday: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: sizes.largeControl,
    minHeight: sizes.touchTarget,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
