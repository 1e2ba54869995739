import { randomUUID } from 'node:crypto';

import {
  buildTrialAgency,
  type Agency,
  type Membership,
  type ParsedRequest,
} from '@dutymark/domain';
import { invariant } from 'es-toolkit';

import { addWriteTime } from '../platform/addWriteTime';
import { getAgencyCollections, getRootCollections } from '../platform/collections';
import { commitTransaction } from '../platform/commitTransaction';
import { getDocuments, readDocuments } from '../platform/documents';
import type { AccountContext, AccountHandler } from '../platform/handler';
import { consumeRateLimit } from '../platform/rateLimits';
import { createRefusal } from '../platform/refusal';
import { reserveUserIds } from '../platform/userIds';
import {
  createAccount,
  findAccount,
  getMinAuthTime,
  isSignedInTo,
  requirePassword,
} from './authAccounts';
import { buildUser, queryMemberships } from './userRecords';

interface Registration extends ParsedRequest<'registerAgency'> {
  userId: string;
  hasAccount: boolean;
  minAuthTime: number;
}

function buildOwnerMembership(
  agency: Agency,
  { adminName, email, minAuthTime, userId }: Registration,
): Membership {
  return {
    id: userId,
    agencyId: agency.id,
    agencyName: agency.name,
    userId,
    role: 'admin',
    isOwner: true,
    status: 'active',
    name: adminName,
    email,
    phone: null,
    payrollId: null,
    createdAt: agency.createdAt,
    acceptedAt: agency.createdAt,
    inviteExpiresAt: null,
    minAuthTime,
    isAlertEmailEnabled: true,
  };
}

/** A repeat returns the agency that the user owns under that name, or from an unfinished attempt. */
function createAgency({ firestore, now }: AccountContext, registration: Registration) {
  const { agencyName, hasAccount, timezone, userId } = registration;
  const { agencies, users } = getRootCollections(firestore);
  return commitTransaction(firestore, async (transaction) => {
    const [[user], memberships] = await Promise.all([
      readDocuments(transaction, [users.doc(userId)]),
      transaction.get(queryMemberships(firestore, userId, ['active'])),
    ]);
    const existingOwner = getDocuments(memberships).find(
      (member) => member.isOwner && (member.agencyName === agencyName || !hasAccount),
    );
    if (existingOwner !== undefined) {
      return { agencyId: existingOwner.agencyId };
    }

    const agency = buildTrialAgency({ id: randomUUID(), name: agencyName, timezone }, now);
    const owner = buildOwnerMembership(agency, registration);
    transaction.set(agencies.doc(agency.id), agency);
    transaction.set(
      getAgencyCollections(firestore, agency.id).memberships.doc(userId),
      addWriteTime(owner),
    );
    if (user === undefined) {
      transaction.set(users.doc(userId), buildUser(owner));
    }
    return { agencyId: agency.id };
  });
}

export const registerAgency: AccountHandler<'registerAgency'> = async (request, context) => {
  const { auth, caller, clientAddress, firestore } = context;
  const { email } = request;
  await commitTransaction(firestore, (transaction) =>
    consumeRateLimit(transaction, context, { name: 'registrations', key: clientAddress }),
  );
  const emailRefusal = createRefusal(
    'email_in_use',
    `Email "${email}" has an account that the caller is not signed in to.`,
  );

  const account = await findAccount(auth, { email });
  if (account !== undefined) {
    if (!isSignedInTo(account, caller)) {
      throw emailRefusal;
    }
    const owner = { userId: account.uid, hasAccount: true, minAuthTime: getMinAuthTime(account) };
    return createAgency(context, { ...request, ...owner });
  }

  const password = requirePassword(request.password);
  const [reservation] = await reserveUserIds(context, [request]);
  invariant(reservation, `reserveUserIds returned no entry for "${email}".`);
  const result = await createAgency(context, { ...reservation, hasAccount: false, minAuthTime: 0 });
  // The account is created last, so a retry after a failure is not refused with `email_in_use`.
  await createAccount(context, { uid: reservation.userId, email, password }, emailRefusal);
  return result;
};
