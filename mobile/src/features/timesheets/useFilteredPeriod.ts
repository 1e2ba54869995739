import type { DateRange } from '@dutymark/domain';
import { uniqBy } from 'es-toolkit';
import { useMemo } from 'react';

import type { RecordFilter } from '../../components/recordFilter';
import { combineResults } from '../../data/combineResults';
import { useCurrentAgency } from '../../data/currentAgency';
import { usePendingTimeRequests } from '../../data/usePendingTimeRequests';
import { usePeriodRecords } from '../../data/usePeriodRecords';
import { useCarriedLines } from '../../data/useCarriedLines';
import type { LiveResult } from '../../data/useLiveQuery';
import { useSummaryExports } from '../../data/useSummaryExports';
import { buildTimesheet, type Timesheet } from './buildTimesheet';
import { useCarriedDrafts } from './useCarriedDrafts';

export function useFilteredPeriod(period: DateRange, filter: RecordFilter): LiveResult<Timesheet> {
  const { collections } = useCurrentAgency();
  const exportsResult = useSummaryExports(period.fromDate);
  const result = combineResults({
    datedLines: usePeriodRecords(collections.timesheetLines, period),
    carriedLines: useCarriedLines(period),
    carriedDrafts: useCarriedDrafts(period, exportsResult.data),
    pendingRequests: usePendingTimeRequests(),
    summaryExports: exportsResult,
  });
  const { datedLines, carriedLines, carriedDrafts, pendingRequests, summaryExports } =
    result.data ?? {};
  const { fromDate, toDate } = period;
  const data = useMemo(() => {
    if (!datedLines || !carriedLines || !carriedDrafts || !pendingRequests || !summaryExports) {
      return undefined;
    }
    const lines = uniqBy([...datedLines, ...carriedLines, ...carriedDrafts], ({ id }) => id);
    return buildTimesheet({ lines, pendingRequests, summaryExports }, { fromDate, toDate }, filter);
  }, [
    carriedDrafts,
    carriedLines,
    datedLines,
    filter,
    fromDate,
    pendingRequests,
    summaryExports,
    toDate,
  ]);
  return { ...result, data };
}
