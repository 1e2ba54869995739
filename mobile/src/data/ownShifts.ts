import { addDays, getDayBounds } from '@dutymark/domain';
import { limit, orderBy, query, where } from 'firebase/firestore';

import { useCurrentAgency, useToday } from './currentAgency';
import { useLiveQuery } from './useLiveQuery';

const PAST_DAY_COUNT = 3;
const MAX_SHIFT_COUNT = 200;

/** The key omits the date, so the stored result also serves an offline start on a later day. */
export function getOwnShiftsKey(agencyId: string) {
  return ['ownShifts', agencyId];
}

/** The signed-in worker's recent and upcoming shifts in time order, in any status. */
export function useOwnShifts() {
  const { agency, collections, member } = useCurrentAgency();
  const { startAt } = getDayBounds(addDays(useToday(), -PAST_DAY_COUNT), agency.timezone);
  return useLiveQuery({
    key: getOwnShiftsKey(agency.id),
    source: query(
      collections.shifts,
      where('staffUserId', '==', member.userId),
      where('endAt', '>', startAt),
      orderBy('endAt'),
      limit(MAX_SHIFT_COUNT),
    ),
    isPersisted: true,
  });
}
