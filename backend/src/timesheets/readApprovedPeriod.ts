import type { DateRange, TimesheetLine } from '@dutymark/domain';

import type { AgencyScope } from '../platform/handler';
import { readExportDocuments } from '../platform/readExportDocuments';
import { createRefusal } from '../platform/refusal';
import { buildPeriodQuery } from './periodLines';

/** Returns every line of `period`, or refuses with `period_has_drafts`. */
export async function readApprovedPeriod(
  scope: AgencyScope,
  period: DateRange,
): Promise<TimesheetLine[]> {
  const lines = await readExportDocuments(buildPeriodQuery(scope, period), period);
  const draftCount = lines.filter(({ status }) => status === 'draft').length;
  if (draftCount > 0) {
    throw createRefusal(
      'period_has_drafts',
      `Period ${period.fromDate} to ${period.toDate} has draftCount ${draftCount}; expected 0.`,
    );
  }
  return lines;
}
