import { getWeekRange, type LocalDate } from '@dutymark/domain';
import { useState } from 'react';

import { useCurrentAgency } from '../../data/currentAgency';
import { usePeriodRecords } from '../../data/periodRecords';
import { ProgressBar } from '../../ui';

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
  return <ProgressBar label="Copying shifts" fraction={copiedCount / Math.max(plannedCount, 1)} />;
}
