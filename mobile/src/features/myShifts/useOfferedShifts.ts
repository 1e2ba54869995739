import { getDayBounds } from '@dutymark/domain';
import { limit, orderBy, query, where } from 'firebase/firestore';

import { useCurrentAgency, useToday } from '../../data/currentAgency';
import { useLiveQuery } from '../../data/useLiveQuery';

const MAX_OFFER_COUNT = 200;

/** Offered shifts that end on or after the current date. */
export function useOfferedShifts() {
  const { agency, collections } = useCurrentAgency();
  const today = useToday();
  return useLiveQuery({
    key: ['offeredShifts', agency.id, today],
    source: query(
      collections.shifts,
      where('isOffered', '==', true),
      where('endAt', '>', getDayBounds(today, agency.timezone).startAt),
      orderBy('endAt'),
      limit(MAX_OFFER_COUNT),
    ),
  });
}
