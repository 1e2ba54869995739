import { getDayBounds, getShiftStartRange, listWorkingUserIds } from '@dutymark/domain';
import { query, where } from 'firebase/firestore';

import { useCurrentAgency, useToday } from '../../data/currentAgency';
import { useLiveQuery } from '../../data/useLiveQuery';

/** The assignees of today's shifts at `siteId`; undefined until they have loaded. */
export function useWorkingUserIds(siteId: string): string[] | undefined {
  const { agency, collections } = useCurrentAgency();
  const today = useToday();
  const dayBounds = getDayBounds(today, agency.timezone);
  const { startAt, endAt } = getShiftStartRange(dayBounds);
  const { data: shifts } = useLiveQuery({
    key: ['siteShifts', agency.id, siteId, today],
    source: query(
      collections.shifts,
      where('siteId', '==', siteId),
      where('startAt', '>=', startAt),
      where('startAt', '<', endAt),
    ),
  });
  return shifts && listWorkingUserIds(shifts, dayBounds);
}
