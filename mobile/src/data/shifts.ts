import { doc } from 'firebase/firestore';

import { useCurrentAgency } from './currentAgency';
import { useLiveQuery } from './useLiveQuery';

export function useShift(shiftId: string) {
  const { agency, collections } = useCurrentAgency();
  return useLiveQuery({
    key: ['shift', agency.id, shiftId],
    source: doc(collections.shifts, shiftId),
  });
}
