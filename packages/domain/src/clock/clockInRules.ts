import type { Shift } from '../shifts/shift';
import { isShiftPending } from '../shifts/shiftStatus';
import { calculateDistanceM } from '../sites/distance';
import type { Coordinates, Geofence } from '../sites/site';
import { MINUTE_MS } from '../time';
import type { ClockLocation } from './clockEvent';

export const MAX_ACCURACY_M = 100;

const CLOCK_IN_LEAD_TIME_MS = 15 * MINUTE_MS;

export type ClockInRefusalReason =
  'shift_cancelled' | 'outside_window' | 'location_mocked' | 'low_accuracy' | 'outside_geofence';

export interface ClockInAttempt {
  shift: Shift;
  geofence: Geofence;
  location: ClockLocation;
}

export function getClockInOpensAt({ startAt }: Pick<Shift, 'startAt'>): number {
  return startAt - CLOCK_IN_LEAD_TIME_MS;
}

/** Whether `shift` awaits its clock-in and `startAt - 15 min <= now < endAt`. */
export function isClockInWindowOpen(shift: Shift, now: number): boolean {
  return isShiftPending(shift, now) && getClockInOpensAt(shift) <= now && now < shift.endAt;
}

export function isLocationAccurate({ accuracyM }: ClockLocation): boolean {
  return accuracyM > 0 && accuracyM <= MAX_ACCURACY_M;
}

export function isInsideGeofence(geofence: Geofence, coordinates: Coordinates): boolean {
  return calculateDistanceM(geofence, coordinates) <= geofence.radiusM;
}

/** Returns the first rule that the attempt fails at `now`, or null if clock-in is allowed. */
export function evaluateClockIn(
  { shift, geofence, location }: ClockInAttempt,
  now: number,
): ClockInRefusalReason | null {
  if (shift.status === 'cancelled') {
    return 'shift_cancelled';
  }
  if (!isClockInWindowOpen(shift, now)) {
    return 'outside_window';
  }
  if (location.isMocked) {
    return 'location_mocked';
  }
  if (!isLocationAccurate(location)) {
    return 'low_accuracy';
  }
  return isInsideGeofence(geofence, location) ? null : 'outside_geofence';
}
