import {
  compareLines,
  type DateRange,
  type ParsedRequest,
  type TimesheetLine,
} from '@dutymark/domain';

import type { AgencyScope } from '../platform/handler';
import { readExportDocuments } from '../platform/readExportDocuments';
import { createRefusal } from '../platform/refusal';

/** Returns the matching lines in time order. */
export async function readExportLines(
  { collections }: AgencyScope,
  { staffUserId, siteId, ...period }: ParsedRequest<'exportTimesheet'>,
): Promise<TimesheetLine[]> {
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
  return (await readExportDocuments(query, period)).sort(compareLines);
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
