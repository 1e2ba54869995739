import { PENDING_STATUSES, SITE_RADIUS_M } from '@dutymark/domain';

import { getDocuments, readDocuments } from '../platform/documents';
import type { AgencyHandler } from '../platform/handler';
import { runTransaction } from '../platform/transactions';
import { writeShiftChanges } from '../shifts/writeShiftChanges';

export const saveSite: AgencyHandler<'saveSite'> = ({ siteId, radiusM, ...fields }, context) =>
  runTransaction(context, async (transaction) => {
    const { agency, collections } = context;
    const siteReference = collections.sites.doc(siteId);
    const [storedSite] = await readDocuments(transaction, [siteReference]);

    // Shifts that have a timesheet line keep the site name that the line was created with.
    if (storedSite !== undefined && storedSite.name !== fields.name) {
      const pendingShiftsQuery = collections.shifts
        .where('siteId', '==', siteId)
        .where('status', 'in', PENDING_STATUSES);
      for (const shift of getDocuments(await transaction.get(pendingShiftsQuery))) {
        writeShiftChanges(transaction, context, shift, { siteName: fields.name });
      }
    }

    transaction.set(siteReference, {
      ...fields,
      id: siteId,
      agencyId: agency.id,
      radiusM: radiusM ?? storedSite?.radiusM ?? SITE_RADIUS_M.default,
      archived: storedSite?.archived ?? false,
    });
    return {};
  });
