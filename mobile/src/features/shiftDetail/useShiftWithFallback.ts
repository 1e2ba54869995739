import type { Shift } from '@dutymark/domain';
import { useQueryClient } from '@tanstack/react-query';

import { useCurrentAgency } from '../../data/currentAgency';
import { getOwnShiftsKey } from '../../data/ownShifts';
import { PERSISTED_KEY_PREFIX } from '../../data/queryCache';
import { useShift } from '../../data/shifts';
import type { LiveResult } from '../../data/useLiveQuery';

/** Until the server answers, a worker gets their stored copy, so instructions are readable offline. */
export function useShiftWithFallback(shiftId: string): LiveResult<Shift | null> {
  const { agency } = useCurrentAgency();
  const result = useShift(shiftId);
  const ownShifts = useQueryClient().getQueryState<Shift[]>([
    PERSISTED_KEY_PREFIX,
    ...getOwnShiftsKey(agency.id),
  ]);
  if (result.data !== undefined || ownShifts === undefined) {
    return result;
  }
  return {
    ...result,
    data: ownShifts.data?.find(({ id }) => id === shiftId),
    updatedAt: ownShifts.dataUpdatedAt,
  };
}
