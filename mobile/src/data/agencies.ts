import type { Membership } from '@dutymark/domain';
import { collectionGroup, doc, query, where, type Query } from 'firebase/firestore';

import { useServices } from '../services/ServicesContext';
import { getRootCollections } from './collections';
import { useLiveQuery } from './useLiveQuery';

/** The active memberships of `userId` in all agencies. */
export function useOwnMemberships(userId: string) {
  const { firestore } = useServices().firebase;
  const memberships = collectionGroup(firestore, 'memberships') as Query<Membership>;
  return useLiveQuery({
    key: ['ownMemberships'],
    source: query(memberships, where('userId', '==', userId), where('status', '==', 'active')),
    isPersisted: true,
  });
}

export function useAgency(agencyId: string) {
  const { firestore } = useServices().firebase;
  return useLiveQuery({
    key: ['agency', agencyId],
    source: doc(getRootCollections(firestore).agencies, agencyId),
    isPersisted: true,
  });
}
