import type { LocalDate } from '@dutymark/domain';

import type { AgencyScope } from '../platform/handler';

/** Selects the exports that `getSummaryDate` needs for lines dated `fromDate` or later. */
export function buildClosedPeriodsQuery({ collections }: AgencyScope, fromDate: LocalDate) {
  return collections.summaryExports.where('toDate', '>=', fromDate);
}
