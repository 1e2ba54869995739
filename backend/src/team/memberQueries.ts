import type { Membership, Role } from '@dutymark/domain';
import type { Query } from 'firebase-admin/firestore';

import type { AgencyCollections } from '../platform/collections';
import { getDocuments } from '../platform/documents';
import type { AgencyScope } from '../platform/handler';

export async function listActiveMembers(
  { collections }: AgencyScope,
  role: Role,
): Promise<Membership[]> {
  const query = collections.memberships.where('role', '==', role).where('status', '==', 'active');
  return getDocuments(await query.get());
}

/** Matches the members for which `isSchedulable` is true. */
export function querySchedulableMembers({ memberships }: AgencyCollections): Query<Membership> {
  return memberships.where('role', '==', 'staff').where('status', 'in', ['active', 'invited']);
}
