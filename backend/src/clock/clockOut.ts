import { AUTO_CLOCK_OUT_DELAY_MS, getClockEventId } from '@dutymark/domain';

import { readDocuments } from '../platform/documents';
import type { AgencyHandler } from '../platform/handler';
import { createRefusal } from '../platform/refusal';
import { runTransaction } from '../platform/transactions';
import { autoCloseShift, closeShift } from './closeShift';
import { requireOwnShift } from './requireOwnShift';

export const clockOut: AgencyHandler<'clockOut'> = ({ shiftId, ...reading }, context) =>
  runTransaction(context, async (transaction, queueMessage) => {
    const { collections, member, now } = context;
    const [storedShift, storedEvent] = await readDocuments(transaction, [
      collections.shifts.doc(shiftId),
      collections.clockEvents.doc(getClockEventId(shiftId, 'out')),
    ]);
    const shift = requireOwnShift(shiftId, storedShift, member);
    if (storedEvent !== undefined) {
      return { clockEvent: storedEvent };
    }
    if (shift.status !== 'clocked_in') {
      throw createRefusal('not_clocked_in', `Shift "${shiftId}" has status "${shift.status}".`);
    }
    const clockEvent =
      now >= shift.endAt + AUTO_CLOCK_OUT_DELAY_MS
        ? await autoCloseShift(transaction, queueMessage, context, shift)
        : await closeShift(transaction, context, shift, reading);
    return { clockEvent };
  });
