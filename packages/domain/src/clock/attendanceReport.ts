import type { ClockLocation } from './clockEvent';

export const ATTENDANCE_REPORT_CAUSES = [
  'offline',
  'permission_denied',
  'approximate_location',
  'location_disabled',
  'no_fix',
  'location_mocked',
  'low_accuracy',
  'outside_geofence',
] as const;
export type AttendanceReportCause = (typeof ATTENDANCE_REPORT_CAUSES)[number];

/** Display text of each cause, for screens and alerts. */
export const ATTENDANCE_REPORT_CAUSE_LABELS: Record<AttendanceReportCause, string> = {
  offline: 'The phone had no connection',
  permission_denied: 'Location access wasn’t allowed',
  approximate_location: 'Precise location was off',
  location_disabled: 'Location was switched off',
  no_fix: 'The phone couldn’t find its location',
  location_mocked: 'The phone reported a simulated location',
  low_accuracy: 'The location wasn’t accurate enough',
  outside_geofence: 'The phone was too far from the site',
};

/** A worker's unverified statement. It is not a clock event and adds no verified minute. */
export interface AttendanceReport {
  id: string;
  agencyId: string;
  shiftId: string;
  staffUserId: string;
  /** `in` and `out`: the worker could not clock in or out. `absence`: the worker cannot attend. */
  type: 'in' | 'out' | 'absence';
  /** Null for type `absence`. */
  cause: AttendanceReportCause | null;
  /** The worker's text; null unless the type is `absence`. */
  reason: string | null;
  deviceTime: number | null;
  /** The last fix, if the phone had one. */
  location: ClockLocation | null;
  distanceM: number | null;
  createdAt: number;
  rejection: { reason: string; authorName: string; rejectedAt: number } | null;
  /** Set when the worker withdraws an `absence` report. */
  withdrawnAt?: number;
}
