import { partition, uniq } from 'es-toolkit';

import { readDocuments } from '../platform/documents';
import type { AgencyHandler } from '../platform/handler';
import { createRefusal } from '../platform/refusal';
import { runTransaction } from '../platform/transactions';
import { assertLineClosed } from './lineGuards';

export const approveTimesheetLines: AgencyHandler<'approveTimesheetLines'> = (request, context) =>
  runTransaction(context, async (transaction) => {
    const { collections, member, now } = context;
    const lineIds = uniq(request.lineIds);
    const storedLines = await readDocuments(
      transaction,
      lineIds.map((lineId) => collections.timesheetLines.doc(lineId)),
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
    for (const { id, revision } of unchangedLines) {
      transaction.update(collections.timesheetLines.doc(id), {
        status: 'approved',
        approvedBy: member.userId,
        approvedAt: now,
        revision: revision + 1,
      });
    }
    return { changedLineIds: changedLines.map(({ id }) => id) };
  });
