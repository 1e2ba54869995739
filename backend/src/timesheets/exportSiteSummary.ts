import { formatSiteSummaryCsv, sumLinesByGroup } from '@dutymark/domain';

import type { AgencyHandler } from '../platform/handler';
import { prepareSummary } from './prepareSummary';

export const exportSiteSummary: AgencyHandler<'exportSiteSummary'> = async (request, context) => {
  const { fileName, lines } = await prepareSummary('site', request, context);
  return { fileName, csv: formatSiteSummaryCsv(sumLinesByGroup(lines, 'site')) };
};
