import { addDays, EXPORT_LOOKBACK_DAY_COUNT, type LocalDate } from '@dutymark/domain';
import { query, where } from 'firebase/firestore';

import { useCurrentAgency } from './currentAgency';
import { useLiveQuery } from './useLiveQuery';

/** The exports that end at most `EXPORT_LOOKBACK_DAY_COUNT` days before `fromDate`. Admins only. */
export function useSummaryExports(fromDate: LocalDate) {
  const { agency, collections } = useCurrentAgency();
  return useLiveQuery({
    key: ['summaryExports', agency.id, fromDate],
    source: query(
      collections.summaryExports,
      where('toDate', '>=', addDays(fromDate, -EXPORT_LOOKBACK_DAY_COUNT)),
    ),
  });
}
