import { randomUUID } from 'node:crypto';

import { describeShift } from '@dutymark/domain';

import type { AgencyHandler } from '../platform/handler';
import { runTransaction } from '../platform/transactions';
import { queueAdminAlerts } from '../messages/queueAdminAlerts';
import { requireOwnPendingShift } from './requireOwnPendingShift';
import { writeShiftChanges } from './writeShiftChanges';

export const reportAbsence: AgencyHandler<'reportAbsence'> = ({ shiftId, reason }, context) =>
  runTransaction(context, async (transaction, queueMessage) => {
    const { agency, collections, member, now } = context;
    const shift = await requireOwnPendingShift(transaction, context, shiftId);
    if (shift.hasAbsenceReport) {
      return {};
    }

    const id = randomUUID();
    transaction.create(collections.attendanceReports.doc(id), {
      id,
      agencyId: agency.id,
      shiftId,
      staffUserId: member.userId,
      type: 'absence',
      cause: null,
      reason,
      deviceTime: null,
      location: null,
      distanceM: null,
      createdAt: now,
      rejection: null,
    });
    writeShiftChanges(transaction, context, shift, { hasAbsenceReport: true });
    await queueAdminAlerts(queueMessage, context, {
      topic: 'absence_alert',
      title: `${member.name} can’t make it`,
      body: `${describeShift(shift, agency.timezone)}\nReason: ${reason}`,
      shiftId,
    });
    return {};
  });
