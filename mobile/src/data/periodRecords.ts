import type { DateRange } from '@dutymark/domain';
import { query, where, type CollectionReference } from 'firebase/firestore';

import { useCurrentAgency } from './currentAgency';
import { useLiveQuery } from './useLiveQuery';
import { useWorkerFilters } from './useWorkerFilters';

/** The readable documents of a worker-record collection by `workDate`. */
export function usePeriodRecords<Document>(
  collection: CollectionReference<Document>,
  { fromDate, toDate }: DateRange,
  isEnabled = true,
) {
  const { role, workerFilters } = useWorkerFilters();
  return useLiveQuery({
    key: ['periodRecords', collection.path, role, fromDate, toDate],
    source: isEnabled
      ? query(
          collection,
          ...workerFilters,
          where('workDate', '>=', fromDate),
          where('workDate', '<=', toDate),
        )
      : null,
  });
}

/** The readable pending time requests of every period. */
export function usePendingTimeRequests() {
  const { agency, collections } = useCurrentAgency();
  const { role, workerFilters } = useWorkerFilters();
  return useLiveQuery({
    key: ['pendingTimeRequests', agency.id, role],
    source: query(collections.timeRequests, ...workerFilters, where('status', '==', 'pending')),
  });
}
