import type { AgencyHandler } from '../platform/handler';
import { assertMemberStatus } from './memberAssertions';
import { prepareMemberRemoval } from './prepareMemberRemoval';
import { runMemberTransaction } from './runMemberTransaction';

export const revokeInvite: AgencyHandler<'revokeInvite'> = ({ userId }, context) =>
  runMemberTransaction(context, userId, async (transaction, member) => {
    if (member.status !== 'deactivated') {
      assertMemberStatus(member, 'invited');
      const writeRemoval = await prepareMemberRemoval(transaction, context, member);
      writeRemoval();
    }
    return {};
  });
