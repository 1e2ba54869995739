import { formatCount, formatLocalDate, LIMITS } from '@dutymark/domain';

import { getErrorDetails, type ErrorDetails, type ErrorReason } from './errors';

const BYTES_PER_MB = 1_000_000;

/** `limit` is a count of days, lines or bytes. */
function describeExportLimit(limit: number): string {
  switch (limit) {
    case LIMITS.exportDayCount:
      return `An export covers up to ${formatCount(limit, 'day')}.`;
    case LIMITS.exportLineCount:
      return `An export holds up to ${formatCount(limit, 'line')}.`;
    default:
      return `This file would be over the ${limit / BYTES_PER_MB} MB limit for an export.`;
  }
}

function describeRateLimit(limit: number): string {
  switch (limit) {
    case LIMITS.inviteEmailsPerDay:
      return `An agency can send ${formatCount(limit, 'invite')} a day. Try again tomorrow.`;
    case LIMITS.repeatedAbsenceWithdrawalsPerDay:
      return `You can change your mind again ${formatCount(limit, 'time')} a day. Call your agency to say you can make it.`;
    default:
      return `You’ve reached the limit of ${limit} an hour. Try again later.`;
  }
}

const ERROR_MESSAGES: Record<ErrorReason, string | ((details: ErrorDetails) => string)> = {
  offline: 'You’re offline. Connect and try again.',
  unreachable: 'We couldn’t reach Dutymark. Check your connection and try again.',
  timeout: 'This is taking too long. Check your connection and try again.',
  list_too_large: `This is over the ${formatCount(LIMITS.exportLineCount, 'record')} that Dutymark can show at once. Choose a shorter period.`,
  invalid_credentials:
    'Email or password is incorrect. No account yet? Ask your agency for an invite.',
  wrong_password: 'That password is incorrect.',
  too_many_attempts: 'Too many attempts. Wait a few minutes, or sign in with an emailed link.',
  unknown: 'Something went wrong. Try again.',

  invalid_input: ({ fieldMessage }) => fieldMessage ?? 'Check what you entered and try again.',
  unauthenticated: 'We couldn’t confirm who you are. Try again, or sign in again.',
  permission_denied: 'You don’t have access to this. Ask an admin at your agency.',
  not_found: 'This is no longer available.',
  agency_read_only:
    'Your agency is read-only because its trial or subscription has ended. The billing owner can choose a plan to unlock it.',
  rate_limited: ({ limit = 0 }) => describeRateLimit(limit),
  write_conflict: 'Someone else was changing this at the same time. Try again.',

  email_in_use:
    'This email already has an account. Sign in first, then start your agency from Account.',
  invite_invalid: 'This invite is no longer valid.',
  link_invalid: 'This sign-in link has expired or was already used. Ask for a new one.',
  sign_in_required: 'Sign in with the invited email to accept this invite.',
  recent_sign_in_required: 'For your security, sign in again first.',
  ownership_transfer_required:
    'You own an agency that still has other members. Transfer ownership first.',

  seat_limit_reached: ({ limit }) =>
    limit === undefined
      ? 'There aren’t enough seats on this plan.'
      : `There aren’t enough seats: this plan has ${formatCount(limit, 'seat')}.`,
  already_member: 'This person is already on your staff list.',
  member_clocked_in: 'This person is clocked in. Try again once they’ve clocked out.',
  member_is_owner: 'This person is the billing owner. Transfer ownership first.',
  member_not_active: 'This person isn’t an active member of your team.',
  member_not_admin: 'Make this person an admin first.',
  member_not_invited: 'This person has no pending invite.',
  member_never_accepted: 'This person never accepted their invite. Invite them again instead.',
  billing_refused: 'We couldn’t change your plan, so it stays as it is. Try again later.',

  site_in_use:
    'This site has upcoming shifts or someone clocked in. Cancel or move those shifts first.',
  site_archived: 'This site is archived. Choose another site, or restore it first.',
  shift_overlap: ({ date }) =>
    date === undefined
      ? 'This overlaps another shift for the same person.'
      : `This overlaps another shift for the same person on ${formatLocalDate(date)}.`,
  shift_locked:
    'This shift can’t be changed: it has started or ended, or the worker says they’re on site.',
  shift_unavailable: 'This shift is no longer available.',
  shift_cancelled: 'This shift was cancelled.',

  outside_window: 'You can clock in from 15 minutes before the shift starts until it ends.',
  location_mocked:
    'Your phone is reporting a simulated location. Turn off any mock location app to clock in.',
  low_accuracy: 'Your location isn’t accurate enough. Move outside or near a window.',
  outside_geofence: 'You’re too far from the site to clock in.',
  already_clocked_in: 'You’re still clocked in to another shift. Clock out of it first.',
  not_clocked_in: 'You haven’t clocked in to this shift.',
  no_recipients: 'There’s nobody to send this to.',

  line_locked: 'These hours are approved and locked. Add a correction instead.',
  line_open: 'This shift hasn’t finished yet.',
  line_not_approved: 'These hours aren’t approved yet. Add an adjustment instead.',
  negative_total: 'That would take the shift’s hours below zero.',
  request_pending: 'There’s already a request waiting for this shift.',
  request_resolved: 'This request has already been answered.',
  period_has_drafts: 'Approve every line in this period before exporting a summary.',
  export_too_large: ({ limit = 0 }) => `${describeExportLimit(limit)} Choose a shorter period.`,
};

/** Returns the display text for any thrown value. */
export function getErrorMessage(error: unknown): string {
  const details = getErrorDetails(error);
  // A newer server can send a reason that this version of the app does not have.
  const message = ERROR_MESSAGES[details.reason] ?? ERROR_MESSAGES.unknown;
  return typeof message === 'string' ? message : message(details);
}
