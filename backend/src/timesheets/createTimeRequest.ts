import { randomUUID } from 'node:crypto';

import { getShiftStatus, isApprovable, type TimeRequest } from '@dutymark/domain';

import { markShiftMissed } from '../clock/markShiftMissed';
import { requireOwnShift } from '../clock/requireOwnShift';
import { addWriteTime } from '../platform/addWriteTime';
import { readDocuments } from '../platform/documents';
import type { AgencyHandler } from '../platform/handler';
import { createRefusal } from '../platform/refusal';
import { runIdempotentTransaction } from '../platform/transactions';
import { queueAdminAlerts } from '../messages/queueAdminAlerts';
import { buildTimeRequestAlert } from './timesheetMessages';

export const createTimeRequest: AgencyHandler<'createTimeRequest'> = (
  { idempotencyKey, shiftId, claimedMin, claimedTimes, reason },
  context,
) => {
  const { collections, member, now } = context;
  const lineReference = collections.timesheetLines.doc(shiftId);
  const pendingRequestsQuery = collections.timeRequests
    .where('shiftId', '==', shiftId)
    .where('status', '==', 'pending');

  return runIdempotentTransaction(context, idempotencyKey, async (transaction, queueMessage) => {
    const [[storedShift, line], pendingRequests] = await Promise.all([
      readDocuments(transaction, [collections.shifts.doc(shiftId), lineReference]),
      transaction.get(pendingRequestsQuery),
    ]);
    const shift = requireOwnShift(shiftId, storedShift, member);
    const status = getShiftStatus(shift, now);
    if (line === undefined && status !== 'missed') {
      throw createRefusal(
        status === 'cancelled' ? 'shift_cancelled' : 'line_open',
        `Shift "${shiftId}" has status "${status}" and no timesheet line.`,
      );
    }
    if (!pendingRequests.empty) {
      throw createRefusal('request_pending', `Shift "${shiftId}" has a pending time request.`);
    }

    if (line === undefined) {
      markShiftMissed(transaction, context, shift);
    } else if (isApprovable(line)) {
      // An approval that expects the previous revision skips the line.
      transaction.update(lineReference, addWriteTime({ revision: line.revision + 1 }));
    }
    const { agencyId, staffUserId, staffName, siteId, siteName, workDate } = shift;
    const timeRequest: TimeRequest = {
      id: randomUUID(),
      agencyId,
      shiftId,
      staffUserId,
      staffName,
      siteId,
      siteName,
      workDate,
      claimedMin,
      claimedTimes: claimedTimes ?? null,
      reason,
      status: 'pending',
      adjustmentMin: null,
      reply: null,
      resolvedByName: null,
      resolvedAt: null,
      createdAt: now,
    };
    transaction.create(collections.timeRequests.doc(timeRequest.id), timeRequest);
    await queueAdminAlerts(queueMessage, context, buildTimeRequestAlert(timeRequest));
    return { timeRequestId: timeRequest.id };
  });
};
