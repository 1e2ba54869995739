import { where } from 'firebase/firestore';

import { useCurrentAgency } from './currentAgency';

/** Rules are not filters: a worker's query must name the worker. Put `role` in the cache key. */
export function useWorkerFilters() {
  const { role, userId } = useCurrentAgency().member;
  return { role, workerFilters: role === 'staff' ? [where('staffUserId', '==', userId)] : [] };
}
