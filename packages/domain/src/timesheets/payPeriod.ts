import moment from 'moment-timezone';

import {
  addDays,
  countDaysBetween,
  formatDateRange,
  formatLocalDate,
  getMonthRange,
  type DateRange,
  type LocalDate,
} from '../time';

/** One period of a pay cycle, which repeats monthly or else at the period's length in days. */
export interface PayPeriod extends DateRange {
  isMonthly: boolean;
}

const SHORTEST_MONTH_DAY_COUNT = 28;

function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return moment.utc(date).add(monthCount, 'months').format(moment.HTML5_FMT.DATE);
}

export function countDays({ fromDate, toDate }: DateRange): number {
  return countDaysBetween(fromDate, toDate) + 1;
}

export function includesDate({ fromDate, toDate }: DateRange, date: LocalDate): boolean {
  return fromDate <= date && date <= toDate;
}

function isCalendarMonth({ fromDate, toDate }: DateRange): boolean {
  const month = getMonthRange(fromDate);
  return fromDate === month.fromDate && toDate === month.toDate;
}

/** Matches a range such as 26 January to 25 February. A range of 28 days is four-weekly instead. */
function isOffsetMonth(range: DateRange): boolean {
  return (
    countDays(range) > SHORTEST_MONTH_DAY_COUNT &&
    moment.utc(range.fromDate).date() <= SHORTEST_MONTH_DAY_COUNT &&
    addMonths(range.fromDate, 1) === addDays(range.toDate, 1)
  );
}

export function buildPayPeriod(range: DateRange): PayPeriod {
  return { ...range, isMonthly: isCalendarMonth(range) || isOffsetMonth(range) };
}

/** Returns the period that is `offset` periods after `period` in the same cycle. */
export function offsetPayPeriod(period: PayPeriod, offset: number): PayPeriod {
  const getStartDate = (index: number) =>
    period.isMonthly
      ? addMonths(period.fromDate, index)
      : addDays(period.fromDate, index * countDays(period));
  return {
    ...period,
    fromDate: getStartDate(offset),
    toDate: addDays(getStartDate(offset + 1), -1),
  };
}

/** Returns the period that contains `date` in the cycle of `period`. */
export function findPayPeriod(period: PayPeriod, date: LocalDate): PayPeriod {
  const offset = period.isMonthly
    ? moment.utc(date).startOf('month').diff(moment.utc(period.fromDate).startOf('month'), 'months')
    : Math.floor(countDaysBetween(period.fromDate, date) / countDays(period));
  const candidate = offsetPayPeriod(period, offset);
  return candidate.fromDate <= date ? candidate : offsetPayPeriod(candidate, -1);
}

/** Gives "January 2027" or "4 – 10 January", with the year if it differs from that of `today`. */
export function formatPeriod(range: DateRange, today: LocalDate): string {
  if (isCalendarMonth(range)) {
    return formatLocalDate(range.fromDate, 'month');
  }
  const endYear = moment.utc(range.toDate).year();
  const yearSuffix = endYear === moment.utc(today).year() ? '' : ` ${endYear}`;
  return formatDateRange(range) + yearSuffix;
}
