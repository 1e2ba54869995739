import { describeShift } from '@dutymark/domain';

import type { AgencyHandler } from '../platform/handler';
import { consumeRateLimit } from '../platform/rateLimits';
import { runTransaction } from '../platform/transactions';
import { queueAdminAlerts } from '../messages/queueAdminAlerts';
import { requireOwnPendingShift } from './requireOwnPendingShift';
import { writeShiftChanges } from './writeShiftChanges';

/** Clears `hasAbsenceReport`. The report stays in the shift's history, with `withdrawnAt`. */
export const withdrawAbsence: AgencyHandler<'withdrawAbsence'> = ({ shiftId }, context) =>
  runTransaction(context, async (transaction, queueMessage) => {
    const { agency, collections, member, now } = context;
    const shift = await requireOwnPendingShift(transaction, context, shiftId);
    if (!shift.hasAbsenceReport) {
      return {};
    }
    const absenceReports = await transaction.get(
      collections.attendanceReports
        .where('shiftId', '==', shiftId)
        .where('staffUserId', '==', member.userId)
        .where('type', '==', 'absence'),
    );
    // Limiting withdrawals bounds the alerts that a worker can cause, and never refuses an absence.
    if (absenceReports.size > 1) {
      await consumeRateLimit(transaction, context, {
        name: 'repeatedAbsenceWithdrawals',
        key: member.userId,
      });
    }
    for (const report of absenceReports.docs) {
      transaction.update(report.ref, { withdrawnAt: report.data().withdrawnAt ?? now });
    }
    writeShiftChanges(transaction, context, shift, { hasAbsenceReport: false });
    await queueAdminAlerts(queueMessage, context, {
      topic: 'absence_alert',
      title: `${member.name} can make it after all`,
      body: describeShift(shift, agency.timezone),
      shiftId,
    });
    return {};
  });
