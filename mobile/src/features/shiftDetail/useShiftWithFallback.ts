import type { Shift } from '@dutymark/domain';
import { useQueryClient } from '@tanstack/react-query';
import { maxBy } from 'es-toolkit';

import { useCurrentAgency } from '../../data/currentAgency';
import type { ListState } from '../../data/liveList/listState';
import { getListKeyPrefix } from '../../data/liveList/useLiveList';
import { getOwnShiftsKey } from '../../data/ownShifts';
import { PERSISTED_KEY_PREFIX } from '../../data/queryCache';
import { useShift } from '../../data/shifts';
import type { LiveResult } from '../../data/useLiveQuery';

/** Until the server answers, gives the copy in a loaded list, so the screen opens at once and offline. */
export function useShiftWithFallback(shiftId: string): LiveResult<Shift | null> {
  const { agency, collections, member } = useCurrentAgency();
  const queryClient = useQueryClient();
  const result = useShift(shiftId);
  if (result.data !== undefined) {
    return result;
  }

  const ownShiftsKey = [PERSISTED_KEY_PREFIX, ...getOwnShiftsKey(agency.id)];
  // These lists stay in the cache for some minutes after the user loses the admin role.
  const adminLists =
    member.role === 'admin'
      ? queryClient.getQueriesData<ListState<Shift>>({
          queryKey: getListKeyPrefix(collections.shifts),
        })
      : [];
  const lists = [
    { key: ownShiftsKey, shifts: queryClient.getQueryData<Shift[]>(ownShiftsKey) },
    ...adminLists.map(([key, state]) => ({ key, shifts: state?.documents })),
  ];
  const copies = lists.flatMap(({ key, shifts = [] }) =>
    shifts.filter(({ id }) => id === shiftId).map((shift) => ({ key, shift })),
  );
  const latestCopy = maxBy(copies, ({ shift }) => shift.revision);
  if (latestCopy === undefined) {
    return result;
  }
  const updatedAt = queryClient.getQueryState(latestCopy.key)?.dataUpdatedAt ?? 0;
  return { ...result, data: latestCopy.shift, updatedAt };
}
