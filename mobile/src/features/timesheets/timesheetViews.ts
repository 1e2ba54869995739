import {
  formatDuration,
  formatLocalDate,
  sumLines,
  sumLinesByGroup,
  type GroupTotals,
  type LineGrouping,
} from '@dutymark/domain';
import { groupBy } from 'es-toolkit';

import type { ListSection } from '../../ui';
import type { Timesheet, TimesheetRow } from './buildTimesheet';

export type TimesheetView = 'review' | 'drafts' | 'days' | LineGrouping;

/** The review and draft views give way to the list of days once they have no row. */
export function resolveView(view: TimesheetView, { rows, reviewRows }: Timesheet): TimesheetView {
  const isEmpty =
    (view === 'review' && reviewRows.length === 0) ||
    (view === 'drafts' && rows.every(({ status }) => status === 'approved'));
  return isEmpty ? 'days' : view;
}

function groupRowsByDate(rows: TimesheetRow[]): ListSection<TimesheetRow>[] {
  return Object.entries(groupBy(rows, (row) => row.workDate)).map(([workDate, items]) => ({
    key: workDate,
    title: formatLocalDate(workDate),
    detail: formatDuration(sumLines(items).payableMin),
    items,
  }));
}

export function listSections(
  view: TimesheetView,
  { rows, reviewRows }: Timesheet,
): ListSection<TimesheetRow | GroupTotals>[] {
  switch (view) {
    case 'review':
      return reviewRows.map((row) => ({ key: view, items: [row] }));
    case 'drafts':
      return groupRowsByDate(rows.filter(({ status }) => status === 'draft'));
    case 'days':
      return groupRowsByDate(rows);
    case 'staff':
    case 'site':
      return [{ key: view, items: sumLinesByGroup(rows, view) }];
  }
}
