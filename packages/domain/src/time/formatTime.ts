import moment from 'moment-timezone';

import { SECOND_MS, type Interval } from './durations';
import {
  getLocalDate,
  getLocalTime,
  type DateRange,
  type LocalDate,
  type LocalTime,
} from './localTime';

export interface TimeFormat {
  timezone: string;
  is24Hour: boolean;
}

const DATE_PATTERNS = {
  short: 'ddd D MMM',
  long: 'dddd D MMMM',
  withYear: 'D MMMM YYYY',
  month: 'MMMM YYYY',
  weekday: 'ddd',
  dayOfMonth: 'D',
} as const;

type DateStyle = keyof typeof DATE_PATTERNS;

const integerFormat = new Intl.NumberFormat('en-GB');

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** The default style gives "Tue 12 Jan". */
export function formatLocalDate(date: LocalDate, style: DateStyle = 'short'): string {
  return moment.utc(date).format(DATE_PATTERNS[style]);
}

/** Gives "4 – 10 January" or "28 Dec – 3 Jan". */
export function formatDateRange({ fromDate, toDate }: DateRange): string {
  const start = moment.utc(fromDate);
  const end = moment.utc(toDate);
  if (fromDate === toDate) {
    return end.format('D MMMM');
  }
  return start.isSame(end, 'month')
    ? `${start.format('D')} – ${end.format('D MMMM')}`
    : `${start.format('D MMM')} – ${end.format('D MMM')}`;
}

export function formatLocalTime(time: LocalTime, is24Hour: boolean): string {
  return is24Hour ? time : moment.utc(time, 'HH:mm').format('h:mm a');
}

export function formatTime(instant: number, { timezone, is24Hour }: TimeFormat): string {
  return is24Hour ? getLocalTime(instant, timezone) : moment.tz(instant, timezone).format('h:mm a');
}

export function formatTimeWithSeconds(instant: number, { timezone, is24Hour }: TimeFormat): string {
  return moment.tz(instant, timezone).format(is24Hour ? 'HH:mm:ss' : 'h:mm:ss a');
}

/** Gives "09:00 – 17:30", or "22:00 – 06:00 Fri" when the interval ends on a later date. */
export function formatTimeRange({ startAt, endAt }: Interval, timeFormat: TimeFormat): string {
  const times = `${formatTime(startAt, timeFormat)} – ${formatTime(endAt, timeFormat)}`;
  const endDate = getLocalDate(endAt, timeFormat.timezone);
  const isSameDate = endDate === getLocalDate(startAt, timeFormat.timezone);
  return isSameDate ? times : `${times} ${formatLocalDate(endDate, 'weekday')}`;
}

/** Gives "New York" for `America/New_York`. */
export function formatTimezoneCity(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Gives "UTC+05:30". */
export function formatUtcOffset(instant: number, timezone: string): string {
  return moment.tz(instant, timezone).format('[UTC]Z');
}

/** Gives "8h", "8h 07m", "45m", "0h" or "−1h 30m". */
export function formatDuration(durationMin: number): string {
  const sign = durationMin < 0 ? '−' : '';
  const hours = Math.floor(Math.abs(durationMin) / 60);
  const minutes = Math.abs(durationMin) % 60;
  const hoursText = `${sign}${integerFormat.format(hours)}h`;
  if (minutes === 0) {
    return hoursText;
  }
  return hours === 0 ? `${sign}${minutes}m` : `${hoursText} ${padTwoDigits(minutes)}m`;
}

/** Gives "16:04" or "2:14:31". A negative `elapsedMs` gives "00:00". */
export function formatElapsedTime(elapsedMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(elapsedMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = padTwoDigits(Math.floor(totalSeconds / 60) % 60);
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours === 0 ? `${minutes}:${seconds}` : `${hours}:${minutes}:${seconds}`;
}

/** Gives "1 shift" or "1,200 shifts". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${integerFormat.format(count)} ${count === 1 ? singular : plural}`;
}
