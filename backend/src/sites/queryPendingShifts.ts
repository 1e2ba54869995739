import { PENDING_STATUSES, type Shift } from '@dutymark/domain';
import type { Query } from 'firebase-admin/firestore';

import type { AgencyScope } from '../platform/handler';

/** Matches the scheduled and late shifts of `siteId` that have not ended. */
export function queryPendingShifts(
  { collections, now }: AgencyScope,
  siteId: string,
): Query<Shift> {
  return collections.shifts
    .where('siteId', '==', siteId)
    .where('status', 'in', PENDING_STATUSES)
    .where('endAt', '>', now);
}
