import { getSummaryDate, type TimesheetLine } from '@dutymark/domain';
import { partition, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { addWriteTime } from '../platform/addWriteTime';
import { getDocuments, readDocuments } from '../platform/documents';
import type { AgencyContext, AgencyHandler } from '../platform/handler';
import { createRefusal } from '../platform/refusal';
import { runTransaction } from '../platform/transactions';
import { buildClosedPeriodsQuery } from './buildClosedPeriodsQuery';
import { assertLineClosed } from './lineGuards';

/** Minutes enter a summary only by approval, so this is where a closed period is protected. */
async function writeApprovals(
  transaction: Transaction,
  context: AgencyContext,
  draftLines: TimesheetLine[],
): Promise<void> {
  const [earliestDate] = draftLines.map(({ workDate }) => workDate).sort();
  if (earliestDate === undefined) {
    return;
  }
  // Reading in the transaction orders this approval before or after a concurrent `closePeriod`.
  const closedPeriods = getDocuments(
    await transaction.get(buildClosedPeriodsQuery(context, earliestDate)),
  );
  for (const line of draftLines) {
    const summaryDate = getSummaryDate(line, closedPeriods);
    transaction.update(
      context.collections.timesheetLines.doc(line.id),
      addWriteTime({
        status: 'approved',
        approvedBy: context.member.userId,
        approvedAt: context.now,
        revision: line.revision + 1,
        ...(summaryDate !== line.workDate && { carriedToDate: summaryDate }),
      }),
    );
  }
}

export const approveTimesheetLines: AgencyHandler<'approveTimesheetLines'> = (request, context) =>
  runTransaction(context, async (transaction) => {
    const lineIds = uniq(request.lineIds);
    const storedLines = await readDocuments(
      transaction,
      lineIds.map((lineId) => context.collections.timesheetLines.doc(lineId)),
    );
    const lines = storedLines.map((line, index) => {
      if (line === undefined) {
        throw createRefusal('not_found', `Line "${lineIds[index]}" does not exist.`);
      }
      assertLineClosed(line);
      return line;
    });

    const [unchangedLines, changedLines] = partition(
      lines.filter(({ status }) => status === 'draft'),
      ({ id, revision }) => revision === (request.expectedRevisions?.[id] ?? revision),
    );
    await writeApprovals(transaction, context, unchangedLines);
    return { changedLineIds: changedLines.map(({ id }) => id) };
  });
