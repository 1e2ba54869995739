import { invariant } from 'es-toolkit';
import moment from 'moment-timezone';

import { DAY_MS, MINUTE_MS, type Interval } from './durations';

/** `YYYY-MM-DD`, with no time zone. */
export type LocalDate = string;
/** `HH:mm`, with no time zone. */
export type LocalTime = string;
/** `YYYY-MM-DDTHH:mm`, with no time zone. */
export type LocalDateTime = string;

/** A range of local dates; both ends are inclusive. */
export interface DateRange {
  fromDate: LocalDate;
  toDate: LocalDate;
}

const DATE_FORMAT = 'YYYY-MM-DD';
const DATE_TIME_FORMAT = 'YYYY-MM-DDTHH:mm';

function getZone(timezone: string): moment.MomentZone {
  const zone = moment.tz.zone(timezone);
  invariant(zone, `Unknown timezone "${timezone}".`);
  return zone;
}

// A wall time is a local date and time in epoch milliseconds, as if its zone were UTC. Exports and
// week copies convert every row, and building a moment for each is several times slower.
function parseWallTime(localDateTime: LocalDateTime): number {
  return Date.parse(`${localDateTime}:00Z`);
}

function formatWallTime(wallTime: number): LocalDateTime {
  return new Date(wallTime).toISOString().slice(0, DATE_TIME_FORMAT.length);
}

export function isValidTimezone(timezone: string): boolean {
  return moment.tz.names().includes(timezone);
}

/** Returns the IANA zones that belong to a country, which excludes aliases such as `GB`. */
export function listTimezones(): string[] {
  const timezones = moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country));
  return [...new Set(timezones)].sort();
}

export function isValidLocalDate(value: string): boolean {
  return moment.utc(value, DATE_FORMAT, true).isValid();
}

export function isValidLocalDateTime(value: string): boolean {
  const parsedValue = moment.utc(value, DATE_TIME_FORMAT, true);
  // Strict parsing accepts hour 24; the round trip rejects it.
  return parsedValue.isValid() && parsedValue.format(DATE_TIME_FORMAT) === value;
}

export function getLocalDate(instant: number, timezone: string): LocalDate {
  return getLocalDateTime(instant, timezone).slice(0, DATE_FORMAT.length);
}

export function getLocalTime(instant: number, timezone: string): LocalTime {
  return getLocalDateTime(instant, timezone).slice(DATE_FORMAT.length + 1);
}

export function getLocalDateTime(instant: number, timezone: string): LocalDateTime {
  return formatWallTime(instant - getZone(timezone).utcOffset(instant) * MINUTE_MS);
}

/** A nonexistent local time moves forward by the gap; an ambiguous one is its first occurrence. */
export function getInstant(localDateTime: LocalDateTime, timezone: string): number {
  const wallTime = parseWallTime(localDateTime);
  return wallTime + getZone(timezone).parse(wallTime) * MINUTE_MS;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Adds to the zone-free value, which keeps the wall time across DST transitions. */
export function addDaysToDateTime(localDateTime: LocalDateTime, dayCount: number): LocalDateTime {
  return formatWallTime(parseWallTime(localDateTime) + dayCount * DAY_MS);
}

/** Returns `toDate - fromDate` in days. */
export function countDaysBetween(fromDate: LocalDate, toDate: LocalDate): number {
  return moment.utc(toDate).diff(moment.utc(fromDate), 'days');
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: LocalDate): number {
  return moment.utc(date).isoWeekday();
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, 1 - getIsoWeekday(date));
}

export function getWeekRange(date: LocalDate): DateRange {
  const fromDate = getWeekStart(date);
  return { fromDate, toDate: addDays(fromDate, 6) };
}

export function getMonthRange(date: LocalDate): DateRange {
  return {
    fromDate: moment.utc(date).startOf('month').format(DATE_FORMAT),
    toDate: moment.utc(date).endOf('month').format(DATE_FORMAT),
  };
}

export function listDates({ fromDate, toDate }: DateRange): LocalDate[] {
  const dayCount = countDaysBetween(fromDate, toDate) + 1;
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(fromDate, dayIndex));
}

export function getDayBounds(date: LocalDate, timezone: string): Interval {
  return {
    startAt: getInstant(`${date}T00:00`, timezone),
    endAt: getInstant(`${addDays(date, 1)}T00:00`, timezone),
  };
}
