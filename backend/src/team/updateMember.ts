import { PENDING_STATUSES } from '@dutymark/domain';

import { addWriteTime } from '../platform/addWriteTime';
import { getDocuments } from '../platform/documents';
import type { AgencyHandler } from '../platform/handler';
import { writeShiftChanges } from '../shifts/writeShiftChanges';
import { runMemberTransaction } from './runMemberTransaction';

export const updateMember: AgencyHandler<'updateMember'> = ({ userId, ...details }, context) =>
  runMemberTransaction(context, userId, async (transaction, member) => {
    const { memberships, shifts } = context.collections;
    // Shifts that have a timesheet line keep the staff name that the line was created with.
    if (member.name !== details.name) {
      const pendingShiftsQuery = shifts
        .where('staffUserId', '==', userId)
        .where('status', 'in', PENDING_STATUSES);
      for (const shift of getDocuments(await transaction.get(pendingShiftsQuery))) {
        writeShiftChanges(transaction, context, shift, { staffName: details.name });
      }
    }
    transaction.update(memberships.doc(userId), addWriteTime(details));
    return {};
  });
