import { getWeekRange, type LocalDate } from '@dutymark/domain';
import { useState } from 'react';

import { CountProgress } from '../../components/CountProgress';
import { useCurrentAgency } from '../../data/currentAgency';
import { usePeriodRecords } from '../../data/usePeriodRecords';

interface WeekCopyProgressProps {
  targetWeekStart: LocalDate;
  plannedCount: number;
}

/** The server commits a copy in batches, so progress is the growth of the target week. */
export function WeekCopyProgress({ targetWeekStart, plannedCount }: WeekCopyProgressProps) {
  const { collections } = useCurrentAgency();
  const shiftCount = usePeriodRecords(collections.shifts, getWeekRange(targetWeekStart)).data
    ?.length;
  const [initialCount, setInitialCount] = useState(shiftCount);
  if (initialCount === undefined && shiftCount !== undefined) {
    setInitialCount(shiftCount);
  }
  const copiedCount = (shiftCount ?? 0) - (initialCount ?? 0);
  return <CountProgress label="Copying" processedCount={copiedCount} totalCount={plannedCount} />;
}
