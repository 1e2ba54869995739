import type { Agency } from '../billing/agency';
import { isAgencyReadOnly } from '../billing/agencyAccess';
import type { AssignedShift } from '../shifts/shift';
import type { ShiftActionType } from '../shifts/shiftActions';
import { formatTime, formatTimeRange } from '../time';
import type { MessageContent } from './message';

/** A message about a shift, with a deterministic id. */
export interface ShiftMessage extends MessageContent {
  id: string;
}

export function getShiftMessageId(shift: AssignedShift, actionType: ShiftActionType): string {
  return `${shift.id}_${shift.staffUserId}_${shift.startAt}_${actionType}`;
}

// The text gives absolute times, so it stays correct when delivery is delayed.
function describeReminder(
  shift: AssignedShift,
  actionType: ShiftActionType,
  timezone: string,
): Pick<MessageContent, 'topic' | 'title' | 'body'> | null {
  const timeFormat = { timezone, is24Hour: true };
  const startTime = formatTime(shift.startAt, timeFormat);
  switch (actionType) {
    case 'reminder_60':
      return {
        topic: 'shift_reminder',
        title: `Your shift starts at ${startTime}`,
        body: `${shift.siteName}, ${formatTimeRange(shift, timeFormat)}.`,
      };
    case 'reminder_10':
      return {
        topic: 'shift_reminder',
        title: 'Time to clock in',
        body: `Your shift at ${shift.siteName} starts at ${startTime}.`,
      };
    case 'late':
      return {
        topic: 'shift_late',
        title: 'You’re late to clock in',
        body: `Your shift at ${shift.siteName} started at ${startTime}. Clock in as soon as you’re on site.`,
      };
    case 'clock_out_reminder':
      return {
        topic: 'clock_out_reminder',
        title: 'Remember to clock out',
        body: `Your shift at ${shift.siteName} ended at ${formatTime(shift.endAt, timeFormat)}. Clock out when you finish.`,
      };
    case 'missed':
    case 'auto_clock_out':
      return null;
  }
}

/**
 * Returns the worker's reminder for `actionType` at `sendAt`, or null if none is sent. The
 * scheduled job and the phone's local triggers both use it.
 */
export function buildShiftReminder(
  shift: AssignedShift,
  actionType: ShiftActionType,
  agency: Agency,
  sendAt: number,
): ShiftMessage | null {
  const isAbsent = shift.hasAbsenceReport && shift.status !== 'clocked_in';
  const text = describeReminder(shift, actionType, agency.timezone);
  if (text === null || isAbsent || isAgencyReadOnly(agency, sendAt)) {
    return null;
  }
  return {
    ...text,
    id: getShiftMessageId(shift, actionType),
    toUserId: shift.staffUserId,
    shiftId: shift.id,
  };
}
