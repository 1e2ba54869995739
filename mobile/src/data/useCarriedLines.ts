import type { DateRange } from '@dutymark/domain';
import { query, where } from 'firebase/firestore';

import { useCurrentAgency } from './currentAgency';
import { useLiveQuery } from './useLiveQuery';
import { useWorkerFilters } from './useWorkerFilters';

/** The readable lines whose `carriedToDate` is in the given range. */
export function useCarriedLines({ fromDate, toDate }: DateRange) {
  const { agency, collections } = useCurrentAgency();
  const { role, workerFilters } = useWorkerFilters();
  return useLiveQuery({
    key: ['carriedLines', agency.id, role, fromDate, toDate],
    source: query(
      collections.timesheetLines,
      ...workerFilters,
      where('carriedToDate', '>=', fromDate),
      where('carriedToDate', '<=', toDate),
    ),
  });
}
