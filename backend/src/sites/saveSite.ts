import { SITE_RADIUS_M } from '@dutymark/domain';
import { compact } from 'es-toolkit';

import { readDocuments, readPages } from '../platform/documents';
import type { AgencyHandler, AgencyScope } from '../platform/handler';
import { runTransaction } from '../platform/transactions';
import { writeShiftChanges } from '../shifts/writeShiftChanges';
import { queryPendingShifts } from './queryPendingShifts';

/** Keeps a commit below Firestore's 10 MiB limit, and its locks from delaying a clock-in. */
const PAGE_SIZE = 200;

/** Shifts that have ended or have a timesheet line keep their `siteName`. */
async function updateSiteNameOnShifts(scope: AgencyScope, siteId: string, siteName: string) {
  for await (const page of readPages(queryPendingShifts(scope, siteId), PAGE_SIZE)) {
    const references = page.map(({ id }) => scope.collections.shifts.doc(id));
    await runTransaction(scope, async (transaction) => {
      for (const shift of compact(await readDocuments(transaction, references))) {
        if (shift.siteId === siteId && shift.siteName !== siteName) {
          writeShiftChanges(transaction, scope, shift, { siteName });
        }
      }
    });
  }
}

export const saveSite: AgencyHandler<'saveSite'> = async (
  { siteId, radiusM, ...fields },
  context,
) => {
  const { agency, collections, firestore } = context;
  const siteReference = collections.sites.doc(siteId);
  const [previousSite] = await readDocuments(firestore, [siteReference]);
  // The site is written last, so a retry after a failure updates the remaining shifts.
  if (previousSite !== undefined && previousSite.name !== fields.name) {
    await updateSiteNameOnShifts(context, siteId, fields.name);
  }

  return runTransaction(context, async (transaction) => {
    const [storedSite] = await readDocuments(transaction, [siteReference]);
    transaction.set(siteReference, {
      ...fields,
      id: siteId,
      agencyId: agency.id,
      radiusM: radiusM ?? storedSite?.radiusM ?? SITE_RADIUS_M.default,
      archived: storedSite?.archived ?? false,
    });
    return {};
  });
};
