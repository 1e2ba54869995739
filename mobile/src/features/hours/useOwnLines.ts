import { sortLines, type Adjustment, type DateRange, type TimesheetLine } from '@dutymark/domain';
import { sortBy } from 'es-toolkit';

import { combineResults } from '../../data/combineResults';
import { useCurrentAgency } from '../../data/currentAgency';
import type { LiveResult } from '../../data/useLiveQuery';
import { usePendingTimeRequests } from '../../data/usePendingTimeRequests';
import { useOwnRecords } from './useOwnRecords';

export interface OwnLine extends TimesheetLine {
  /** Oldest first. */
  adjustments: Adjustment[];
  hasPendingRequest: boolean;
}

/** The signed-in worker's lines in `week`, in time order. */
export function useOwnLines(week: DateRange): LiveResult<OwnLine[]> {
  const { collections } = useCurrentAgency();
  const { data, ...result } = combineResults({
    lines: useOwnRecords(collections.timesheetLines, week),
    adjustments: useOwnRecords(collections.adjustments, week),
    requests: usePendingTimeRequests(),
  });
  const lines = data?.lines.map((line) => ({
    ...line,
    adjustments: sortBy(
      data.adjustments.filter(({ lineId }) => lineId === line.id),
      ['createdAt'],
    ),
    hasPendingRequest: data.requests.some(({ shiftId }) => shiftId === line.shiftId),
  }));
  return { ...result, data: lines && sortLines(lines) };
}
