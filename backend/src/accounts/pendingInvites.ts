import { isTokenValid, type Invite, type Membership } from '@dutymark/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getAgencyCollections, getRootCollections } from '../platform/collections';
import { getDocuments, readDocuments } from '../platform/documents';
import { createRefusal } from '../platform/refusal';
import { hashText } from '../platform/tokens';

interface PendingInvite {
  invite: Invite;
  member: Membership;
}

interface InviteScope {
  firestore: Firestore;
  now: number;
}

/** Returns null if `token` is unknown, used, expired, replaced or revoked. */
export async function findPendingInvite(
  { firestore, now }: InviteScope,
  token: string,
  transaction?: Transaction,
): Promise<PendingInvite | null> {
  const { invites } = getRootCollections(firestore);
  const query = invites.where('tokenHash', '==', hashText(token)).limit(1);
  const [invite] = getDocuments(await (transaction?.get(query) ?? query.get()));
  if (invite === undefined || !isTokenValid(invite, now)) {
    return null;
  }
  const { memberships } = getAgencyCollections(firestore, invite.agencyId);
  const [member] = await readDocuments(transaction ?? firestore, [memberships.doc(invite.userId)]);
  return member?.status === 'invited' ? { invite, member } : null;
}

export async function requirePendingInvite(
  scope: InviteScope,
  token: string,
  transaction?: Transaction,
): Promise<PendingInvite> {
  const pendingInvite = await findPendingInvite(scope, token, transaction);
  if (pendingInvite === null) {
    throw createRefusal('invite_invalid', 'The invite token is unknown, used, expired or revoked.');
  }
  return pendingInvite;
}
