import { Column, DateTimeField, Field, Row } from '../../ui';
import type { WorkedTimes } from './timeRequestValues';

interface WorkedTimesFieldsProps {
  value: WorkedTimes;
  error: string | undefined;
  onChange: (value: WorkedTimes) => void;
}

export function WorkedTimesFields({ value, error, onChange }: WorkedTimesFieldsProps) {
  const hasDates = value.endDate !== null;
  const isOvernight = !hasDates && value.endTime < value.startTime;

  function renderField(name: keyof WorkedTimes, mode: 'date' | 'time', label: string) {
    return (
      <Column isFlexible>
        <DateTimeField
          mode={mode}
          label={label}
          value={value[name] ?? ''}
          onChange={(fieldValue) => onChange({ ...value, [name]: fieldValue })}
        />
      </Column>
    );
  }

  return (
    <Field
      label="Times worked"
      isLabelHidden
      hint={isOvernight ? 'You finished the next day.' : undefined}
      error={error}
    >
      <Column gap="md">
        {hasDates && (
          <Row gap="md">
            {renderField('startDate', 'date', 'Start day')}
            {renderField('endDate', 'date', 'Finish day')}
          </Row>
        )}
        <Row gap="md">
          {renderField('startTime', 'time', 'Started')}
          {renderField('endTime', 'time', 'Finished')}
        </Row>
      </Column>
    </Field>
  );
}
