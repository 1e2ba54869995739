import { sumLines, type TimesheetLine } from '@dutymark/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { getDocuments } from '../platform/documents';
import type { AgencyScope } from '../platform/handler';
import { createRefusal } from '../platform/refusal';

export function assertLineClosed(line: TimesheetLine): void {
  if (line.isOpen) {
    throw createRefusal('line_open', `Line "${line.id}" is open: its shift has no clock-out.`);
  }
}

export function assertNonNegativeTotal(payableMin: number, adjustmentMin: number): void {
  if (payableMin + adjustmentMin < 0) {
    throw createRefusal(
      'negative_total',
      `adjustmentMin ${adjustmentMin} exceeds the shift's ${payableMin} payable minutes.`,
    );
  }
}

/** Returns the payable minutes of all lines of a shift, including its correction lines. */
export async function readShiftPayableMin(
  transaction: Transaction,
  { collections }: AgencyScope,
  shiftId: string,
): Promise<number> {
  const linesQuery = collections.timesheetLines.where('shiftId', '==', shiftId);
  return sumLines(getDocuments(await transaction.get(linesQuery))).payableMin;
}
