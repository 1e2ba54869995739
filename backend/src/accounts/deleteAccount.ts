import { MINUTE_MS, type Membership } from '@dutymark/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { requireCaller } from '../platform/authorization';
import { getAgencyCollections, getRootCollections } from '../platform/collections';
import { getDocuments, requireDocument } from '../platform/documents';
import type { AccountContext, AccountHandler } from '../platform/handler';
import { createRefusal } from '../platform/refusal';
import { prepareMemberRemoval } from '../team/prepareMemberRemoval';
import { deleteAuthAccount, findAccount, isSignedInTo } from './authAccounts';
import { prepareAgencyClosure } from './prepareAgencyClosure';
import { queryMemberships } from './userRecords';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

/** Does the reads for leaving the agency of `member`, and returns the writes. */
async function prepareDeparture(
  transaction: Transaction,
  context: AccountContext,
  member: Membership,
): Promise<(() => void)[]> {
  const { agencies } = getRootCollections(context.firestore);
  const scope = {
    ...context,
    agency: await requireDocument(transaction, agencies.doc(member.agencyId)),
    collections: getAgencyCollections(context.firestore, member.agencyId),
  };
  const writeRemoval = await prepareMemberRemoval(transaction, scope, member);
  return member.isOwner
    ? [writeRemoval, await prepareAgencyClosure(transaction, scope)]
    : [writeRemoval];
}

export const deleteAccount: AccountHandler<'deleteAccount'> = async (_request, context) => {
  const { auth, firestore } = context;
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

  const { users } = getRootCollections(firestore);
  await firestore.runTransaction(async (transaction) => {
    const membershipsQuery = queryMemberships(firestore, account.uid, ['active', 'invited']);
    const writes = [];
    for (const member of getDocuments(await transaction.get(membershipsQuery))) {
      writes.push(...(await prepareDeparture(transaction, context, member)));
    }
    writes.forEach((applyWrite) => applyWrite());
    transaction.delete(users.doc(account.uid));
  });
  // The account is deleted last, so its user can repeat the call after a failure.
  await deleteAuthAccount(auth, account.uid);
  return {};
};
