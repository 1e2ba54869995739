import { applyPlan } from '@dutymark/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { getDocuments } from '../platform/documents';
import type { AgencyScope } from '../platform/handler';
import { createRefusal } from '../platform/refusal';
import { getAgencyReference, getInviteReference } from '../team/references';

/**
 * Refuses unless the owner is the only active member. The returned function cancels the agency and
 * deletes its pending invites, so that nobody joins an agency without an owner.
 */
export async function prepareAgencyClosure(
  transaction: Transaction,
  scope: AgencyScope,
): Promise<() => void> {
  const { agency, collections, now } = scope;
  const [activeMembers, invitedMembers] = await Promise.all([
    transaction.get(collections.memberships.where('status', '==', 'active').limit(2)),
    transaction.get(collections.memberships.where('status', '==', 'invited')),
  ]);
  if (activeMembers.size > 1) {
    throw createRefusal(
      'ownership_transfer_required',
      `Agency "${agency.id}" has active members other than its owner.`,
    );
  }
  return () => {
    for (const { userId } of getDocuments(invitedMembers)) {
      transaction.delete(getInviteReference(scope, userId));
    }
    const cancelledAgency = applyPlan(agency, { status: 'cancelled', tier: agency.planTier }, now);
    transaction.set(getAgencyReference(scope), cancelledAgency);
  };
}
