import { addDays, countDaysBetween, listDates, type DateRange, type LocalDate } from '../time';
import { includesDate } from './payPeriod';
import type { TimesheetLine } from './timesheetLine';

export const MAX_EARLY_CLOSE_DAY_COUNT = 31;

/** How far before a period its earlier exports are read. It spans a skipped month. */
export const EXPORT_LOOKBACK_DAY_COUNT = 62;

export type SummaryType = 'payroll' | 'site';

/**
 * The first final export of a summary for a period. Append-only. It closes the period's dates for
 * both summary types: the approved lines that count on a closed date never change.
 */
export interface SummaryExport extends DateRange {
  /** `type_fromDate_toDate`. */
  id: string;
  agencyId: string;
  type: SummaryType;
  exportedBy: string;
  exportedAt: number;
}

function isDateClosed(date: LocalDate, closedPeriods: DateRange[]): boolean {
  return closedPeriods.some((period) => includesDate(period, date));
}

export function isPeriodClosed(period: DateRange, closedPeriods: DateRange[]): boolean {
  return listDates(period).every((date) => isDateClosed(date, closedPeriods));
}

/** Follows the last closed date: an open date between two closed periods might never be exported. */
function getCarryTargetDate(closedPeriods: DateRange[]): LocalDate {
  const lastClosedDate = closedPeriods
    .map(({ toDate }) => toDate)
    .reduce((latestDate, date) => (date > latestDate ? date : latestDate));
  return addDays(lastClosedDate, 1);
}

/** Returns the dates before `period` that can have a draft which counts in it, if there are any. */
export function findCarrySourceRange(
  period: DateRange,
  closedPeriods: DateRange[],
): DateRange | null {
  const [firstClosedDate] = closedPeriods.map(({ fromDate }) => fromDate).sort();
  const hasEarlierClosedDate = firstClosedDate !== undefined && firstClosedDate < period.fromDate;
  return hasEarlierClosedDate && includesDate(period, getCarryTargetDate(closedPeriods))
    ? { fromDate: firstClosedDate, toDate: addDays(period.fromDate, -1) }
    : null;
}

/**
 * Returns the date on which summaries count `line`; for a draft, as if it were approved now.
 * `closedPeriods` must contain every export that ends on or after a draft's `workDate`.
 */
export function getSummaryDate(line: TimesheetLine, closedPeriods: DateRange[]): LocalDate {
  if (line.status === 'approved' || !isDateClosed(line.workDate, closedPeriods)) {
    return line.carriedToDate ?? line.workDate;
  }
  return getCarryTargetDate(closedPeriods);
}

export function isLineInSummary(
  line: TimesheetLine,
  period: DateRange,
  closedPeriods: DateRange[],
): boolean {
  return includesDate(period, getSummaryDate(line, closedPeriods));
}

/** Whether the last date of `period` has passed or was closed early. */
export function hasPeriodEnded(
  { toDate }: DateRange,
  closedPeriods: DateRange[],
  today: LocalDate,
): boolean {
  return toDate < today || isDateClosed(toDate, closedPeriods);
}

/** Closing is permanent, so a mistyped date must not close the distant future. */
export function canCloseEarly({ fromDate, toDate }: DateRange, today: LocalDate): boolean {
  return fromDate <= today && countDaysBetween(today, toDate) <= MAX_EARLY_CLOSE_DAY_COUNT;
}
