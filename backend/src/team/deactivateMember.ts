import type { AgencyHandler } from '../platform/handler';
import { assertNotOwner } from './memberAssertions';
import { prepareMemberRemoval } from './prepareMemberRemoval';
import { runMemberTransaction } from './runMemberTransaction';

export const deactivateMember: AgencyHandler<'deactivateMember'> = ({ userId }, context) =>
  runMemberTransaction(context, userId, async (transaction, member) => {
    assertNotOwner(member);
    const writeRemoval = await prepareMemberRemoval(transaction, context, member);
    writeRemoval();
    return {};
  });
