import { countUsedSeats, type IssuedInvite, type Membership } from '@dutymark/domain';

import { readDocuments } from '../platform/documents';
import type { AgencyContext } from '../platform/handler';
import { runTransaction } from '../platform/transactions';
import { reserveUserIds } from '../platform/userIds';
import { requireFreeSeats } from './seats';
import { sendInviteEmails } from './sendInviteEmails';
import { writeInvites } from './writeInvites';

type Invitee = Pick<Membership, 'email' | 'name' | 'role' | 'phone' | 'payrollId'>;

function buildInvitedMembership(
  { agency, now }: AgencyContext,
  { userId, email, name, role, phone, payrollId }: Invitee & { userId: string },
  formerMember: Membership | undefined,
): Omit<Membership, 'agencyName'> {
  return {
    id: userId,
    agencyId: agency.id,
    userId,
    role,
    isOwner: false,
    status: 'invited',
    name,
    email,
    phone: phone ?? formerMember?.phone ?? null,
    payrollId: payrollId ?? formerMember?.payrollId ?? null,
    createdAt: formerMember?.createdAt ?? now,
    acceptedAt: formerMember?.acceptedAt ?? null,
    inviteExpiresAt: null,
    minAuthTime: formerMember?.minAuthTime ?? 0,
    isAlertEmailEnabled: true,
  };
}

/** Invites all of `invitees` or none, skipping those who are already active or invited. */
export async function inviteMembers(
  context: AgencyContext,
  invitees: Invitee[],
): Promise<IssuedInvite[]> {
  const reservedInvitees = await reserveUserIds(context, invitees);
  const invites = await runTransaction(context, async (transaction) => {
    const storedMembers = await readDocuments(
      transaction,
      reservedInvitees.map(({ userId }) => context.collections.memberships.doc(userId)),
    );
    const members = reservedInvitees.flatMap((invitee, index) => {
      const storedMember = storedMembers[index];
      return storedMember === undefined || storedMember.status === 'deactivated'
        ? [buildInvitedMembership(context, invitee, storedMember)]
        : [];
    });
    if (members.length === 0) {
      return [];
    }
    const agency = await requireFreeSeats(transaction, context, countUsedSeats(members));
    return writeInvites(
      transaction,
      context,
      members.map((member) => ({ ...member, agencyName: agency.name })),
    );
  });
  return sendInviteEmails(context, invites);
}
