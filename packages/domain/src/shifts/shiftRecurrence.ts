import { range } from 'es-toolkit';

import {
  addDaysToDateTime,
  getInstant,
  getIsoWeekday,
  getLocalDateTime,
  type Interval,
  type LocalDateTime,
} from '../time';

export const MAX_WEEK_COUNT = 12;

export interface LocalInterval {
  localStart: LocalDateTime;
  localEnd: LocalDateTime;
}

interface Recurrence extends LocalInterval {
  /** Number of 7-day periods from `localStart`; 1 by default. */
  weekCount?: number | null;
  /** ISO weekdays; by default the weekday of `localStart`. */
  weekdays?: number[] | null;
}

export function getLocalInterval({ startAt, endAt }: Interval, timezone: string): LocalInterval {
  return {
    localStart: getLocalDateTime(startAt, timezone),
    localEnd: getLocalDateTime(endAt, timezone),
  };
}

/** Returns the interval with the same wall times `dayOffset` days later. */
export function getOccurrence(
  { localStart, localEnd }: LocalInterval,
  dayOffset: number,
  timezone: string,
): Interval {
  return {
    startAt: getInstant(addDaysToDateTime(localStart, dayOffset), timezone),
    endAt: getInstant(addDaysToDateTime(localEnd, dayOffset), timezone),
  };
}

/** Returns the intervals of `recurrence` in time order. */
export function listOccurrences(recurrence: Recurrence, timezone: string): Interval[] {
  const getWeekday = (dayOffset: number) =>
    getIsoWeekday(addDaysToDateTime(recurrence.localStart, dayOffset));
  const weekdays = recurrence.weekdays ?? [getWeekday(0)];
  return range(7 * (recurrence.weekCount ?? 1))
    .filter((dayOffset) => weekdays.includes(getWeekday(dayOffset)))
    .map((dayOffset) => getOccurrence(recurrence, dayOffset, timezone));
}
