import { describeShift } from '@dutymark/domain';

import type { AgencyHandler } from '../platform/handler';
import { runTransaction } from '../platform/transactions';
import { queueAdminAlerts } from './queueAdminAlerts';
import { requireOwnPendingShift } from './requireOwnPendingShift';
import { writeShiftChanges } from './writeShiftChanges';

/** Clears `hasAbsenceReport`. The report itself stays in the shift's history. */
export const withdrawAbsence: AgencyHandler<'withdrawAbsence'> = ({ shiftId }, context) =>
  runTransaction(context, async (transaction, queueMessage) => {
    const shift = await requireOwnPendingShift(transaction, context, shiftId);
    if (shift.hasAbsenceReport) {
      writeShiftChanges(transaction, context, shift, { hasAbsenceReport: false });
      await queueAdminAlerts(queueMessage, context, {
        topic: 'absence_alert',
        title: `${context.member.name} can make it after all`,
        body: describeShift(shift, context.agency.timezone),
        shiftId,
      });
    }
    return {};
  });
