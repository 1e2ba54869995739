import {
  addDays,
  buildPayPeriod,
  formatDateRange,
  formatPeriod,
  getMonthRange,
  getWeekRange,
  offsetPayPeriod,
  type DateRange,
  type LocalDate,
  type PayPeriod,
} from '@dutymark/domain';
import { findKey } from 'es-toolkit';
import { useState } from 'react';

import { useToday } from '../data/currentAgency';
import { OptionSheet, Pager } from '../ui';
import { CustomPeriodSheet } from './CustomPeriodSheet';

const CUSTOM_LABEL = 'Custom dates';

function getPresetsByLabel(today: LocalDate): Record<string, DateRange> {
  const thisWeek = getWeekRange(today);
  const lastWeek = getWeekRange(addDays(today, -7));
  const thisMonth = getMonthRange(today);
  return {
    'This week': thisWeek,
    'Last week': lastWeek,
    'This week and last': { fromDate: lastWeek.fromDate, toDate: thisWeek.toDate },
    'Last two weeks': { fromDate: addDays(lastWeek.fromDate, -7), toDate: lastWeek.toDate },
    'This month': thisMonth,
    'Last month': getMonthRange(addDays(thisMonth.fromDate, -1)),
  };
}

interface PeriodPickerProps {
  period: PayPeriod;
  onChange: (period: PayPeriod) => void;
}

/** A pager for the top of a `Card`. Its title opens the week, two-week, month and custom choices. */
export function PeriodPicker({ period, onChange }: PeriodPickerProps) {
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<'presets' | 'custom' | null>(null);
  const presetsByLabel = getPresetsByLabel(today);
  const selectedLabel = findKey(
    presetsByLabel,
    ({ fromDate, toDate }) => fromDate === period.fromDate && toDate === period.toDate,
  );
  const closeSheet = () => setOpenSheet(null);

  function selectOption(label: string): void {
    const range = presetsByLabel[label];
    if (range === undefined) {
      setOpenSheet('custom');
    } else {
      onChange(buildPayPeriod(range));
    }
  }

  return (
    <>
      <Pager
        title={formatPeriod(period, today)}
        unitName="period"
        onPrevious={() => onChange(offsetPayPeriod(period, -1))}
        onNext={() => onChange(offsetPayPeriod(period, 1))}
        onTitlePress={() => setOpenSheet('presets')}
      />
      <OptionSheet
        title="Period"
        isOpen={openSheet === 'presets'}
        onClose={closeSheet}
        options={[
          ...Object.entries(presetsByLabel).map(([label, range]) => ({
            value: label,
            label,
            description: formatDateRange(range),
          })),
          { value: CUSTOM_LABEL, label: CUSTOM_LABEL, description: 'Any first and last day' },
        ]}
        value={selectedLabel ?? CUSTOM_LABEL}
        onSelect={selectOption}
      />
      <CustomPeriodSheet
        period={period}
        isOpen={openSheet === 'custom'}
        onClose={closeSheet}
        onSelect={(range) => onChange(buildPayPeriod(range))}
      />
    </>
  );
}
