import {
  buildTimesheetLine,
  calculateDistanceM,
  evaluateClockIn,
  getClockEventId,
  getClockInFlags,
  getClockInOpensAt,
  MAX_ACCURACY_M,
  type ClockInAttempt,
  type ClockInRefusalReason,
} from '@dutymark/domain';

import { addWriteTime } from '../platform/addWriteTime';
import { readDocuments, requireDocument } from '../platform/documents';
import type { AgencyHandler } from '../platform/handler';
import { createRefusal } from '../platform/refusal';
import { runTransaction } from '../platform/transactions';
import { writeShiftChanges } from '../shifts/writeShiftChanges';
import { appendClockEvent } from './appendClockEvent';
import { requireOwnShift } from './requireOwnShift';

function requireValidAttempt(attempt: ClockInAttempt, now: number): void {
  const reason = evaluateClockIn(attempt, now);
  if (reason === null) {
    return;
  }
  const { shift, geofence, location } = attempt;
  const messages: Record<ClockInRefusalReason, string> = {
    shift_cancelled: `Shift "${shift.id}" is cancelled.`,
    outside_window: `Shift "${shift.id}" with status "${shift.status}" and window [${getClockInOpensAt(shift)}, ${shift.endAt}) is not open at ${now}.`,
    location_mocked: 'location.isMocked is true.',
    low_accuracy: `location.accuracyM ${location.accuracyM} is outside (0, ${MAX_ACCURACY_M}].`,
    outside_geofence: `distanceM ${calculateDistanceM(geofence, location)} exceeds radiusM ${geofence.radiusM}.`,
  };
  throw createRefusal(reason, messages[reason]);
}

export const clockIn: AgencyHandler<'clockIn'> = ({ shiftId, ...reading }, context) =>
  runTransaction(context, async (transaction) => {
    const { collections, firestore, member, now } = context;
    const [storedShift, head] = await readDocuments(transaction, [
      collections.shifts.doc(shiftId),
      collections.chainHeads.doc(member.userId),
    ]);
    const shift = requireOwnShift(shiftId, storedShift, member);
    if (shift.clockInAt !== null) {
      const eventReference = collections.clockEvents.doc(getClockEventId(shiftId, 'in'));
      return { clockEvent: await requireDocument(transaction, eventReference) };
    }

    // Read outside the transaction, so workers share no lock. The event records this geofence.
    const geofence = await requireDocument(firestore, collections.sites.doc(shift.siteId));
    requireValidAttempt({ shift, geofence, location: reading.location }, now);
    if (head?.activeShiftId) {
      throw createRefusal(
        'already_clocked_in',
        `User "${member.userId}" is clocked in to shift "${head.activeShiftId}".`,
      );
    }

    const activeShift = writeShiftChanges(transaction, context, shift, {
      status: 'clocked_in',
      clockInAt: now,
      flags: getClockInFlags(shift, now, reading.deviceTime),
    });
    transaction.set(
      collections.timesheetLines.doc(shiftId),
      addWriteTime(buildTimesheetLine(activeShift)),
    );
    const draft = { type: 'in', shift, geofence, reading } as const;
    return { clockEvent: appendClockEvent(transaction, context, head, draft) };
  });
