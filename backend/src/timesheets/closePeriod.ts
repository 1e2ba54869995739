import type { DateRange, SummaryType } from '@dutymark/domain';

import { readDocuments } from '../platform/documents';
import type { AgencyContext } from '../platform/handler';
import { runTransaction } from '../platform/transactions';

/** Records the export. Every approval that commits afterwards carries its lines past `period`. */
export function closePeriod(
  context: AgencyContext,
  type: SummaryType,
  { fromDate, toDate }: DateRange,
): Promise<void> {
  const { agency, collections, member, now } = context;
  const reference = collections.summaryExports.doc(`${type}_${fromDate}_${toDate}`);
  return runTransaction(context, async (transaction) => {
    const [storedExport] = await readDocuments(transaction, [reference]);
    if (storedExport === undefined) {
      transaction.create(reference, {
        id: reference.id,
        agencyId: agency.id,
        type,
        fromDate,
        toDate,
        exportedBy: member.userId,
        exportedAt: now,
      });
    }
  });
}
