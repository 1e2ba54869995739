import { buildLinkUrl, DAY_MS, INVITE_LIFETIME_DAYS, type Membership } from '@dutymark/domain';
import { omit } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { addWriteTime } from '../platform/addWriteTime';
import type { AgencyScope } from '../platform/handler';
import { consumeRateLimit } from '../platform/rateLimits';
import { generateToken, hashText } from '../platform/tokens';
import { getInviteReference } from './references';

/** A stored invite that awaits its email. */
export interface UnsentInvite {
  member: Membership;
  inviteUrl: string;
}

/**
 * Stores each of `members` with a new token, which replaces any earlier one, or refuses with
 * `rate_limited`. It reads and then writes, so call it after the transaction's other reads.
 */
export async function writeInvites(
  transaction: Transaction,
  scope: AgencyScope,
  members: Membership[],
): Promise<UnsentInvite[]> {
  const { agency, collections, linkConfig, now } = scope;
  await consumeRateLimit(transaction, scope, {
    name: 'inviteEmails',
    key: agency.id,
    useCount: members.length,
  });
  const expiresAt = now + INVITE_LIFETIME_DAYS * DAY_MS;

  return members.map((member) => {
    const { agencyId, userId, email, name } = member;
    const token = generateToken();
    const inviteReference = getInviteReference(scope, userId);
    transaction.set(
      collections.memberships.doc(userId),
      addWriteTime({
        ...omit(member, ['hasInviteEmailFailed']),
        inviteExpiresAt: expiresAt,
      }),
    );
    transaction.set(inviteReference, {
      id: inviteReference.id,
      agencyId,
      userId,
      email,
      name,
      tokenHash: hashText(token),
      expiresAt,
      usedAt: null,
    });
    return { member, inviteUrl: buildLinkUrl(linkConfig.baseUrl, 'invite', token) };
  });
}
