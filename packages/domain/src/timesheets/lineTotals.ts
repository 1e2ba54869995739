import { groupBy, sumBy } from 'es-toolkit';

import { compareNames } from '../team/compareNames';
import { getPayableMin, type TimesheetLine } from './timesheetLine';

export interface LineTotals {
  scheduledMin: number;
  verifiedMin: number;
  adjustmentMin: number;
  payableMin: number;
}

/** The totals of one worker or one site. */
export interface GroupTotals extends LineTotals {
  id: string;
  name: string;
}

const GROUP_FIELDS = {
  staff: { idField: 'staffUserId', nameField: 'staffName' },
  site: { idField: 'siteId', nameField: 'siteName' },
} as const;

export type LineGrouping = keyof typeof GROUP_FIELDS;

export function sumLines(lines: TimesheetLine[]): LineTotals {
  return {
    scheduledMin: sumBy(lines, (line) => line.scheduledMin),
    verifiedMin: sumBy(lines, (line) => line.verifiedMin),
    adjustmentMin: sumBy(lines, (line) => line.adjustmentMin),
    payableMin: sumBy(lines, getPayableMin),
  };
}

/** Groups by id and orders by name. A renamed worker or site has the name on its latest shift. */
export function sumLinesByGroup(lines: TimesheetLine[], grouping: LineGrouping): GroupTotals[] {
  const { idField, nameField } = GROUP_FIELDS[grouping];
  return Object.values(groupBy(lines, (line) => line[idField]))
    .map((groupLines) => {
      const latestLine = groupLines.reduce((latest, line) =>
        line.startAt > latest.startAt ? line : latest,
      );
      return { id: latestLine[idField], name: latestLine[nameField], ...sumLines(groupLines) };
    })
    .sort((first, second) => compareNames(first.name, second.name));
}
