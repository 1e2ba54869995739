import { countBy, groupBy, sortBy } from 'es-toolkit';

import type { LocalDate } from '../time';
import { isAssigned, type Shift } from './shift';
import { sumScheduledMin } from './shiftTotals';
import type { CopyConflictReason, CopySkipReason, WeekCopyPlan } from './weekCopy';

interface CopyTotals {
  copiedCount: number;
  unassignedCount: number;
  scheduledMin: number;
}

export interface CopyDayTotals extends CopyTotals {
  date: LocalDate;
}

/** A copy that is unassigned; `staffName` is the assignee of its source. */
export interface CopyConflict extends Pick<
  Shift,
  'id' | 'siteName' | 'staffName' | 'workDate' | 'startAt' | 'endAt'
> {
  reason: CopyConflictReason;
}

export interface WeekCopySummary extends CopyTotals {
  days: CopyDayTotals[];
  conflicts: CopyConflict[];
  skippedCounts: Partial<Record<CopySkipReason, number>>;
}

function calculateTotals(shifts: Shift[]): CopyTotals {
  return {
    copiedCount: shifts.length,
    unassignedCount: shifts.filter((shift) => !isAssigned(shift)).length,
    scheduledMin: sumScheduledMin(shifts),
  };
}

export function summarizeWeekCopy(plan: WeekCopyPlan): WeekCopySummary {
  const copies = sortBy(plan.copies, [({ copy }) => copy.startAt]);
  const shifts = copies.map(({ copy }) => copy);
  const shiftsByDate = groupBy(shifts, ({ workDate }) => workDate);
  return {
    ...calculateTotals(shifts),
    days: Object.entries(shiftsByDate).map(([date, dayShifts]) => ({
      date,
      ...calculateTotals(dayShifts),
    })),
    conflicts: copies.flatMap(({ source: { staffName }, copy, conflictReason: reason }) => {
      const { id, siteName, workDate, startAt, endAt } = copy;
      return reason ? [{ id, siteName, staffName, workDate, startAt, endAt, reason }] : [];
    }),
    skippedCounts: countBy(plan.skipReasons, (reason) => reason),
  };
}
