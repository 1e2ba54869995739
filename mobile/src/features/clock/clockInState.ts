import {
  evaluateClockIn,
  isClockInWindowOpen,
  type AttendanceReportCause,
  type ClockInAttempt,
  type ClockLocation,
} from '@dutymark/domain';

import type { LocationAccess } from '../../services/locationService';

/** `ready`, or the first reason why Clock in is disabled. */
export type ClockInState =
  'ready' | 'read_only' | 'outside_window' | 'permission_undetermined' | AttendanceReportCause;

export interface ClockInConditions extends Omit<ClockInAttempt, 'location'> {
  /** Null without a recent fix. */
  location: ClockLocation | null;
  /** Undefined until the first check completes. */
  access: LocationAccess | undefined;
  isOnline: boolean;
  isReadOnly: boolean;
}

const STATES_BY_ACCESS = {
  undetermined: 'permission_undetermined',
  denied: 'permission_denied',
  approximate: 'approximate_location',
  disabled: 'location_disabled',
} as const;

export function getClockInState(conditions: ClockInConditions, now: number): ClockInState {
  const { shift, geofence, location, access, isOnline, isReadOnly } = conditions;
  if (isReadOnly) {
    return 'read_only';
  }
  if (!isClockInWindowOpen(shift, now)) {
    return 'outside_window';
  }
  if (!isOnline) {
    return 'offline';
  }
  if (access !== undefined && access !== 'granted') {
    return STATES_BY_ACCESS[access];
  }
  if (location === null) {
    return 'no_fix';
  }
  const refusalReason = evaluateClockIn({ shift, geofence, location }, now);
  return refusalReason === 'shift_cancelled' ? 'outside_window' : (refusalReason ?? 'ready');
}

/** Returns null in a state that offers no attendance report. */
export function getReportCause(state: ClockInState): AttendanceReportCause | null {
  switch (state) {
    case 'ready':
    case 'read_only':
    case 'outside_window':
      return null;
    case 'permission_undetermined':
      return 'permission_denied';
    default:
      return state;
  }
}
