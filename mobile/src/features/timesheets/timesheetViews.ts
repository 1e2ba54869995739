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

function buildSection(
  key: string,
  title: string,
  items: TimesheetRow[],
): ListSection<TimesheetRow> {
  return { key, title, detail: formatDuration(sumLines(items).payableMin), items };
}

/** Carried rows come first, where a long period does not hide them. */
function groupRowsByDate(rows: TimesheetRow[]): ListSection<TimesheetRow>[] {
  const {
    in: carriedInRows = [],
    out: carriedOutRows = [],
    ...rowsByDate
  } = groupBy(rows, (row) => row.carryDirection ?? row.workDate);
  return [
    buildSection('in', 'From earlier periods', carriedInRows),
    buildSection('out', 'In a later period', carriedOutRows),
    ...Object.entries(rowsByDate).map(([workDate, items]) =>
      buildSection(workDate, formatLocalDate(workDate), items),
    ),
  ];
}

export function listSections(
  view: TimesheetView,
  { rows, countedRows, reviewRows }: Timesheet,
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
      return [{ key: view, items: sumLinesByGroup(countedRows, view) }];
  }
}
