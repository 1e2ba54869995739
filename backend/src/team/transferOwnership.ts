import { addWriteTime } from '../platform/addWriteTime';
import { requireDocument } from '../platform/documents';
import type { AgencyHandler } from '../platform/handler';
import { createRefusal } from '../platform/refusal';
import { assertMemberStatus } from './memberAssertions';
import { runMemberTransaction } from './runMemberTransaction';

export const transferOwnership: AgencyHandler<'transferOwnership'> = ({ userId }, context) =>
  runMemberTransaction(context, userId, async (transaction, member) => {
    if (member.isOwner) {
      return {};
    }
    const { memberships } = context.collections;
    // A concurrent transfer can commit after the wrapper's role check.
    const caller = await requireDocument(transaction, memberships.doc(context.member.userId));
    if (!caller.isOwner) {
      throw createRefusal('permission_denied', `Member "${caller.userId}" is no longer the owner.`);
    }
    assertMemberStatus(member, 'active');
    if (member.role !== 'admin') {
      throw createRefusal('member_not_admin', `Member "${userId}" has role "${member.role}".`);
    }
    transaction.update(memberships.doc(caller.userId), addWriteTime({ isOwner: false }));
    transaction.update(memberships.doc(userId), addWriteTime({ isOwner: true }));
    return {};
  });
