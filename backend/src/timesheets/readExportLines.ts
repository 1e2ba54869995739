import {
  compareLines,
  countDays,
  LIMITS,
  type DateRange,
  type ParsedRequest,
  type TimesheetLine,
} from '@dutymark/domain';

import { readPages } from '../platform/documents';
import type { AgencyScope } from '../platform/handler';
import { createRefusal } from '../platform/refusal';

const PAGE_SIZE = 10_000;

function assertWithinLimit(count: number, limitName: 'exportDayCount' | 'exportLineCount'): void {
  const limit = LIMITS[limitName];
  if (count > limit) {
    throw createRefusal('export_too_large', `The export exceeds ${limitName} ${limit}.`, { limit });
  }
}

/** Returns the matching lines in display order. Past a limit it refuses before reading any. */
export async function readExportLines(
  { collections }: AgencyScope,
  { staffUserId, siteId, ...period }: ParsedRequest<'exportTimesheet'>,
): Promise<TimesheetLine[]> {
  assertWithinLimit(countDays(period), 'exportDayCount');
  let query = collections.timesheetLines
    .where('workDate', '>=', period.fromDate)
    .where('workDate', '<=', period.toDate)
    .orderBy('workDate');
  if (staffUserId) {
    query = query.where('staffUserId', '==', staffUserId);
  }
  if (siteId) {
    query = query.where('siteId', '==', siteId);
  }
  const countQuery = query.limit(LIMITS.exportLineCount + 1).count();
  assertWithinLimit((await countQuery.get()).data().count, 'exportLineCount');

  const pages: TimesheetLine[][] = [];
  for await (const page of readPages(query, PAGE_SIZE)) {
    pages.push(page);
  }
  return pages.flat().sort(compareLines);
}

/** Returns every line of `period`, or refuses with `period_has_drafts`. */
export async function readApprovedPeriod(
  scope: AgencyScope,
  period: DateRange,
): Promise<TimesheetLine[]> {
  const lines = await readExportLines(scope, period);
  const draftCount = lines.filter(({ status }) => status === 'draft').length;
  if (draftCount > 0) {
    throw createRefusal(
      'period_has_drafts',
      `Period ${period.fromDate} to ${period.toDate} has draftCount ${draftCount}; expected 0.`,
    );
  }
  return lines;
}
