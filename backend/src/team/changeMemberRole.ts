import { addWriteTime } from '../platform/addWriteTime';
import type { AgencyHandler } from '../platform/handler';
import { createRefusal } from '../platform/refusal';
import { assertNotOwner } from './memberAssertions';
import { prepareShiftRelease } from './prepareShiftRelease';
import { runMemberTransaction } from './runMemberTransaction';
import { requireFreeSeats } from './seats';

export const changeMemberRole: AgencyHandler<'changeMemberRole'> = ({ userId, role }, context) =>
  runMemberTransaction(context, userId, async (transaction, member) => {
    if (member.status === 'deactivated') {
      throw createRefusal('member_not_active', `Member "${userId}" is deactivated.`);
    }
    if (member.role === role) {
      return {};
    }
    if (role === 'staff') {
      assertNotOwner(member);
      await requireFreeSeats(transaction, context, 1);
    } else {
      const unassignShifts = await prepareShiftRelease(transaction, context, member);
      unassignShifts();
    }
    transaction.update(context.collections.memberships.doc(userId), addWriteTime({ role }));
    return {};
  });
