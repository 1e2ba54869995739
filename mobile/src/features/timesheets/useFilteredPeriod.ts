import { addDays, type DateRange } from '@dutymark/domain';
import { unionBy } from 'es-toolkit';
import { query, where } from 'firebase/firestore';
import { useMemo } from 'react';

import type { RecordFilter } from '../../components/recordFilter';
import { combineResults } from '../../data/combineResults';
import { useCurrentAgency } from '../../data/currentAgency';
import { usePendingTimeRequests } from '../../data/usePendingTimeRequests';
import { usePeriodRecords } from '../../data/usePeriodRecords';
import { useCarriedLines } from '../../data/useCarriedLines';
import { useLiveQuery, type LiveResult } from '../../data/useLiveQuery';
import { buildTimesheet, type Timesheet } from './buildTimesheet';

/** Reaches the previous export even if a month was skipped. */
const EXPORT_LOOKBACK_DAY_COUNT = 62;

function useSummaryExports({ fromDate }: DateRange) {
  const { agency, collections } = useCurrentAgency();
  return useLiveQuery({
    key: ['summaryExports', agency.id, fromDate],
    source: query(
      collections.summaryExports,
      where('toDate', '>=', addDays(fromDate, -EXPORT_LOOKBACK_DAY_COUNT)),
    ),
  });
}

export function useFilteredPeriod(period: DateRange, filter: RecordFilter): LiveResult<Timesheet> {
  const { collections } = useCurrentAgency();
  const result = combineResults({
    datedLines: usePeriodRecords(collections.timesheetLines, period),
    carriedLines: useCarriedLines(period),
    pendingRequests: usePendingTimeRequests(),
    summaryExports: useSummaryExports(period),
  });
  const { datedLines, carriedLines, pendingRequests, summaryExports } = result.data ?? {};
  const { fromDate, toDate } = period;
  const data = useMemo(() => {
    if (!datedLines || !carriedLines || !pendingRequests || !summaryExports) {
      return undefined;
    }
    const lines = unionBy(datedLines, carriedLines, ({ id }) => id);
    return buildTimesheet({ lines, pendingRequests, summaryExports }, { fromDate, toDate }, filter);
  }, [carriedLines, datedLines, filter, fromDate, pendingRequests, summaryExports, toDate]);
  return { ...result, data };
}
