import {
  calculateDistanceM,
  formatCount,
  formatDistance,
  formatDuration,
  formatLocalDate,
  formatTime,
  getClockInOpensAt,
  getDurationMin,
  getLocalDate,
  MAX_ACCURACY_M,
  type Shift,
  type TimeFormat,
} from '@dutymark/domain';

import type { ClockInConditions, ClockInState } from './clockInState';

interface StateText {
  title: string;
  message: string;
}

const CONSTANT_TEXTS = {
  read_only: {
    title: 'Clock-in is paused',
    message: 'Ask your agency how to record this shift.',
  },
  offline: { title: 'You’re offline', message: 'Connect to clock in.' },
  permission_undetermined: {
    title: 'Show you’re on site',
    message: 'Dutymark checks your location when you clock in and out, and never in between.',
  },
  permission_denied: {
    title: 'Location isn’t allowed',
    message: 'Dutymark needs your location to confirm you’re at the site. Allow it in Settings.',
  },
  approximate_location: {
    title: 'Precise location is off',
    message: 'Turn it on to confirm you’re at the site.',
  },
  location_disabled: {
    title: 'Location is switched off',
    message: 'Switch it on to confirm you’re at the site.',
  },
  no_fix: {
    title: 'Finding your location…',
    message: 'It’s quicker outside or near a window.',
  },
  location_mocked: {
    title: 'Simulated location',
    message: 'Turn off any mock location app to clock in.',
  },
  low_accuracy: {
    title: 'Weak location signal',
    message: `It must be within ±${MAX_ACCURACY_M} m. Turn on Wi-Fi, or move outside or near a window.`,
  },
};

function formatStartMessage({ startAt }: Shift, now: number, timeFormat: TimeFormat): string {
  const remainingMin = getDurationMin({ startAt: now, endAt: startAt });
  return remainingMin > 0
    ? `Your shift starts in ${formatCount(remainingMin, 'minute')}.`
    : `Your shift started at ${formatTime(startAt, timeFormat)}.`;
}

function getWindowText(shift: Shift, now: number, timeFormat: TimeFormat): StateText {
  const opensAt = getClockInOpensAt(shift);
  const openingDate = getLocalDate(opensAt, timeFormat.timezone);
  const relativeTime =
    openingDate === getLocalDate(now, timeFormat.timezone)
      ? `in ${formatDuration(getDurationMin({ startAt: now, endAt: opensAt }))}`
      : `on ${formatLocalDate(openingDate, 'long')}`;
  return {
    title: 'Too early to clock in',
    message: `Clock-in opens ${relativeTime}, at ${formatTime(opensAt, timeFormat)}.`,
  };
}

function getDistanceText({ geofence, location }: ClockInConditions): StateText {
  const distanceM = calculateDistanceM(geofence, location ?? geofence);
  const excessM = Math.max(1, distanceM - geofence.radiusM);
  return {
    title: `${formatDistance(distanceM)} from the site`,
    message: `Move ${formatDistance(excessM)} closer to clock in.`,
  };
}

export function getClockInText(
  state: ClockInState,
  conditions: ClockInConditions,
  now: number,
  timeFormat: TimeFormat,
): StateText {
  switch (state) {
    case 'ready':
      return {
        title: 'You’re on site',
        message: formatStartMessage(conditions.shift, now, timeFormat),
      };
    case 'outside_window':
      return getWindowText(conditions.shift, now, timeFormat);
    case 'outside_geofence':
      return getDistanceText(conditions);
    default:
      return CONSTANT_TEXTS[state];
  }
}
