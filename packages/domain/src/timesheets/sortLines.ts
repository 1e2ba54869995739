import { uniq } from 'es-toolkit';

import { compareNames } from '../team/compareNames';
import type { TimesheetLine } from './timesheetLine';

type SortFields = Pick<TimesheetLine, 'workDate' | 'startAt' | 'staffName'> & { id?: string };

function compareCodeUnits(first = '', second = ''): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/**
 * Returns `lines` ordered by `workDate`, scheduled start, `staffName` and `id`. A query's
 * projection can omit `id`: its ties are already in that order, and the sort is stable.
 */
export function sortLines<Line extends SortFields>(lines: Line[]): Line[] {
  // Collation is slow, so it runs on the distinct names instead of on each pair of lines.
  const names = uniq(lines.map(({ staffName }) => staffName)).sort(compareNames);
  const ranksByName = new Map(names.map((name, rank) => [name, rank]));
  return lines
    .map((line) => ({ line, nameRank: ranksByName.get(line.staffName) ?? 0 }))
    .sort(
      (first, second) =>
        compareCodeUnits(first.line.workDate, second.line.workDate) ||
        first.line.startAt - second.line.startAt ||
        first.nameRank - second.nameRank ||
        compareCodeUnits(first.line.id, second.line.id),
    )
    .map(({ line }) => line);
}
