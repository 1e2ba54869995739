import type { LocalDate } from '@dutymark/domain';

import { useCurrentAgency } from '../../data/currentAgency';
import { useReconciledList } from '../../data/liveList/useReconciledList';
import { buildDashboardFilter } from './buildDashboardFilter';

export function useDashboardShifts(date: LocalDate) {
  const { agency, collections } = useCurrentAgency();
  return useReconciledList({
    collection: collections.shifts,
    filter: buildDashboardFilter(date, agency.timezone),
    checksumField: 'revision',
  });
}
