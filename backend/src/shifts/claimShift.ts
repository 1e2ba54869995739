import { describeShift, getAssignmentChanges, isShiftClaimable } from '@dutymark/domain';

import { requireDocument } from '../platform/documents';
import type { AgencyHandler } from '../platform/handler';
import { createRefusal } from '../platform/refusal';
import { runTransaction } from '../platform/transactions';
import { queueAdminAlerts } from '../messages/queueAdminAlerts';
import { assertNoOverlap, resolveAssignment } from './shiftPreconditions';
import { writeShiftChanges } from './writeShiftChanges';

export const claimShift: AgencyHandler<'claimShift'> = ({ shiftId }, context) =>
  runTransaction(context, async (transaction, queueMessage) => {
    const { agency, collections, member, now } = context;
    const staffUserId = member.userId;
    const shift = await requireDocument(transaction, collections.shifts.doc(shiftId));
    if (shift.staffUserId === staffUserId && shift.status !== 'cancelled') {
      return {};
    }
    if (!isShiftClaimable(shift, now)) {
      throw createRefusal('shift_unavailable', `Shift "${shiftId}" is not offered or has ended.`);
    }
    const { assignee } = await resolveAssignment(transaction, context, { staffUserId });
    const changes = getAssignmentChanges(assignee, now);
    await assertNoOverlap(transaction, context, [{ ...shift, ...changes }]);

    writeShiftChanges(transaction, context, shift, changes);
    await queueAdminAlerts(queueMessage, context, {
      topic: 'claim_alert',
      title: `${member.name} claimed a shift`,
      body: describeShift(shift, agency.timezone),
      shiftId,
    });
    return {};
  });
