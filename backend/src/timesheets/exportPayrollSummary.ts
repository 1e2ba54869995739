import { formatCsvFileName, formatPayrollSummaryCsv, sumLinesByGroup } from '@dutymark/domain';
import { compact } from 'es-toolkit';

import { readDocuments } from '../platform/documents';
import type { AgencyHandler } from '../platform/handler';
import { readApprovedPeriod } from './readApprovedPeriod';

export const exportPayrollSummary: AgencyHandler<'exportPayrollSummary'> = async (
  period,
  context,
) => {
  const workers = sumLinesByGroup(await readApprovedPeriod(context, period), 'staff');
  const memberships = await readDocuments(
    context.firestore,
    workers.map(({ id }) => context.collections.memberships.doc(id)),
  );
  return {
    fileName: formatCsvFileName('payroll-summary', period),
    csv: formatPayrollSummaryCsv(workers, compact(memberships)),
  };
};
