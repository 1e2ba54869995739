import { query, where, type CollectionReference } from 'firebase/firestore';

import { useLiveQuery } from './useLiveQuery';
import { useWorkerFilters } from './useWorkerFilters';

/** One shift's documents in a worker-record collection, such as `clockEvents`; unordered. */
export function useShiftRecords<Document>(
  collection: CollectionReference<Document>,
  shiftId: string,
) {
  const { role, workerFilters } = useWorkerFilters();
  return useLiveQuery({
    key: ['shiftRecords', collection.path, role, shiftId],
    source: query(collection, where('shiftId', '==', shiftId), ...workerFilters),
  });
}
