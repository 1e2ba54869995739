import type { AssignedShift } from '../shifts/shift';
import { SHIFT_FLAG_LABELS, type ShiftFlag } from '../shifts/shiftFlags';
import { LATE_THRESHOLD_MS } from '../shifts/shiftStatus';
import type { Geofence } from '../sites/site';
import { getDurationMin, MINUTE_MS } from '../time';
import type { DeviceReading } from './buildClockEvent';
import { isInsideGeofence, isLocationAccurate } from './clockInRules';

const MAX_CLOCK_DRIFT_MS = 5 * MINUTE_MS;
const MAX_DURATION_DIFFERENCE_MIN = 30;

const SHIFT_FLAGS = Object.keys(SHIFT_FLAG_LABELS) as ShiftFlag[];

function selectFlags(conditions: Partial<Record<ShiftFlag, boolean>>): ShiftFlag[] {
  return SHIFT_FLAGS.filter((flag) => conditions[flag]);
}

export function hasClockDrift(deviceTime: number, serverTime: number): boolean {
  return Math.abs(deviceTime - serverTime) > MAX_CLOCK_DRIFT_MS;
}

/** Returns the flags of `shift` after a clock-in at `serverTime`. */
export function getClockInFlags(
  shift: AssignedShift,
  serverTime: number,
  deviceTime: number,
): ShiftFlag[] {
  return selectFlags({
    late: serverTime >= Math.max(shift.startAt, shift.assignedAt) + LATE_THRESHOLD_MS,
    clock_drift: hasClockDrift(deviceTime, serverTime),
  });
}

/** Returns the flags that a clock-out at `serverTime` adds. A null `reading` means automatic. */
export function getClockOutFlags(
  shift: AssignedShift,
  geofence: Geofence,
  serverTime: number,
  reading: DeviceReading | null,
): ShiftFlag[] {
  const verifiedMin = getDurationMin({ startAt: shift.clockInAt ?? serverTime, endAt: serverTime });
  const hasDurationMismatch =
    Math.abs(verifiedMin - getDurationMin(shift)) > MAX_DURATION_DIFFERENCE_MIN;
  if (reading === null) {
    return selectFlags({ duration_mismatch: hasDurationMismatch, auto_clock_out: true });
  }
  const { deviceTime, location } = reading;
  return selectFlags({
    duration_mismatch: hasDurationMismatch,
    off_site_clock_out: location !== null && !isInsideGeofence(geofence, location),
    unverified_clock_out: location === null || location.isMocked || !isLocationAccurate(location),
    clock_drift: hasClockDrift(deviceTime, serverTime),
  });
}
