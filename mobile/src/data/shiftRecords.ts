import { query, where, type CollectionReference } from 'firebase/firestore';

import { useCurrentAgency } from './currentAgency';
import { useLiveQuery } from './useLiveQuery';

/** One shift's documents in a worker-record collection, such as `clockEvents`; unordered. */
export function useShiftRecords<Document>(
  collection: CollectionReference<Document>,
  shiftId: string,
) {
  const { member } = useCurrentAgency();
  // Rules are not filters: a worker's query must name the worker.
  const workerFilters = member.role === 'staff' ? [where('staffUserId', '==', member.userId)] : [];
  return useLiveQuery({
    key: ['shiftRecords', collection.path, shiftId],
    source: query(collection, where('shiftId', '==', shiftId), ...workerFilters),
  });
}
