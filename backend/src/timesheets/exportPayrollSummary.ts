import { formatPayrollSummaryCsv, sumLinesByGroup } from '@dutymark/domain';
import { compact } from 'es-toolkit';

import { readDocuments } from '../platform/documents';
import type { AgencyHandler } from '../platform/handler';
import { prepareSummary } from './prepareSummary';

export const exportPayrollSummary: AgencyHandler<'exportPayrollSummary'> = async (
  request,
  context,
) => {
  const { fileName, lines } = await prepareSummary('payroll', request, context);
  const workers = sumLinesByGroup(lines, 'staff');
  const memberships = await readDocuments(
    context.firestore,
    workers.map(({ id }) => context.collections.memberships.doc(id)),
  );
  return { fileName, csv: formatPayrollSummaryCsv(workers, compact(memberships)) };
};
