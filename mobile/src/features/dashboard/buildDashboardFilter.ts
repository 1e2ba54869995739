// Benchmarks import this file in Node, so it must not import React Native.
import {
  getDayBounds,
  getLocalDate,
  listDates,
  MAX_SHIFT_DURATION_MS,
  type LocalDate,
  type Shift,
} from '@dutymark/domain';
import { and, or, where } from 'firebase/firestore/lite';

import type { ListFilter } from '../../data/liveList/listQueries';

/** Matches every shift that overlaps `date`, and every shift that is clocked in. */
export function buildDashboardFilter(date: LocalDate, timezone: string): ListFilter<Shift> {
  const dayStartAt = getDayBounds(date, timezone).startAt;
  const earliestWorkDate = getLocalDate(dayStartAt - MAX_SHIFT_DURATION_MS, timezone);
  const workDates = listDates({ fromDate: earliestWorkDate, toDate: date });
  return {
    key: ['dashboard', date, timezone],
    constraint: or(
      // Unlike a range on `startAt`, equality on `workDate` scans only matching index entries.
      and(where('workDate', 'in', workDates), where('endAt', '>', dayStartAt)),
      where('status', '==', 'clocked_in'),
    ),
    matchesDocument: ({ workDate, endAt, status }) =>
      (workDates.includes(workDate) && endAt > dayStartAt) || status === 'clocked_in',
  };
}
