import { formatCsvFileName, formatTimesheetCsv } from '@dutymark/domain';

import type { AgencyHandler } from '../platform/handler';
import { readExportLines } from './readExportLines';

export const exportTimesheet: AgencyHandler<'exportTimesheet'> = async (request, context) => {
  const lines = await readExportLines(context, request);
  return {
    fileName: formatCsvFileName('timesheet', request),
    csv: formatTimesheetCsv(lines, context.agency.timezone),
  };
};
