import { formatCsvFileName, formatSiteSummaryCsv, sumLinesByGroup } from '@dutymark/domain';

import type { AgencyHandler } from '../platform/handler';
import { readApprovedPeriod } from './readApprovedPeriod';

export const exportSiteSummary: AgencyHandler<'exportSiteSummary'> = async (period, context) => {
  const sites = sumLinesByGroup(await readApprovedPeriod(context, period), 'site');
  return { fileName: formatCsvFileName('site-summary', period), csv: formatSiteSummaryCsv(sites) };
};
