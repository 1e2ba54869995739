import type { Membership } from '@dutymark/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { addWriteTime } from '../platform/addWriteTime';
import type { AgencyScope } from '../platform/handler';
import { prepareShiftRelease } from './prepareShiftRelease';
import { getInviteReference } from './references';

/**
 * Does the reads of a deactivation and refuses with `member_clocked_in`. The returned function
 * deactivates `member`, deletes their invite and unassigns their pending shifts; call it after
 * the last read of `transaction`.
 */
export async function prepareMemberRemoval(
  transaction: Transaction,
  scope: AgencyScope,
  member: Membership,
): Promise<() => { unassignedCount: number }> {
  const unassignShifts = await prepareShiftRelease(transaction, scope, member);
  return () => {
    transaction.delete(getInviteReference(scope, member.userId));
    transaction.update(
      scope.collections.memberships.doc(member.userId),
      addWriteTime({
        status: 'deactivated',
        inviteExpiresAt: null,
      }),
    );
    return { unassignedCount: unassignShifts() };
  };
}
