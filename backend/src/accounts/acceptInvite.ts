import type { Invite } from '@dutymark/domain';
import type { UserRecord } from 'firebase-admin/auth';

import { addWriteTime } from '../platform/addWriteTime';
import { getAgencyCollections, getRootCollections } from '../platform/collections';
import { commitTransaction } from '../platform/commitTransaction';
import { readDocuments } from '../platform/documents';
import type { AccountContext, AccountHandler } from '../platform/handler';
import { createRefusal } from '../platform/refusal';
import {
  createAccount,
  findAccount,
  getMinAuthTime,
  isSignedInTo,
  requirePassword,
} from './authAccounts';
import { requirePendingInvite } from './pendingInvites';
import { buildUser } from './userRecords';

/** The admin also holds the link, so the token alone never gives access to an existing account. */
async function resolveInvitedAccount(
  context: AccountContext,
  { email, userId }: Invite,
  password: string | null | undefined,
): Promise<UserRecord> {
  const { auth, caller } = context;
  const signInRefusal = createRefusal(
    'sign_in_required',
    `The caller is not signed in as the invited user "${userId}".`,
  );
  const account = await findAccount(auth, { email });
  if (account === undefined && (caller === null || password)) {
    const credentials = { uid: userId, email, password: requirePassword(password) };
    return createAccount(context, credentials, signInRefusal);
  }
  if (account === undefined || !isSignedInTo(account, caller)) {
    throw signInRefusal;
  }
  if (account.uid !== userId) {
    throw createRefusal(
      'invite_invalid',
      `The invite reserves user id "${userId}", but its email belongs to "${account.uid}".`,
    );
  }
  return account;
}

/**
 * The account is created before the invite is used. After a failure between the two, the invite is
 * still valid: the user signs in with the chosen password and repeats the call.
 */
export const acceptInvite: AccountHandler<'acceptInvite'> = async (
  { token, password },
  context,
) => {
  const { firestore, now } = context;
  const { invite } = await requirePendingInvite(context, token);
  const account = await resolveInvitedAccount(context, invite, password);
  const { invites, users } = getRootCollections(firestore);
  const { memberships } = getAgencyCollections(firestore, invite.agencyId);

  await commitTransaction(firestore, async (transaction) => {
    const [{ member }, [user]] = await Promise.all([
      requirePendingInvite(context, token, transaction),
      readDocuments(transaction, [users.doc(account.uid)]),
    ]);
    transaction.update(invites.doc(invite.id), { usedAt: now });
    transaction.update(
      memberships.doc(account.uid),
      addWriteTime({
        status: 'active',
        acceptedAt: now,
        inviteExpiresAt: null,
        minAuthTime: getMinAuthTime(account),
      }),
    );
    if (user === undefined) {
      transaction.set(users.doc(account.uid), buildUser(member));
    }
  });
  return { agencyId: invite.agencyId };
};
