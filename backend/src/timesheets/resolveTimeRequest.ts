import { isApprovable, type ParsedRequest, type TimeRequest } from '@dutymark/domain';

import { addWriteTime } from '../platform/addWriteTime';
import { requireDocument } from '../platform/documents';
import type { AgencyHandler } from '../platform/handler';
import { createRefusal } from '../platform/refusal';
import { runTransaction } from '../platform/transactions';
import { assertLineClosed, assertNonNegativeTotal, readShiftPayableMin } from './lineGuards';
import { buildDecisionMessage } from './timesheetMessages';
import { writeAdminAdjustment } from './writeAdminAdjustment';

function assertSameDecision(
  { id, status, adjustmentMin }: TimeRequest,
  decision: ParsedRequest<'resolveTimeRequest'>,
): void {
  const isSameDecision = decision.isApproved
    ? status === 'approved' && (decision.adjustmentMin ?? adjustmentMin) === adjustmentMin
    : status === 'declined';
  if (!isSameDecision) {
    throw createRefusal(
      'request_resolved',
      `Time request "${id}" already has status "${status}" and adjustmentMin ${adjustmentMin}.`,
    );
  }
}

export const resolveTimeRequest: AgencyHandler<'resolveTimeRequest'> = (decision, context) =>
  runTransaction(context, async (transaction, queueMessage) => {
    const { collections, member, now } = context;
    const requestReference = collections.timeRequests.doc(decision.timeRequestId);
    const request = await requireDocument(transaction, requestReference);
    if (request.status !== 'pending') {
      assertSameDecision(request, decision);
      return {};
    }

    const lineReference = collections.timesheetLines.doc(request.shiftId);
    const [line, payableMin] = await Promise.all([
      requireDocument(transaction, lineReference),
      readShiftPayableMin(transaction, context, request.shiftId),
    ]);
    assertLineClosed(line);
    const adjustmentMin = decision.isApproved
      ? (decision.adjustmentMin ?? request.claimedMin - payableMin)
      : 0;
    assertNonNegativeTotal(payableMin, adjustmentMin);

    if (adjustmentMin !== 0) {
      const adjustment = { adjustmentMin, reason: request.reason, source: 'time_request' } as const;
      writeAdminAdjustment(transaction, context, { ...line, isReviewed: true }, adjustment);
    } else if (isApprovable(line)) {
      transaction.update(
        lineReference,
        addWriteTime({ isReviewed: true, revision: line.revision + 1 }),
      );
    }
    const resolvedRequest: TimeRequest = {
      ...request,
      status: decision.isApproved ? 'approved' : 'declined',
      adjustmentMin: decision.isApproved ? adjustmentMin : null,
      reply: decision.reply,
      resolvedByName: member.name,
      resolvedAt: now,
    };
    transaction.set(requestReference, resolvedRequest);
    queueMessage(buildDecisionMessage(context, resolvedRequest, payableMin + adjustmentMin));
    return {};
  });
