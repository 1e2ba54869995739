import { isShiftPending, type ShiftChange } from '@dutymark/domain';

import type { AgencyHandler } from '../platform/handler';
import { runTransaction } from '../platform/transactions';
import { assertShiftUnlocked } from './shiftPreconditions';
import { readShiftSelection } from './shiftQueries';
import { writeScheduleChanges } from './writeScheduleChanges';

export const cancelShift: AgencyHandler<'cancelShift'> = (request, context) =>
  runTransaction(context, async (transaction, queueMessage) => {
    const { now } = context;
    const { selectedShift, followingShifts } = await readShiftSelection(
      transaction,
      context,
      request,
    );
    const shifts = [
      ...(selectedShift.status === 'cancelled' ? [] : [selectedShift]),
      ...followingShifts.filter((shift) => isShiftPending(shift, now)),
    ];
    shifts.forEach((shift) => assertShiftUnlocked(shift, now));

    const changes = shifts.map<ShiftChange>((previous) => ({
      previous,
      current: { ...previous, status: 'cancelled', isOffered: false, flags: [] },
    }));
    return writeScheduleChanges(transaction, queueMessage, context, changes);
  });
