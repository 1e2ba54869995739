import { MINUTE_MS } from '@dutymark/domain';

import { requireCaller } from '../platform/authorization';
import type { AccountHandler } from '../platform/handler';
import { createRefusal } from '../platform/refusal';
import { deleteAuthAccount, findAccount, isSignedInTo } from './authAccounts';
import { deleteUserRecords } from './deleteUserRecords';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

export const deleteAccount: AccountHandler<'deleteAccount'> = async (_request, context) => {
  const { auth } = context;
  const caller = requireCaller(context.caller);
  const account = await findAccount(auth, { uid: caller.userId });
  if (account === undefined) {
    return {};
  }
  // Firebase Auth sets `authTime` from system time, not from the time provider.
  if (!isSignedInTo(account, caller) || Date.now() - caller.authTime > MAX_SIGN_IN_AGE_MS) {
    throw createRefusal(
      'recent_sign_in_required',
      `authTime ${caller.authTime} is revoked or older than ${MAX_SIGN_IN_AGE_MS} ms.`,
    );
  }

  await deleteUserRecords(context, account);
  // The account is deleted last, so its user can repeat the call after a failure.
  await deleteAuthAccount(auth, account.uid);
  return {};
};
