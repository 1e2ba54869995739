import {
  formatCsvFileName,
  formatTimesheetCsv,
  sortLines,
  TIMESHEET_CSV_FIELDS,
  type TimesheetCsvLine,
} from '@dutymark/domain';
import type { Query } from 'firebase-admin/firestore';

import type { AgencyHandler } from '../platform/handler';
import { readExportDocuments } from '../platform/readExportDocuments';
import { buildPeriodQuery } from './buildPeriodQuery';

export const exportTimesheet: AgencyHandler<'exportTimesheet'> = async (
  { staffUserId, siteId, ...period },
  context,
) => {
  let query = buildPeriodQuery(context, period);
  if (staffUserId) {
    query = query.where('staffUserId', '==', staffUserId);
  }
  if (siteId) {
    query = query.where('siteId', '==', siteId);
  }
  const projection = query.select(...TIMESHEET_CSV_FIELDS) as Query<TimesheetCsvLine>;
  const lines = await readExportDocuments(projection, period);
  return {
    fileName: formatCsvFileName('timesheet', period),
    csv: formatTimesheetCsv(sortLines(lines), context.agency.timezone),
  };
};
