import type { ParsedRequest, TimesheetLine } from '@dutymark/domain';

import { requireDocument } from '../platform/documents';
import type { AgencyContext } from '../platform/handler';
import { createRefusal } from '../platform/refusal';
import { runIdempotentTransaction } from '../platform/transactions';
import { assertLineClosed, assertNonNegativeTotal, readShiftPayableMin } from './lineGuards';
import { buildAdjustmentMessage } from './timesheetMessages';
import { writeAdminAdjustment } from './writeAdminAdjustment';

/** Adjusts a line that has `expectedStatus`, notifies its worker and returns the written line's id. */
export function adjustLine(
  { idempotencyKey, lineId, ...adjustment }: ParsedRequest<'addAdjustment'>,
  context: AgencyContext,
  expectedStatus: TimesheetLine['status'],
): Promise<{ lineId: string }> {
  return runIdempotentTransaction(context, idempotencyKey, async (transaction, queueMessage) => {
    const line = await requireDocument(transaction, context.collections.timesheetLines.doc(lineId));
    assertLineClosed(line);
    if (line.status !== expectedStatus) {
      throw createRefusal(
        line.status === 'approved' ? 'line_locked' : 'line_not_approved',
        `Line "${lineId}" has status "${line.status}"; expected "${expectedStatus}".`,
      );
    }
    const payableMin = await readShiftPayableMin(transaction, context, line.shiftId);
    assertNonNegativeTotal(payableMin, adjustment.adjustmentMin);

    const adjustedLine = writeAdminAdjustment(transaction, context, line, {
      ...adjustment,
      source: 'admin',
    });
    queueMessage(
      buildAdjustmentMessage(context, line, adjustment, payableMin + adjustment.adjustmentMin),
    );
    return { lineId: adjustedLine.id };
  });
}
