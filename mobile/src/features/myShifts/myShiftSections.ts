import {
  DAY_MS,
  formatCount,
  formatDuration,
  getDayBounds,
  getLocalDate,
  getWeekStart,
  isShiftPending,
  selectClockShift,
  sumScheduledMin,
  type Shift,
} from '@dutymark/domain';
import { groupBy, partition, sortBy } from 'es-toolkit';

import { formatWeekName } from '../../components/formatWeekName';
import type { ListSection } from '../../ui';

const RECENT_CHANGE_WINDOW_MS = 7 * DAY_MS;

interface GroupedOwnShifts {
  /** The running shift, or else the next one that the worker expects to attend. */
  nextShift: Shift | undefined;
  /** The completed and missed shifts whose scheduled end is today or later. */
  closedShifts: Shift[];
  /** The pending shifts other than `nextShift`, by week. */
  weekSections: ListSection<Shift>[];
}

export function isRecentlyChanged(shift: Shift, now: number): boolean {
  return (
    shift.changedAt !== null &&
    now - shift.changedAt < RECENT_CHANGE_WINDOW_MS &&
    isShiftPending(shift, now)
  );
}

export function groupOwnShifts(shifts: Shift[], timezone: string, now: number): GroupedOwnShifts {
  const today = getLocalDate(now, timezone);
  const todayStartAt = getDayBounds(today, timezone).startAt;
  const getSectionKey = ({ workDate }: Shift) => getWeekStart(workDate < today ? today : workDate);

  const nextShift = selectClockShift(
    shifts.filter(({ status, hasAbsenceReport }) => status === 'clocked_in' || !hasAbsenceReport),
    now,
  );
  const otherShifts = shifts.filter(
    (shift) => shift !== nextShift && shift.status !== 'cancelled' && shift.endAt > todayStartAt,
  );
  const [pendingShifts, closedShifts] = partition(sortBy(otherShifts, ['startAt']), (shift) =>
    isShiftPending(shift, now),
  );
  const shiftsByWeek = groupBy(pendingShifts, getSectionKey);

  const weekSections = Object.entries(shiftsByWeek).map(([key, items]) => {
    const countText =
      nextShift && getSectionKey(nextShift) === key
        ? `${items.length} more`
        : formatCount(items.length, 'shift');
    const detail = `${countText} · ${formatDuration(sumScheduledMin(items))}`;
    return { key, title: formatWeekName(key, today), detail, items };
  });
  return { nextShift, closedShifts, weekSections };
}
