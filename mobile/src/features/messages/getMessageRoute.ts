import type { MessageContent, Role } from '@dutymark/domain';

import type { StackParams } from '../../routes';

export type Route = {
  [Name in keyof StackParams]: { name: Name; params: StackParams[Name] };
}[keyof StackParams];

export const INBOX_ROUTES: Record<Role, Route> = {
  admin: { name: 'Inbox', params: undefined },
  staff: { name: 'StaffTabs', params: { screen: 'InboxTab' } },
};

export type MessageSubject = Pick<MessageContent, 'topic' | 'shiftId'>;

function getStaffRoute({ topic, shiftId }: MessageSubject, isClockShift: boolean): Route | null {
  // Staff can no longer read an offered shift once a colleague has claimed it.
  if (topic === 'shift_offer' || (topic === 'shift_change' && shiftId === null)) {
    return { name: 'StaffTabs', params: { screen: 'MyShiftsTab' } };
  }
  if (shiftId === null) {
    return null;
  }
  switch (topic) {
    case 'shift_reminder':
    case 'shift_late':
    case 'clock_out_reminder':
      return { name: isClockShift ? 'Clock' : 'ShiftDetail', params: { shiftId } };
    case 'auto_clock_out':
      return { name: 'TimeRequest', params: { shiftId } };
    default:
      return { name: 'ShiftDetail', params: { shiftId } };
  }
}

function getAdminRoute({ topic, shiftId }: MessageSubject): Route | null {
  if (topic === 'billing_alert') {
    return { name: 'Billing', params: undefined };
  }
  return shiftId === null ? null : { name: 'ShiftDetail', params: { shiftId } };
}

/**
 * Returns the screen that a message leads to among those of `role`, or null if there is none.
 * `isClockShift` is whether the Clock screen would display the message's shift.
 */
export function getMessageRoute(
  message: MessageSubject,
  role: Role,
  isClockShift: boolean,
): Route | null {
  return role === 'admin' ? getAdminRoute(message) : getStaffRoute(message, isClockShift);
}
