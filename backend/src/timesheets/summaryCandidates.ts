import type { DateRange, TimesheetLine } from '@dutymark/domain';
import { sumBy, uniqBy } from 'es-toolkit';

import type { AgencyScope } from '../platform/handler';
import { readExportDocuments } from '../platform/readExportDocuments';
import { buildPeriodQuery } from './buildPeriodQuery';

function buildCandidateQueries(scope: AgencyScope, period: DateRange) {
  const carriedLinesQuery = scope.collections.timesheetLines
    .where('carriedToDate', '>=', period.fromDate)
    .where('carriedToDate', '<=', period.toDate)
    .orderBy('carriedToDate');
  return [buildPeriodQuery(scope, period), carriedLinesQuery];
}

/**
 * Returns the lines that are dated in `period` or carried into it. `matchCount` counts a line that
 * is both twice.
 */
export async function readSummaryCandidates(
  scope: AgencyScope,
  period: DateRange,
): Promise<{ lines: TimesheetLine[]; matchCount: number }> {
  const results = await Promise.all(
    buildCandidateQueries(scope, period).map((query) => readExportDocuments(query, period)),
  );
  const matches = results.flat();
  return { lines: uniqBy(matches, ({ id }) => id), matchCount: matches.length };
}

/** Returns the current `matchCount` of `readSummaryCandidates` without reading the lines. */
export async function countSummaryCandidates(
  scope: AgencyScope,
  period: DateRange,
): Promise<number> {
  const snapshots = await Promise.all(
    buildCandidateQueries(scope, period).map((query) => query.count().get()),
  );
  return sumBy(snapshots, (snapshot) => snapshot.data().count);
}
