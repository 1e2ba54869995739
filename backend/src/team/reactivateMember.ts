import { countUsedSeats } from '@dutymark/domain';

import { addWriteTime } from '../platform/addWriteTime';
import { getRootCollections } from '../platform/collections';
import { readDocuments } from '../platform/documents';
import type { AgencyHandler } from '../platform/handler';
import { createRefusal } from '../platform/refusal';
import { runMemberTransaction } from './runMemberTransaction';
import { requireFreeSeats } from './seats';

export const reactivateMember: AgencyHandler<'reactivateMember'> = ({ userId }, context) =>
  runMemberTransaction(context, userId, async (transaction, { acceptedAt, role, status }) => {
    if (status === 'active') {
      return {};
    }
    const { users } = getRootCollections(context.firestore);
    const [user] = await readDocuments(transaction, [users.doc(userId)]);
    if (status === 'invited' || acceptedAt === null || user === undefined) {
      throw createRefusal(
        'member_never_accepted',
        `Member "${userId}" has no account that accepted the invite.`,
      );
    }
    await requireFreeSeats(transaction, context, countUsedSeats([{ role, status: 'active' }]));
    transaction.update(
      context.collections.memberships.doc(userId),
      addWriteTime({ status: 'active' }),
    );
    return {};
  });
