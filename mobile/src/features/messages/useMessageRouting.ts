import { selectClockShift } from '@dutymark/domain';

import { useCurrentAgency } from '../../data/currentAgency';
import { useOwnShifts } from '../../data/ownShifts';
import { getServerNow } from '../../data/serverTime';
import { getMessageRoute, type MessageSubject, type Route } from './getMessageRoute';

/** Returns `getMessageRoute` bound to the user's role and current shifts. */
export function useMessageRouting(): (message: MessageSubject) => Route | null {
  const { role } = useCurrentAgency().member;
  const shifts = useOwnShifts().data ?? [];
  return (message) => {
    const { shiftId } = message;
    const isClockShift =
      shiftId !== null && selectClockShift(shifts, getServerNow(), shiftId)?.id === shiftId;
    return getMessageRoute(message, role, isClockShift);
  };
}
