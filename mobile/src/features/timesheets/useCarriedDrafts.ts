import {
  findCarrySourceRange,
  isLineInSummary,
  type DateRange,
  type SummaryExport,
  type TimesheetLine,
} from '@dutymark/domain';
import { query, where } from 'firebase/firestore';
import { useMemo } from 'react';

import { useCurrentAgency } from '../../data/currentAgency';
import { useLiveQuery, type LiveResult } from '../../data/useLiveQuery';

const NO_LINES: TimesheetLine[] = [];

/** The drafts on earlier, closed dates that an approval would carry into `period`. */
export function useCarriedDrafts(
  { fromDate, toDate }: DateRange,
  summaryExports: SummaryExport[] | undefined,
): LiveResult<TimesheetLine[]> {
  const { agency, collections } = useCurrentAgency();
  const sourceRange = findCarrySourceRange({ fromDate, toDate }, summaryExports ?? []);
  const result = useLiveQuery({
    key: ['carriedDrafts', agency.id, sourceRange],
    source:
      sourceRange &&
      query(
        collections.timesheetLines,
        where('status', '==', 'draft'),
        where('workDate', '>=', sourceRange.fromDate),
        where('workDate', '<=', sourceRange.toDate),
      ),
  });
  const drafts = sourceRange === null ? NO_LINES : result.data;
  const data = useMemo(
    () =>
      summaryExports &&
      drafts?.filter((line) => isLineInSummary(line, { fromDate, toDate }, summaryExports)),
    [drafts, fromDate, summaryExports, toDate],
  );
  return { ...result, data };
}
