import {
  canCloseEarly,
  formatCsvFileName,
  getLocalDate,
  hasPeriodEnded,
  isLineInSummary,
  MAX_EARLY_CLOSE_DAY_COUNT,
  type DateRange,
  type ParsedRequest,
  type SummaryType,
  type TimesheetLine,
} from '@dutymark/domain';

import { getDocuments } from '../platform/documents';
import type { AgencyContext } from '../platform/handler';
import { createFieldRefusal, createRefusal } from '../platform/refusal';
import { buildClosedPeriodsQuery } from './buildClosedPeriodsQuery';
import { closePeriod } from './closePeriod';
import { countSummaryCandidates, readSummaryCandidates } from './summaryCandidates';

function assertNoDrafts(lines: TimesheetLine[], { fromDate, toDate }: DateRange): void {
  const draftCount = lines.filter(({ status }) => status === 'draft').length;
  if (draftCount > 0) {
    throw createRefusal(
      'period_has_drafts',
      `Period ${fromDate} to ${toDate} has draftCount ${draftCount}; expected 0.`,
    );
  }
}

/** Returns the file name and the lines of a summary. A final summary closes its period. */
export async function prepareSummary(
  type: SummaryType,
  request: ParsedRequest<'exportPayrollSummary'>,
  context: AgencyContext,
): Promise<{ fileName: string; lines: TimesheetLine[] }> {
  const period = { fromDate: request.fromDate, toDate: request.toDate };
  const today = getLocalDate(context.now, context.agency.timezone);
  const closedPeriods = getDocuments(await buildClosedPeriodsQuery(context, period.fromDate).get());
  const hasEnded = hasPeriodEnded(period, closedPeriods, today);
  const isFinal = request.isFinal ?? hasEnded;
  if (isFinal && !hasEnded && !canCloseEarly(period, today)) {
    throw createFieldRefusal(
      'toDate',
      `A period can be closed once it has started, and up to ${MAX_EARLY_CLOSE_DAY_COUNT} days early.`,
    );
  }

  const candidates = await readSummaryCandidates(context, period);
  const lines = candidates.lines.filter((line) => isLineInSummary(line, period, closedPeriods));
  assertNoDrafts(lines, period);
  if (!isFinal) {
    return { fileName: formatCsvFileName(`preview-${type}-summary`, period), lines };
  }

  await closePeriod(context, type, period);
  const fileName = formatCsvFileName(`${type}-summary`, period);
  // No line is deleted or redated, so an equal count proves that none arrived before the close.
  if ((await countSummaryCandidates(context, period)) === candidates.matchCount) {
    return { fileName, lines };
  }
  const { lines: currentLines } = await readSummaryCandidates(context, period);
  return {
    fileName,
    lines: currentLines.filter((line) => isLineInSummary(line, period, [period])),
  };
}
