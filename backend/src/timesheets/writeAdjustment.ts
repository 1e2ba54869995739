import { randomUUID } from 'node:crypto';

import { applyAdjustment, type Adjustment, type TimesheetLine } from '@dutymark/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { addWriteTime } from '../platform/addWriteTime';
import type { AgencyScope } from '../platform/handler';

type AdjustmentDraft = Pick<
  Adjustment,
  'adjustmentMin' | 'reason' | 'source' | 'authorId' | 'authorName'
>;

/** Appends an adjustment, then stores and returns `line` with the adjustment applied. */
export function writeAdjustment(
  transaction: Transaction,
  { collections, now }: AgencyScope,
  line: TimesheetLine,
  draft: AdjustmentDraft,
): TimesheetLine {
  const { agencyId, shiftId, staffUserId, workDate } = line;
  const id = randomUUID();
  const adjustedLine = applyAdjustment(line, draft);
  transaction.create(collections.adjustments.doc(id), {
    ...draft,
    id,
    agencyId,
    lineId: line.id,
    shiftId,
    staffUserId,
    workDate,
    createdAt: now,
  });
  transaction.set(collections.timesheetLines.doc(line.id), addWriteTime(adjustedLine));
  return adjustedLine;
}
