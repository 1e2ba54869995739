import { requireDocument } from '../platform/documents';
import type { AgencyHandler } from '../platform/handler';

export const restoreSite: AgencyHandler<'restoreSite'> = async ({ siteId }, context) => {
  const siteReference = context.collections.sites.doc(siteId);
  await requireDocument(context.firestore, siteReference);
  await siteReference.update({ archived: false });
  return {};
};
