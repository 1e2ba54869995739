import { formatCount, type Membership } from '@dutymark/domain';
import type { UserRecord } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';

import { cancelSubscription } from '../billing/cancelSubscription';
import { queueAdminAlerts } from '../messages/queueAdminAlerts';
import { getAgencyCollections, getRootCollections } from '../platform/collections';
import { commitTransaction } from '../platform/commitTransaction';
import { getDocuments, requireDocument } from '../platform/documents';
import type { AccountContext, AgencyScope } from '../platform/handler';
import { runTransaction } from '../platform/transactions';
import { getReservationReference } from '../platform/userIds';
import { prepareMemberRemoval } from '../team/prepareMemberRemoval';
import { prepareAgencyClosure } from './prepareAgencyClosure';
import { queryMemberships } from './userRecords';

interface MemberRemoval {
  scope: AgencyScope;
  member: Membership;
  unassignedCount: number;
}

/** Does the reads for removing `member` from their agency; the returned function writes. */
async function prepareRemoval(
  transaction: Transaction,
  context: AccountContext,
  member: Membership,
): Promise<() => MemberRemoval> {
  const { agencies } = getRootCollections(context.firestore);
  const scope = {
    ...context,
    agency: await requireDocument(transaction, agencies.doc(member.agencyId)),
    collections: getAgencyCollections(context.firestore, member.agencyId),
  };
  const writeRemoval = await prepareMemberRemoval(transaction, scope, member);
  const writeClosure = member.isOwner ? await prepareAgencyClosure(transaction, scope) : null;
  return () => {
    writeClosure?.();
    return { scope, member, ...writeRemoval() };
  };
}

/** An unassigned shift is never late or missed, so the admins get no other alert about it. */
function sendUnassignmentAlert({ scope, member, unassignedCount }: MemberRemoval): Promise<void> {
  return runTransaction(scope, (_transaction, queueMessage) =>
    queueAdminAlerts(queueMessage, scope, {
      topic: 'absence_alert',
      title: `${member.name} deleted their account`,
      body: `${formatCount(unassignedCount, 'shift is', 'shifts are')} now unassigned. Open Shifts to arrange cover.`,
      shiftId: null,
    }),
  );
}

/**
 * Deletes the account's profile and deactivates its memberships, or refuses and changes none.
 * Pending invites stay: they belong to the mailbox, which the account's user may not control.
 */
export async function deleteUserRecords(
  context: AccountContext,
  { uid: userId, email = '' }: UserRecord,
): Promise<void> {
  const { firestore } = context;
  const removals = await commitTransaction(firestore, async (transaction) => {
    const membershipsQuery = queryMemberships(firestore, userId, ['active', 'invited']);
    const memberships = getDocuments(await transaction.get(membershipsQuery));
    const writes = [];
    for (const member of memberships.filter(({ status }) => status === 'active')) {
      writes.push(await prepareRemoval(transaction, context, member));
    }
    if (memberships.some(({ status }) => status === 'invited')) {
      transaction.set(getReservationReference(firestore, email), { userId });
    }
    transaction.delete(getRootCollections(firestore).users.doc(userId));
    return writes.map((applyWrite) => applyWrite());
  });

  for (const removal of removals) {
    if (removal.member.isOwner) {
      await cancelSubscription(removal.scope);
    } else if (removal.unassignedCount > 0) {
      await sendUnassignmentAlert(removal);
    }
  }
}
