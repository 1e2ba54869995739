// Benchmarks import this file in Node, so it must not import React Native.
import {
  getDayBounds,
  getLocalDate,
  listDates,
  MAX_SHIFT_DURATION_MS,
  type LocalDate,
  type Shift,
} from '@dutymark/domain';
import { and, getAggregateFromServer, or, query, sum, where, type Query } from 'firebase/firestore';

/** Matches every shift that overlaps `date`, and every shift that is clocked in. */
export function buildDashboardQuery(
  shifts: Query<Shift>,
  date: LocalDate,
  timezone: string,
): Query<Shift> {
  const dayStartAt = getDayBounds(date, timezone).startAt;
  const earliestWorkDate = getLocalDate(dayStartAt - MAX_SHIFT_DURATION_MS, timezone);
  const workDates = listDates({ fromDate: earliestWorkDate, toDate: date });
  return query(
    shifts,
    or(
      // Unlike a range on `startAt`, equality on `workDate` scans only matching index entries.
      and(where('workDate', 'in', workDates), where('endAt', '>', dayStartAt)),
      where('status', '==', 'clocked_in'),
    ),
  );
}

/**
 * Costs one read per 1,000 shifts and always reaches the server, unlike `getDocsFromServer`,
 * which an identical active listener answers.
 */
export async function fetchRevisionSum(dashboardQuery: Query<Shift>): Promise<number> {
  const snapshot = await getAggregateFromServer(dashboardQuery, { revisionSum: sum('revision') });
  return snapshot.data().revisionSum;
}
