import {
  countDaysBetween,
  formatDateRange,
  getWeekRange,
  getWeekStart,
  type LocalDate,
} from '@dutymark/domain';

const WEEK_NAMES_BY_OFFSET: Record<number, string> = {
  [-1]: 'Last week',
  0: 'This week',
  1: 'Next week',
};

/** Names the week that contains `date`: "This week", "Next week" or "25 – 31 January". */
export function formatWeekName(date: LocalDate, today: LocalDate): string {
  const weekOffset = countDaysBetween(getWeekStart(today), getWeekStart(date)) / 7;
  return WEEK_NAMES_BY_OFFSET[weekOffset] ?? formatDateRange(getWeekRange(date));
}
