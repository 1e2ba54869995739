import { getRootCollections } from '../platform/collections';
import type { AgencyScope } from '../platform/handler';

type ReferenceScope = Pick<AgencyScope, 'firestore' | 'agency'>;

export function getAgencyReference({ firestore, agency }: ReferenceScope) {
  return getRootCollections(firestore).agencies.doc(agency.id);
}

export function getInviteReference({ firestore, agency }: ReferenceScope, userId: string) {
  return getRootCollections(firestore).invites.doc(`${agency.id}_${userId}`);
}
