import {
  addDays,
  formatCount,
  formatDateRange,
  isPeriodClosed,
  type DateRange,
  type SummaryType,
} from '@dutymark/domain';
import { compact, sortBy } from 'es-toolkit';

import type { Timesheet } from './buildTimesheet';

/** Returns the dates between the previous export and `period`, if there are any. */
function findGap(period: DateRange, exportedPeriods: DateRange[]): DateRange | undefined {
  const earlierPeriods = exportedPeriods.filter(({ fromDate }) => fromDate < period.fromDate);
  const previousPeriod = sortBy(earlierPeriods, ['toDate']).at(-1);
  const toDate = addDays(period.fromDate, -1);
  return previousPeriod && previousPeriod.toDate < toDate
    ? { fromDate: addDays(previousPeriod.toDate, 1), toDate }
    : undefined;
}

/** Returns a sentence for each way in which the summary repeats or omits hours. */
export function listExportWarnings(
  type: SummaryType,
  period: DateRange,
  { summaryExports, periodLineCount, periodCarriedOutCount }: Timesheet,
): string[] {
  const exportedPeriods = summaryExports.filter((summaryExport) => summaryExport.type === type);
  const isRepeat = exportedPeriods.some(
    ({ fromDate, toDate }) => fromDate === period.fromDate && toDate === period.toDate,
  );
  const otherPeriods = isRepeat ? [] : exportedPeriods;
  const overlaps = otherPeriods.filter(
    ({ fromDate, toDate }) => fromDate <= period.toDate && period.fromDate <= toDate,
  );
  const gap = findGap(period, otherPeriods);
  return compact([
    periodLineCount === 0 &&
      !isPeriodClosed(period, summaryExports) &&
      'This period has no hours. Exporting closes it for good, so any that you add go into a later period.',
    overlaps.length > 0 &&
      `This file repeats hours that you already exported for ${overlaps.map(formatDateRange).join(', ')}. Don’t ${type === 'payroll' ? 'pay' : 'invoice'} them twice.`,
    gap && `No ${type} summary covers ${formatDateRange(gap)} yet. Export that too.`,
    periodCarriedOutCount > 0 &&
      `This file leaves out ${formatCount(periodCarriedOutCount, 'line')} added after the cut-off. Those hours go into a later period.`,
  ]);
}
