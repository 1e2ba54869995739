import {
  buildShiftAlerts,
  buildShiftReminder,
  getShiftStatus,
  isAgencyReadOnly,
  isAssigned,
  listUnhandledActions,
  type Shift,
  type ShiftAction,
} from '@dutymark/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { autoCloseShift } from '../clock/closeShift';
import { markShiftMissed } from '../clock/markShiftMissed';
import type { AgencyScope } from '../platform/handler';
import type { QueueMessage } from '../platform/transactions';
import { writeShiftChanges } from '../shifts/writeShiftChanges';

export interface ShiftJobScope extends AgencyScope {
  adminUserIds: string[];
}

/** Returns the latest action that is due. Earlier ones are skipped, so downtime causes no burst. */
export function getDueAction(shift: Shift, now: number): ShiftAction | undefined {
  return listUnhandledActions(shift)
    .filter(({ dueAt }) => dueAt <= now)
    .at(-1);
}

/** `transaction` must have read `shift`. Only an auto clock-out performs further reads. */
export async function applyDueAction(
  transaction: Transaction,
  queueMessage: QueueMessage,
  scope: ShiftJobScope,
  shift: Shift,
): Promise<void> {
  const { adminUserIds, agency, now } = scope;
  const action = getDueAction(shift, now);
  if (action === undefined || !isAssigned(shift)) {
    return;
  }

  if (action.type === 'auto_clock_out') {
    await autoCloseShift(transaction, queueMessage, scope, shift);
  } else if (action.type === 'missed') {
    markShiftMissed(transaction, scope, shift);
  } else {
    const status = getShiftStatus(shift, now);
    writeShiftChanges(transaction, scope, shift, { status, lastActionAt: action.dueAt });
  }

  const reminder = buildShiftReminder(shift, action.type, agency, now);
  if (reminder !== null) {
    queueMessage(reminder);
  }
  if ((action.type === 'late' || action.type === 'missed') && !isAgencyReadOnly(agency, now)) {
    buildShiftAlerts(shift, action.type, adminUserIds, agency.timezone).forEach(queueMessage);
  }
}
