import type { LocalDate } from '@dutymark/domain';
import { useQuery } from '@tanstack/react-query';

import { useCurrentAgency } from '../../data/currentAgency';
import { useCallable } from '../../data/useCallable';

export interface WeekPair {
  sourceWeekStart: LocalDate;
  targetWeekStart: LocalDate;
}

export function useWeekCopyPreview(weeks: WeekPair) {
  const { agency } = useCurrentAgency();
  const copyWeek = useCallable('copyWeek');
  return useQuery({
    queryKey: ['weekCopyPreview', agency.id, weeks],
    queryFn: () => copyWeek({ ...weeks, isDryRun: true }),
    // Any shift write outdates a preview, so none is kept for reuse.
    gcTime: 0,
  });
}
