import type { DateRange } from '@dutymark/domain';

import type { AgencyScope } from '../platform/handler';

export function buildPeriodQuery({ collections }: AgencyScope, { fromDate, toDate }: DateRange) {
  return collections.timesheetLines
    .where('workDate', '>=', fromDate)
    .where('workDate', '<=', toDate)
    .orderBy('workDate');
}
