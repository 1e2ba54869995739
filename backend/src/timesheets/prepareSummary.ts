import {
  addDays,
  canCloseEarly,
  EXPORT_LOOKBACK_DAY_COUNT,
  findCarrySourceRange,
  formatCsvFileName,
  getLocalDate,
  hasPeriodEnded,
  isLineInSummary,
  MAX_EARLY_CLOSE_DAY_COUNT,
  type DateRange,
  type LocalDate,
  type ParsedRequest,
  type SummaryType,
  type TimesheetLine,
} from '@dutymark/domain';

import { getDocuments } from '../platform/documents';
import type { AgencyContext } from '../platform/handler';
import { createFieldRefusal, createRefusal } from '../platform/refusal';
import { buildClosedPeriodsQuery } from './buildClosedPeriodsQuery';
import { closePeriod } from './closePeriod';
import { buildPeriodQuery } from './buildPeriodQuery';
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

function assertCanCloseEarly(type: SummaryType, period: DateRange, today: LocalDate): void {
  // An invoice that closed future dates would empty the payroll of those dates.
  if (type === 'site') {
    throw createFieldRefusal('isFinal', 'Only a payroll summary can close a period early.');
  }
  if (!canCloseEarly(period, today)) {
    throw createFieldRefusal(
      'toDate',
      `A period can be closed once it has started, and up to ${MAX_EARLY_CLOSE_DAY_COUNT} days early.`,
    );
  }
}

/** Returns the earlier drafts that an approval might carry into `period`. */
async function readEarlierDrafts(
  context: AgencyContext,
  period: DateRange,
  closedPeriods: DateRange[],
): Promise<TimesheetLine[]> {
  const sourceRange = findCarrySourceRange(period, closedPeriods);
  return sourceRange === null
    ? []
    : getDocuments(
        await buildPeriodQuery(context, sourceRange).where('status', '==', 'draft').get(),
      );
}

/** Returns the file name and the lines of a summary. A final summary closes its period. */
export async function prepareSummary(
  type: SummaryType,
  request: ParsedRequest<'exportPayrollSummary'>,
  context: AgencyContext,
): Promise<{ fileName: string; lines: TimesheetLine[] }> {
  const period = { fromDate: request.fromDate, toDate: request.toDate };
  const today = getLocalDate(context.now, context.agency.timezone);
  const lookbackDate = addDays(period.fromDate, -EXPORT_LOOKBACK_DAY_COUNT);
  const closedPeriods = getDocuments(await buildClosedPeriodsQuery(context, lookbackDate).get());
  const hasEnded = hasPeriodEnded(period, closedPeriods, today);
  const isFinal = request.isFinal ?? hasEnded;
  if (isFinal && !hasEnded) {
    assertCanCloseEarly(type, period, today);
  }

  const earlierDrafts = await readEarlierDrafts(context, period, closedPeriods);
  const candidates = await readSummaryCandidates(context, period);
  const lines = [...earlierDrafts, ...candidates.lines].filter((line) =>
    isLineInSummary(line, period, closedPeriods),
  );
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
