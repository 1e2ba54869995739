import { isAssigned, type AssignedShift, type Membership, type Shift } from '@dutymark/domain';

import { createRefusal } from '../platform/refusal';

/** Refuses unless `shift`, the document read for `shiftId`, exists and is assigned to `member`. */
export function requireOwnShift(
  shiftId: string,
  shift: Shift | undefined,
  { userId }: Membership,
): AssignedShift {
  if (shift === undefined) {
    throw createRefusal('not_found', `Shift "${shiftId}" does not exist.`);
  }
  if (!isAssigned(shift) || shift.staffUserId !== userId) {
    throw createRefusal(
      'permission_denied',
      `User "${userId}" is not the assignee of shift "${shiftId}".`,
    );
  }
  return shift;
}
