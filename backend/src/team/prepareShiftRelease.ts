import {
  getAssignmentChanges,
  isShiftLocked,
  PENDING_STATUSES,
  type Membership,
} from '@dutymark/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { getDocuments } from '../platform/documents';
import type { AgencyScope } from '../platform/handler';
import { createRefusal } from '../platform/refusal';
import { writeShiftChanges } from '../shifts/writeShiftChanges';

/**
 * Refuses with `member_clocked_in`, or returns a function that unassigns the member's pending
 * shifts and returns their count. A shift that is missed or has an attendance report stays
 * assigned, so it can be paid.
 */
export async function prepareShiftRelease(
  transaction: Transaction,
  scope: AgencyScope,
  { userId }: Membership,
): Promise<() => number> {
  const { collections, now } = scope;
  const openShiftsQuery = collections.shifts
    .where('staffUserId', '==', userId)
    .where('status', 'in', [...PENDING_STATUSES, 'clocked_in']);
  const openShifts = getDocuments(await transaction.get(openShiftsQuery));
  const activeShift = openShifts.find(({ status }) => status === 'clocked_in');
  if (activeShift !== undefined) {
    throw createRefusal(
      'member_clocked_in',
      `Member "${userId}" is clocked in to shift "${activeShift.id}".`,
    );
  }
  const unlockedShifts = openShifts.filter((shift) => !isShiftLocked(shift, now));
  return () => {
    for (const shift of unlockedShifts) {
      writeShiftChanges(transaction, scope, shift, getAssignmentChanges(null, now));
    }
    return unlockedShifts.length;
  };
}
