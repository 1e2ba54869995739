import {
  compareNames,
  getShiftStatus,
  isAssigned,
  isShiftLocked,
  type Shift,
  type ShiftStatus,
  type Site,
} from '@dutymark/domain';
import { groupBy, sortBy, uniqBy } from 'es-toolkit';

export type ShiftGroupKey = ShiftStatus | 'absence_reported' | 'unassigned';

export interface ShiftGroup {
  key: ShiftGroupKey;
  items: Shift[];
}

/** Display order. Cancelled shifts are not displayed. */
const GROUP_KEYS: ShiftGroupKey[] = [
  'absence_reported',
  'late',
  'unassigned',
  'clocked_in',
  'scheduled',
  'completed',
  'missed',
];

export function getShiftGroupKey(shift: Shift, now: number): ShiftGroupKey {
  if (!isShiftLocked(shift, now)) {
    if (!isAssigned(shift)) {
      return 'unassigned';
    }
    if (shift.hasAbsenceReport) {
      return 'absence_reported';
    }
  }
  return getShiftStatus(shift, now);
}

/** Returns every group in display order, each sorted by `startAt` and then `staffName`. */
export function groupShifts(shifts: Shift[], now: number): ShiftGroup[] {
  const shiftsByKey: Partial<Record<ShiftGroupKey, Shift[]>> = groupBy(
    sortBy(shifts, ['startAt', 'staffName']),
    (shift) => getShiftGroupKey(shift, now),
  );
  return GROUP_KEYS.map((key) => ({ key, items: shiftsByKey[key] ?? [] }));
}

/** Returns the sites that have a displayed shift, sorted by name. */
export function listShiftSites(shifts: Shift[]): Pick<Site, 'id' | 'name'>[] {
  const displayedShifts = shifts.filter(({ status }) => status !== 'cancelled');
  return uniqBy(displayedShifts, ({ siteId }) => siteId)
    .map(({ siteId, siteName }) => ({ id: siteId, name: siteName }))
    .sort((first, second) => compareNames(first.name, second.name));
}
