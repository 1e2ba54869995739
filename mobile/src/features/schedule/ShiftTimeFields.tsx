import {
  countDaysBetween,
  formatDuration,
  formatLocalDate,
  getDurationMin,
  getLocalDate,
} from '@dutymark/domain';
import Moon from 'lucide-react-native/icons/moon';
import Timer from 'lucide-react-native/icons/timer';
import type { FieldErrors } from 'react-hook-form';

import { useCurrentAgency } from '../../data/currentAgency';
import { Badge, Column, DateTimeField, Row } from '../../ui';
import { getFormInterval, type ShiftFormInput } from './shiftFormValues';

export interface ShiftFieldsProps {
  values: ShiftFormInput;
  errors: FieldErrors<ShiftFormInput>;
  onChange: <Name extends keyof ShiftFormInput>(name: Name, value: ShiftFormInput[Name]) => void;
}

export function ShiftTimeFields({ values, errors, onChange }: ShiftFieldsProps) {
  const { timezone } = useCurrentAgency().agency;
  const interval = getFormInterval(values, timezone);
  const endDate = getLocalDate(interval.endAt, timezone);
  const endDayOffset = countDaysBetween(values.date, endDate);
  const endDayText = endDayOffset === 1 ? 'next day' : `${endDayOffset} days later`;

  return (
    <>
      <DateTimeField
        label="Date"
        mode="date"
        value={values.date}
        error={errors.date?.message}
        onChange={(date) => onChange('date', date)}
      />
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <DateTimeField
            label="Start"
            mode="time"
            value={values.startTime}
            onChange={(time) => onChange('startTime', time)}
          />
        </Column>
        <Column isFlexible>
          <DateTimeField
            label="End"
            mode="time"
            value={values.endTime}
            error={errors.endTime?.message}
            onChange={(time) => onChange('endTime', time)}
          />
        </Column>
      </Row>
      <Row gap="xs" canWrap>
        <Badge label={formatDuration(getDurationMin(interval))} tone="neutral" icon={Timer} />
        {endDayOffset > 0 && (
          <Badge
            label={`Ends ${endDayText}, ${formatLocalDate(endDate)}`}
            tone="info"
            icon={Moon}
          />
        )}
      </Row>
    </>
  );
}
