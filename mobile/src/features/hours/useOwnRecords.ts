import type { DateRange } from '@dutymark/domain';
import { query, where, type CollectionReference } from 'firebase/firestore';

import { useCurrentAgency } from '../../data/currentAgency';
import { useLiveQuery } from '../../data/useLiveQuery';

/** The signed-in worker's documents in `collection`, by `workDate`. */
export function useOwnRecords<Document>(
  collection: CollectionReference<Document>,
  { fromDate, toDate }: DateRange,
) {
  const { member } = useCurrentAgency();
  return useLiveQuery({
    key: ['ownRecords', collection.path, fromDate, toDate],
    source: query(
      collection,
      where('staffUserId', '==', member.userId),
      where('workDate', '>=', fromDate),
      where('workDate', '<=', toDate),
    ),
  });
}
