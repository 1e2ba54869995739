import { buildTimesheetLine, type AssignedShift, type TimesheetLine } from '@dutymark/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { addWriteTime } from '../platform/addWriteTime';
import type { AgencyScope } from '../platform/handler';
import { writeShiftChanges } from '../shifts/writeShiftChanges';

/** Stores a scheduled or late `shift` as missed, with its 0-minute line. It performs no read. */
export function markShiftMissed(
  transaction: Transaction,
  scope: Pick<AgencyScope, 'collections'>,
  shift: AssignedShift,
): { shift: AssignedShift; line: TimesheetLine } {
  const missedShift = writeShiftChanges(transaction, scope, shift, {
    status: 'missed',
    flags: ['missed'],
  });
  const line = buildTimesheetLine(missedShift);
  transaction.set(scope.collections.timesheetLines.doc(line.id), addWriteTime(line));
  return { shift: missedShift, line };
}
