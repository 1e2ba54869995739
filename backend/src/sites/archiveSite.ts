import { PENDING_STATUSES } from '@dutymark/domain';

import { requireDocument } from '../platform/documents';
import type { AgencyHandler } from '../platform/handler';
import { createRefusal } from '../platform/refusal';
import { runTransaction } from '../platform/transactions';

export const archiveSite: AgencyHandler<'archiveSite'> = ({ siteId }, context) =>
  runTransaction(context, async (transaction) => {
    const { collections, now } = context;
    const siteReference = collections.sites.doc(siteId);
    const siteShifts = collections.shifts.where('siteId', '==', siteId).limit(1);
    const [pendingShifts, activeShifts] = await Promise.all([
      transaction.get(siteShifts.where('status', 'in', PENDING_STATUSES).where('endAt', '>', now)),
      transaction.get(siteShifts.where('status', '==', 'clocked_in')),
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
