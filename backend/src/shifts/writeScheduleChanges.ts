import {
  buildShiftChangeMessages,
  buildShiftOfferMessage,
  getShiftStatus,
  isAssigned,
  listUrgentUserIds,
  type ShiftChange,
  type ShiftChangeResult,
} from '@dutymark/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { markShiftMissed } from '../clock/markShiftMissed';
import { addWriteTime } from '../platform/addWriteTime';
import type { AgencyScope } from '../platform/handler';
import type { QueueMessage } from '../platform/transactions';
import { listActiveMembers } from '../team/memberQueries';
import { writeShiftChanges } from './writeShiftChanges';

/** Stores an admin's `changes`, which are in time order, and sends each worker one message. */
export async function writeScheduleChanges(
  transaction: Transaction,
  queueMessage: QueueMessage,
  scope: AgencyScope,
  changes: ShiftChange[],
): Promise<ShiftChangeResult> {
  const { agency, collections, now } = scope;
  for (const { previous, current } of changes) {
    if (isAssigned(current) && getShiftStatus(current, now) === 'missed') {
      markShiftMissed(transaction, scope, current);
    } else if (previous === null) {
      transaction.create(collections.shifts.doc(current.id), addWriteTime(current));
    } else {
      writeShiftChanges(transaction, scope, previous, current);
    }
  }

  const changeMessages = buildShiftChangeMessages(changes, agency.timezone);
  changeMessages.forEach(queueMessage);

  const offerMessage = buildShiftOfferMessage(changes, agency.timezone);
  if (offerMessage !== null) {
    const notifiedUserIds = new Set(changeMessages.map(({ toUserId }) => toUserId));
    for (const { userId: toUserId } of await listActiveMembers(scope, 'staff')) {
      if (!notifiedUserIds.has(toUserId)) {
        queueMessage({ ...offerMessage, toUserId });
      }
    }
  }
  return {
    changedCount: changes.length,
    urgentUserIds: listUrgentUserIds(changes, agency.timezone, now),
  };
}
