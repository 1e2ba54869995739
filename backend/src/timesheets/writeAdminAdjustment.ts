import { randomUUID } from 'node:crypto';

import {
  buildCorrectionLine,
  getLocalDate,
  type Adjustment,
  type TimesheetLine,
} from '@dutymark/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { AgencyContext } from '../platform/handler';
import { writeAdjustment } from './writeAdjustment';

/**
 * Writes the caller's adjustment to `line`, or to a new correction line if `line` is approved.
 * Returns the line that it wrote.
 */
export function writeAdminAdjustment(
  transaction: Transaction,
  context: AgencyContext,
  line: TimesheetLine,
  draft: Pick<Adjustment, 'adjustmentMin' | 'reason' | 'source'>,
): TimesheetLine {
  const { agency, member, now } = context;
  const draftLine =
    line.status === 'approved'
      ? buildCorrectionLine(line, randomUUID(), getLocalDate(now, agency.timezone))
      : line;
  return writeAdjustment(transaction, context, draftLine, {
    ...draft,
    authorId: member.userId,
    authorName: member.name,
  });
}
