import type { AccountHandler } from '../platform/handler';
import { findAccount } from './authAccounts';
import { requirePendingInvite } from './pendingInvites';

export const getInvite: AccountHandler<'getInvite'> = async ({ token }, context) => {
  const { invite, member } = await requirePendingInvite(context, token);
  const account = await findAccount(context.auth, { email: invite.email });
  return { agencyName: member.agencyName, email: invite.email, hasAccount: account !== undefined };
};
