import {
  canReceiveMessages,
  getDayBounds,
  getLocalDate,
  getShiftStartRange,
  listWorkingUserIds,
  type Announcement,
  type Membership,
} from '@dutymark/domain';

import { getDocuments, readDocuments, requireDocument } from '../platform/documents';
import type { AgencyHandler, AgencyScope } from '../platform/handler';
import { createRefusal } from '../platform/refusal';
import { runIdempotentTransaction } from '../platform/transactions';
import { listActiveMembers } from '../team/memberQueries';

async function listSiteMembers(
  { agency, collections, firestore, now }: AgencyScope,
  siteId: string,
) {
  const today = getDayBounds(getLocalDate(now, agency.timezone), agency.timezone);
  const { startAt, endAt } = getShiftStartRange(today);
  const [shifts] = await Promise.all([
    collections.shifts
      .where('siteId', '==', siteId)
      .where('startAt', '>=', startAt)
      .where('startAt', '<', endAt)
      .get(),
    requireDocument(firestore, collections.sites.doc(siteId)),
  ]);
  const userIds = listWorkingUserIds(getDocuments(shifts), today);
  return readDocuments(
    firestore,
    userIds.map((userId) => collections.memberships.doc(userId)),
  );
}

async function listAudienceMembers(
  scope: AgencyScope,
  announcement: Announcement,
): Promise<(Membership | undefined)[]> {
  const { memberships } = scope.collections;
  switch (announcement.audience) {
    case 'member':
      return [await requireDocument(scope.firestore, memberships.doc(announcement.toUserId))];
    case 'site':
      return listSiteMembers(scope, announcement.siteId);
    case 'all_staff':
      return listActiveMembers(scope, 'staff');
  }
}

export const sendMessage: AgencyHandler<'sendMessage'> = async (request, context) => {
  const recipients = (await listAudienceMembers(context, request)).filter(canReceiveMessages);

  return runIdempotentTransaction(context, request.idempotencyKey, (_, queueMessage) => {
    if (recipients.length === 0) {
      throw createRefusal('no_recipients', `Audience "${request.audience}" has no active member.`);
    }
    for (const { userId } of recipients) {
      queueMessage({
        toUserId: userId,
        topic: 'announcement',
        title: `Message from ${context.member.name}`,
        body: request.body,
        shiftId: null,
      });
    }
    return Promise.resolve({ recipientCount: recipients.length });
  });
};
