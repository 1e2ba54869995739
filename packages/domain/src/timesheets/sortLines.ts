import { uniq } from 'es-toolkit';

import { compareNames } from '../team/compareNames';
import type { TimesheetLine } from './timesheetLine';

type SortFields = Pick<TimesheetLine, 'workDate' | 'startAt' | 'staffName'>;

function compareTimes(first: SortFields, second: SortFields): number {
  if (first.workDate === second.workDate) {
    return first.startAt - second.startAt;
  }
  return first.workDate < second.workDate ? -1 : 1;
}

/**
 * Returns `lines` ordered by `workDate`, scheduled start and `staffName`. The sort is stable, so
 * the remaining ties of a query's result keep their order by document id.
 */
export function sortLines<Line extends SortFields>(lines: Line[]): Line[] {
  // Collation is slow, so it runs on the distinct names instead of on each pair of lines.
  const names = uniq(lines.map(({ staffName }) => staffName)).sort(compareNames);
  const ranksByName = new Map(names.map((name, rank) => [name, rank]));
  return lines
    .map((line) => ({ line, nameRank: ranksByName.get(line.staffName) ?? 0 }))
    .sort(
      (first, second) => compareTimes(first.line, second.line) || first.nameRank - second.nameRank,
    )
    .map(({ line }) => line);
}
