import {
  advanceAgencyStatus,
  formatPlanNotice,
  getNextPlanAlertAt,
  getPlanState,
} from '@dutymark/domain';

import type { QueuedMessage } from '../messages/writeMessage';
import { requireDocument } from '../platform/documents';
import type { AgencyScope } from '../platform/handler';
import { commitWithMessages } from '../platform/transactions';
import { listActiveMembers } from '../team/memberQueries';
import { getAgencyReference } from '../team/references';

/**
 * Stores the agency's status at `now`, alerts its admins and advances `nextActionAt`. The alert
 * describes the current state, so a late run writes one alert, and a repeated run writes none.
 * Returns the alerts undelivered.
 */
export async function processDueAgency(scope: AgencyScope): Promise<QueuedMessage[]> {
  const { now } = scope;
  const admins = await listActiveMembers(scope, 'admin');

  const { messages } = await commitWithMessages(scope, async (transaction, queueMessage) => {
    const agencyReference = getAgencyReference(scope);
    const agency = advanceAgencyStatus(await requireDocument(transaction, agencyReference), now);
    if (agency.nextActionAt === null || now < agency.nextActionAt) {
      return;
    }
    transaction.set(agencyReference, { ...agency, nextActionAt: getNextPlanAlertAt(agency, now) });

    const timeFormat = { timezone: agency.timezone, is24Hour: true };
    for (const { isOwner, userId } of admins) {
      const notice = formatPlanNotice(getPlanState(agency, now), { agency, isOwner, timeFormat });
      if (notice !== null) {
        queueMessage({ ...notice, toUserId: userId, topic: 'billing_alert', shiftId: null });
      }
    }
  });
  return messages;
}
