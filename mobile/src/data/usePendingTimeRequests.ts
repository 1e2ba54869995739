import { query, where } from 'firebase/firestore';

import { useCurrentAgency } from './currentAgency';
import { useLiveQuery } from './useLiveQuery';
import { useWorkerFilters } from './useWorkerFilters';

/** The readable pending time requests of every period. */
export function usePendingTimeRequests() {
  const { agency, collections } = useCurrentAgency();
  const { role, workerFilters } = useWorkerFilters();
  return useLiveQuery({
    key: ['pendingTimeRequests', agency.id, role],
    source: query(collections.timeRequests, ...workerFilters, where('status', '==', 'pending')),
  });
}
