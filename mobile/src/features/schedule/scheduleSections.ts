import {
  compareNames,
  formatDuration,
  isAssigned,
  isShiftPending,
  sumScheduledMin,
  type Shift,
} from '@dutymark/domain';
import { groupBy, partition, sortBy } from 'es-toolkit';

import type { ListSection } from '../../ui';

/** Whether `shift` has not ended and nobody is expected to work it. */
export function needsAssignee(shift: Shift, now: number): boolean {
  return (
    isShiftPending(shift, now) &&
    now < shift.endAt &&
    (!isAssigned(shift) || shift.hasAbsenceReport)
  );
}

/** Groups one day's shifts: unassigned, then by site, then cancelled. */
export function buildScheduleSections(dayShifts: Shift[]): ListSection<Shift>[] {
  const [cancelledShifts, activeShifts] = partition(
    sortBy(dayShifts, ['startAt', 'staffName']),
    ({ status }) => status === 'cancelled',
  );
  const [assignedShifts, unassignedShifts] = partition(activeShifts, isAssigned);
  const siteSections = Object.entries(groupBy(assignedShifts, ({ siteId }) => siteId)).map(
    ([siteId, items]) => ({
      key: `site/${siteId}`,
      // A closed shift keeps a renamed site's earlier name, so the last shift has the newest one.
      title: items.at(-1)?.siteName ?? '',
      detail: formatDuration(sumScheduledMin(items)),
      items,
    }),
  );
  return [
    {
      key: 'unassigned',
      title: `Unassigned · ${unassignedShifts.length}`,
      items: unassignedShifts,
    },
    ...siteSections.sort((first, second) => compareNames(first.title, second.title)),
    { key: 'cancelled', title: `Cancelled · ${cancelledShifts.length}`, items: cancelledShifts },
  ];
}
