/** Maps each `details.reason` of a refused call to its `HttpsError` code. */
export const REFUSAL_CODES = {
  invalid_input: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  permission_denied: 'permission-denied',
  not_found: 'not-found',
  agency_read_only: 'failed-precondition',
  rate_limited: 'resource-exhausted',
  write_conflict: 'aborted',

  email_in_use: 'already-exists',
  invite_invalid: 'failed-precondition',
  link_invalid: 'failed-precondition',
  sign_in_required: 'unauthenticated',
  recent_sign_in_required: 'failed-precondition',
  ownership_transfer_required: 'failed-precondition',

  seat_limit_reached: 'resource-exhausted',
  already_member: 'already-exists',
  member_clocked_in: 'failed-precondition',
  member_is_owner: 'failed-precondition',
  member_not_active: 'failed-precondition',
  member_not_admin: 'failed-precondition',
  member_not_invited: 'failed-precondition',
  member_never_accepted: 'failed-precondition',
  billing_refused: 'failed-precondition',

  site_in_use: 'failed-precondition',
  site_archived: 'failed-precondition',
  shift_overlap: 'failed-precondition',
  shift_locked: 'failed-precondition',
  shift_unavailable: 'failed-precondition',
  shift_cancelled: 'failed-precondition',

  outside_window: 'failed-precondition',
  location_mocked: 'failed-precondition',
  low_accuracy: 'failed-precondition',
  outside_geofence: 'failed-precondition',
  already_clocked_in: 'failed-precondition',
  not_clocked_in: 'failed-precondition',
  no_recipients: 'failed-precondition',

  line_locked: 'failed-precondition',
  line_open: 'failed-precondition',
  line_not_approved: 'failed-precondition',
  negative_total: 'failed-precondition',
  request_pending: 'already-exists',
  request_resolved: 'failed-precondition',
  period_has_drafts: 'failed-precondition',
  export_too_large: 'out-of-range',
} as const;

export type RefusalReason = keyof typeof REFUSAL_CODES;

export interface RefusalDetails {
  reason: RefusalReason;
  /** `invalid_input`: dotted path of the request field. */
  field?: string;
  /** `invalid_input`: text for display beside that field. */
  fieldMessage?: string;
  /** `shift_overlap`: local date of the first conflict. */
  date?: string;
  /** The numeric limit that the request exceeded. */
  limit?: number;
}
