import {
  addDays,
  formatLocalDate,
  getIsoWeekday,
  getMonthRange,
  listDates,
} from '@dutymark/domain';
import type { DateTimePickerProps } from '@dutymark/mobile/src/services/nativeViews';
import { Column, Pager, Text, Touchable, useTheme } from '@dutymark/mobile/src/ui';
import { radii, sizes } from '@dutymark/theme';
import { range } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

function listPaddedNumbers(end: number, step: number): string[] {
  return range(0, end, step).map((value) => String(value).padStart(2, '0'));
}

function Grid({ columnCount, children }: { columnCount: number; children: ReactNode }) {
  return (
    <div style={{ display: 'grid', gridTemplateColumns: `repeat(${columnCount}, 1fr)` }}>
      {children}
    </div>
  );
}

interface CellProps {
  label: string;
  text: string;
  isSelected: boolean;
  onPress: () => void;
}

function Cell({ label, text, isSelected, onPress }: CellProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={{
        height: sizes.touchTarget,
        justifyContent: 'center',
        borderRadius: radii.control,
        backgroundColor: isSelected ? colors.accent : undefined,
      }}
    >
      <Text variant="bodyStrong" align="center" color={isSelected ? colors.onAccent : colors.text}>
        {text}
      </Text>
    </Touchable>
  );
}

function CalendarPicker({ value, onChange }: DateTimePickerProps) {
  const [month, setMonth] = useState(getMonthRange(value));
  return (
    <Column gap="sm">
      <Pager
        title={formatLocalDate(month.fromDate, 'month')}
        unitName="month"
        onPrevious={() => setMonth(getMonthRange(addDays(month.fromDate, -1)))}
        onNext={() => setMonth(getMonthRange(addDays(month.toDate, 1)))}
      />
      <Grid columnCount={7}>
        {WEEKDAY_LABELS.map((label) => (
          <Text key={label} variant="caption" tone="muted" align="center">
            {label}
          </Text>
        ))}
        {range(1, getIsoWeekday(month.fromDate)).map((weekday) => (
          <span key={weekday} />
        ))}
        {listDates(month).map((date) => (
          <Cell
            key={date}
            label={date}
            text={formatLocalDate(date, 'dayOfMonth')}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
      </Grid>
    </Column>
  );
}

function TimePicker({ value, onChange }: DateTimePickerProps) {
  const [selectedHour, selectedMinute] = value.split(':');
  return (
    <Column gap="sm">
      <Text variant="overline" tone="muted">
        Hour
      </Text>
      <Grid columnCount={6}>
        {listPaddedNumbers(24, 1).map((hour) => (
          <Cell
            key={hour}
            label={`Hour ${hour}`}
            text={hour}
            isSelected={hour === selectedHour}
            onPress={() => onChange(`${hour}:${selectedMinute}`)}
          />
        ))}
      </Grid>
      <Text variant="overline" tone="muted">
        Minute
      </Text>
      <Grid columnCount={6}>
        {listPaddedNumbers(60, 5).map((minute) => (
          <Cell
            key={minute}
            label={`Minute ${minute}`}
            text={minute}
            isSelected={minute === selectedMinute}
            onPress={() => onChange(`${selectedHour}:${minute}`)}
          />
        ))}
      </Grid>
    </Column>
  );
}

export function PreviewDateTimePicker(props: DateTimePickerProps) {
  return props.mode === 'date' ? <CalendarPicker {...props} /> : <TimePicker {...props} />;
}
