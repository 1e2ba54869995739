import type { Membership, MembershipStatus, User } from '@dutymark/domain';
import type { Firestore, Query } from 'firebase-admin/firestore';

export function buildUser({ userId, email, name }: Membership): User {
  return { id: userId, authId: userId, email, name, pushToken: null };
}

/** Returns the query for the memberships of `userId` in all agencies. */
export function queryMemberships(
  firestore: Firestore,
  userId: string,
  statuses: MembershipStatus[],
): Query<Membership> {
  return firestore
    .collectionGroup('memberships')
    .where('userId', '==', userId)
    .where('status', 'in', statuses) as Query<Membership>;
}
