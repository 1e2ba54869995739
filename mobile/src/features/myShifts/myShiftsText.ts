import {
  countDaysBetween,
  formatDuration,
  formatElapsedTime,
  formatLocalDate,
  formatTime,
  getLocalDate,
  getLocalTime,
  HOUR_MS,
  MINUTE_MS,
  type Shift,
  type TimeFormat,
} from '@dutymark/domain';

const COUNTDOWN_WINDOW_MS = 3 * HOUR_MS;

export function formatGreeting(name: string, timezone: string, now: number): string {
  const [firstName] = name.split(' ');
  const time = getLocalTime(now, timezone);
  if (time < '12:00') {
    return `Good morning, ${firstName}`;
  }
  return `Good ${time < '18:00' ? 'afternoon' : 'evening'}, ${firstName}`;
}

/** Gives "22:00 – 06:00"; `formatEndDay` gives the end's weekday separately. */
export function formatShiftTimes({ startAt, endAt }: Shift, timeFormat: TimeFormat): string {
  // A no-break space keeps "6:00 am" on one line.
  return [startAt, endAt]
    .map((instant) => formatTime(instant, timeFormat).replace(' ', '\u00A0'))
    .join(' – ');
}

/** Gives "Ends Sat", or null if the shift ends on its `workDate`. */
export function formatEndDay({ workDate, endAt }: Shift, timezone: string): string | null {
  const endDate = getLocalDate(endAt, timezone);
  return endDate === workDate ? null : `Ends ${formatLocalDate(endDate, 'weekday')}`;
}

function formatMinutes(durationMin: number): string {
  return durationMin < 60 ? `${durationMin} min` : formatDuration(durationMin);
}

/** Gives the timer of a running shift, or else when `shift` starts relative to `now`. */
export function formatShiftTiming(shift: Shift, timezone: string, now: number): string {
  if (shift.clockInAt !== null) {
    return formatElapsedTime(now - shift.clockInAt);
  }
  if (shift.startAt - now > COUNTDOWN_WINDOW_MS) {
    const dayOffset = countDaysBetween(getLocalDate(now, timezone), shift.workDate);
    return ['Today', 'Tomorrow'][dayOffset] ?? formatLocalDate(shift.workDate);
  }
  const remainingMin = Math.ceil((shift.startAt - now) / MINUTE_MS);
  if (remainingMin === 0) {
    return 'Starts now';
  }
  return remainingMin > 0
    ? `Starts in ${formatMinutes(remainingMin)}`
    : `Started ${formatMinutes(-remainingMin)} ago`;
}
