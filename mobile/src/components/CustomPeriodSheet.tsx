import {
  countDays,
  exportPeriodSchema,
  formatCount,
  LIMITS,
  type DateRange,
} from '@dutymark/domain';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';

import { Button, DateTimeField, Sheet } from '../ui';
import { useSchemaForm } from './form';

const customPeriodSchema = exportPeriodSchema.refine(
  (range) => countDays(range) <= LIMITS.exportDayCount,
  { path: ['toDate'], message: `Choose up to ${formatCount(LIMITS.exportDayCount, 'day')}.` },
);

interface CustomPeriodSheetProps {
  period: DateRange;
  isOpen: boolean;
  onClose: () => void;
  onSelect: (range: DateRange) => void;
}

export function CustomPeriodSheet({
  period: { fromDate, toDate },
  onSelect,
  ...sheetProps
}: CustomPeriodSheetProps) {
  const { form, submitForm } = useSchemaForm({
    schema: customPeriodSchema,
    defaultValues: { fromDate, toDate },
    onSubmit(range) {
      sheetProps.onClose();
      onSelect(range);
      return Promise.resolve();
    },
  });
  const { field: fromField } = useController({
    control: form.control,
    name: 'fromDate',
    rules: { deps: 'toDate' },
  });
  const { field: toField, fieldState } = useController({ control: form.control, name: 'toDate' });

  useEffect(() => form.reset({ fromDate, toDate }), [form, fromDate, toDate]);

  return (
    <Sheet title="Custom dates" {...sheetProps}>
      <DateTimeField
        mode="date"
        label="First day"
        value={fromField.value}
        onChange={fromField.onChange}
      />
      <DateTimeField
        mode="date"
        label="Last day"
        value={toField.value}
        error={fieldState.error?.message}
        onChange={toField.onChange}
      />
      <Button label="Show period" onPress={submitForm} />
    </Sheet>
  );
}
