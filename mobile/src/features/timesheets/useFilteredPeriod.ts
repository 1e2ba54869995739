import type { DateRange } from '@dutymark/domain';
import { useMemo } from 'react';

import type { RecordFilter } from '../../components/recordFilter';
import { combineResults } from '../../data/combineResults';
import { useCurrentAgency } from '../../data/currentAgency';
import { usePendingTimeRequests, usePeriodRecords } from '../../data/periodRecords';
import type { LiveResult } from '../../data/useLiveQuery';
import { buildTimesheet, type Timesheet } from './buildTimesheet';

export function useFilteredPeriod(period: DateRange, filter: RecordFilter): LiveResult<Timesheet> {
  const { collections } = useCurrentAgency();
  const result = combineResults({
    lines: usePeriodRecords(collections.timesheetLines, period),
    requests: usePendingTimeRequests(),
  });
  const { lines, requests } = result.data ?? {};
  const data = useMemo(
    () => lines && requests && buildTimesheet(lines, requests, filter),
    [filter, lines, requests],
  );
  return { ...result, data };
}
