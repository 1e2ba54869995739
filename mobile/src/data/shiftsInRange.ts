import type { DateRange } from '@dutymark/domain';
import { query, where } from 'firebase/firestore';

import { useCurrentAgency } from './currentAgency';
import { useLiveQuery } from './useLiveQuery';

/** The agency's shifts whose `workDate` is in the range, in any status. Only admins can read it. */
export function useShiftsInRange({ fromDate, toDate }: DateRange, isEnabled = true) {
  const { agency, collections } = useCurrentAgency();
  const filters = [where('workDate', '>=', fromDate), where('workDate', '<=', toDate)];
  return useLiveQuery({
    key: ['shiftsInRange', agency.id, fromDate, toDate],
    source: isEnabled ? query(collections.shifts, ...filters) : null,
  });
}
