import { getDayBounds, type ClockEvent, type DateRange } from '@dutymark/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import {
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import { sendRequest } from '../../data/callFunction';
import { useCurrentAgency } from '../../data/currentAgency';

const PAGE_SIZE = 50;

/** The period's clock events, newest first, a page at a time. Null selects every worker. */
export function useAuditEvents({ fromDate, toDate }: DateRange, staffUserId: string | null) {
  const { agency, collections } = useCurrentAgency();
  const firstPageQuery = query(
    collections.clockEvents,
    ...(staffUserId === null ? [] : [where('staffUserId', '==', staffUserId)]),
    where('serverTime', '>=', getDayBounds(fromDate, agency.timezone).startAt),
    where('serverTime', '<', getDayBounds(toDate, agency.timezone).endAt),
    orderBy('serverTime', 'desc'),
    orderBy('sequence', 'desc'),
    limit(PAGE_SIZE),
  );

  return useInfiniteQuery({
    queryKey: ['auditEvents', agency.id, fromDate, toDate, staffUserId],
    async queryFn({ pageParam: cursor }) {
      const pageQuery = cursor ? query(firstPageQuery, startAfter(cursor)) : firstPageQuery;
      return (await sendRequest(() => getDocsFromServer(pageQuery))).docs;
    },
    initialPageParam: null as QueryDocumentSnapshot<ClockEvent> | null,
    getNextPageParam: (page) => page[PAGE_SIZE - 1],
    select: ({ pages }) => pages.flat().map((snapshot) => snapshot.data()),
  });
}
