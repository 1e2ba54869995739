import { requireDocument } from '../platform/documents';
import type { AgencyHandler } from '../platform/handler';
import { createRefusal } from '../platform/refusal';
import { runTransaction } from '../platform/transactions';
import { queryPendingShifts } from './queryPendingShifts';

export const archiveSite: AgencyHandler<'archiveSite'> = ({ siteId }, context) =>
  runTransaction(context, async (transaction) => {
    const { collections } = context;
    const siteReference = collections.sites.doc(siteId);
    const activeShiftsQuery = collections.shifts
      .where('siteId', '==', siteId)
      .where('status', '==', 'clocked_in');
    const [pendingShifts, activeShifts] = await Promise.all([
      transaction.get(queryPendingShifts(context, siteId).limit(1)),
      transaction.get(activeShiftsQuery.limit(1)),
      requireDocument(transaction, siteReference),
    ]);
    if (!pendingShifts.empty || !activeShifts.empty) {
      throw createRefusal(
        'site_in_use',
        `Site "${siteId}" has a scheduled, late or clocked-in shift.`,
      );
    }
    transaction.update(siteReference, { archived: true });
    return {};
  });
