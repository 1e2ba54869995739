import {
  buildTimesheetLine,
  formatLocalDate,
  formatTime,
  getBreakDeductionMin,
  getClockOutFlags,
  type AssignedShift,
  type ClockEvent,
  type DeviceReading,
  type TimesheetLine,
} from '@dutymark/domain';
import { union } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { addWriteTime } from '../platform/addWriteTime';
import { readDocuments, requireDocument } from '../platform/documents';
import type { AgencyScope } from '../platform/handler';
import type { QueueMessage } from '../platform/transactions';
import { writeShiftChanges } from '../shifts/writeShiftChanges';
import { writeAdjustment } from '../timesheets/writeAdjustment';
import { appendClockEvent } from './appendClockEvent';

/** Regenerates the line with the names of `openLine` and deducts the unpaid break. */
function writeClosedLine(
  transaction: Transaction,
  scope: AgencyScope,
  completedShift: AssignedShift,
  openLine: TimesheetLine | undefined,
): void {
  const { staffName, siteName } = openLine ?? completedShift;
  const revision = (openLine?.revision ?? 0) + 1;
  const line = { ...buildTimesheetLine(completedShift), staffName, siteName, revision };
  const deductedMin = getBreakDeductionMin(completedShift, line.verifiedMin);
  if (deductedMin === 0) {
    transaction.set(scope.collections.timesheetLines.doc(line.id), addWriteTime(line));
    return;
  }
  writeAdjustment(transaction, scope, line, {
    adjustmentMin: -deductedMin,
    reason: 'Unpaid break',
    source: 'unpaid_break',
    authorId: null,
    authorName: null,
  });
}

/**
 * Completes a clocked-in `shift` that `transaction` has read. A null `reading` closes it at `endAt`.
 * It reads before it writes, so call it before any other write of `transaction`.
 */
export async function closeShift(
  transaction: Transaction,
  scope: AgencyScope,
  shift: AssignedShift,
  reading: DeviceReading | null,
): Promise<ClockEvent> {
  const { collections, firestore } = scope;
  const [[head, openLine], geofence] = await Promise.all([
    readDocuments(transaction, [
      collections.chainHeads.doc(shift.staffUserId),
      collections.timesheetLines.doc(shift.id),
    ]),
    requireDocument(firestore, collections.sites.doc(shift.siteId)),
  ]);

  const draft = { type: 'out', shift, geofence, reading } as const;
  const clockEvent = appendClockEvent(transaction, scope, head, draft);
  const completedShift = writeShiftChanges(transaction, scope, shift, {
    status: 'completed',
    clockOutAt: clockEvent.serverTime,
    flags: union(shift.flags, getClockOutFlags(shift, geofence, clockEvent.serverTime, reading)),
  });
  writeClosedLine(transaction, scope, completedShift, openLine);
  return clockEvent;
}

/** As `closeShift` with no reading; it also tells the worker. */
export async function autoCloseShift(
  transaction: Transaction,
  queueMessage: QueueMessage,
  scope: AgencyScope,
  shift: AssignedShift,
): Promise<ClockEvent> {
  const clockEvent = await closeShift(transaction, scope, shift, null);
  const endTime = formatTime(shift.endAt, { timezone: scope.agency.timezone, is24Hour: true });
  queueMessage({
    toUserId: shift.staffUserId,
    topic: 'auto_clock_out',
    title: 'You were clocked out automatically',
    body: `Your ${formatLocalDate(shift.workDate)} shift at ${shift.siteName} was closed at its scheduled end, ${endTime}. If you finished at a different time, ask for a correction.`,
    shiftId: shift.id,
  });
  return clockEvent;
}
