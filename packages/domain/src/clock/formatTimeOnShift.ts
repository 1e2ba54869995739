import type { Shift } from '../shifts/shift';
import { formatLocalDate, formatTime, getLocalDate, type TimeFormat } from '../time';

/** Gives "09:20" on the shift's `workDate`, and "Wed 13 Jan, 09:20" on any other date. */
export function formatTimeOnShift(
  instant: number,
  { workDate }: Pick<Shift, 'workDate'>,
  timeFormat: TimeFormat,
  formatTimeOfDay = formatTime,
): string {
  const date = getLocalDate(instant, timeFormat.timezone);
  const time = formatTimeOfDay(instant, timeFormat);
  return date === workDate ? time : `${formatLocalDate(date)}, ${time}`;
}
