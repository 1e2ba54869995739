import { countBy, groupBy, keyBy, sortBy } from 'es-toolkit';

import type { Site } from '../sites/site';
import { isSchedulable, type Membership } from '../team/membership';
import { countDaysBetween, getWeekStart, type Interval, type LocalDate } from '../time';
import { isAssigned, type Shift } from './shift';
import { getAssignmentChanges } from './shiftAssignment';
import { findOverlappingShift } from './shiftOverlap';
import { getLocalInterval, getOccurrence } from './shiftRecurrence';
import { buildShift } from './shiftRevision';
import { validateShift } from './shiftValidation';

export type CopySkipReason = 'duplicate' | 'site_archived' | 'already_started' | 'invalid_times';
export type CopyConflictReason = 'overlap' | 'not_schedulable';

export interface WeekCopyInput {
  sourceWeekStart: LocalDate;
  targetWeekStart: LocalDate;
  sourceShifts: Shift[];
  /** The shifts of the target week, and any others that a copy can overlap. */
  existingShifts: Shift[];
  members: Membership[];
  sites: Site[];
  getCopyId: (source: Shift) => string;
  timezone: string;
  now: number;
}

export interface ShiftCopy {
  source: Shift;
  copy: Shift;
  /** Why `copy` is unassigned although `source` is assigned. */
  conflictReason: CopyConflictReason | null;
}

export interface WeekCopyPlan {
  copies: ShiftCopy[];
  /** One entry for each skipped shift. */
  skipReasons: CopySkipReason[];
}

function getContentKey({ siteId, staffUserId }: Shift, { startAt, endAt }: Interval): string {
  return [siteId, staffUserId, startAt, endAt].join('/');
}

/**
 * Returns a function that matches a source shift with its duplicate in the target week. Identical
 * unassigned shifts are separate vacancies, so each target shift is consumed by one match.
 */
function createDuplicateMatcher({ sourceShifts, existingShifts, targetWeekStart }: WeekCopyInput) {
  const targetShifts = existingShifts.filter(
    ({ workDate }) => getWeekStart(workDate) === targetWeekStart,
  );
  const sourceKeys = new Set(sourceShifts.map(({ recurrenceKey }) => recurrenceKey));
  const targetKeys = new Set(targetShifts.map(({ recurrenceKey }) => recurrenceKey));
  const unmatchedCounts = countBy(
    targetShifts
      .filter(({ status }) => status !== 'cancelled')
      .filter((shift) => isAssigned(shift) || !sourceKeys.has(shift.recurrenceKey)),
    (shift) => getContentKey(shift, shift),
  );

  return function matchDuplicate(source: Shift, interval: Interval): boolean {
    if (targetKeys.has(source.recurrenceKey)) {
      return true;
    }
    const contentKey = getContentKey(source, interval);
    const unmatchedCount = unmatchedCounts[contentKey] ?? 0;
    unmatchedCounts[contentKey] = unmatchedCount - 1;
    return unmatchedCount > 0;
  };
}

/** Plans the copy of each source shift that is not cancelled, at the same wall times. */
export function planWeekCopy(input: WeekCopyInput): WeekCopyPlan {
  const { timezone, now } = input;
  const dayOffset = countDaysBetween(input.sourceWeekStart, input.targetWeekStart);
  const sitesById = keyBy(input.sites, ({ id }) => id);
  const workersById = keyBy(input.members.filter(isSchedulable), ({ userId }) => userId);
  const shiftsByUserId = groupBy(
    input.existingShifts.filter(isAssigned),
    ({ staffUserId }) => staffUserId,
  );
  const matchDuplicate = createDuplicateMatcher(input);

  function getConflictReason(userId: string, interval: Interval): CopyConflictReason | null {
    if (workersById[userId] === undefined) {
      return 'not_schedulable';
    }
    return findOverlappingShift(interval, shiftsByUserId[userId] ?? []) ? 'overlap' : null;
  }

  function planShiftCopy(source: Shift): ShiftCopy | CopySkipReason {
    const interval = getOccurrence(getLocalInterval(source, timezone), dayOffset, timezone);
    const site = sitesById[source.siteId];
    if (matchDuplicate(source, interval)) {
      return 'duplicate';
    }
    if (site === undefined || site.archived) {
      return 'site_archived';
    }
    if (interval.startAt < now) {
      return 'already_started';
    }
    // A DST transition can give the same wall times an invalid duration.
    if (validateShift({ ...source, ...interval }, now) !== null) {
      return 'invalid_times';
    }
    const { agencyId, siteId, staffUserId, instructions, unpaidBreakMin, recurrenceKey } = source;
    const conflictReason = staffUserId === null ? null : getConflictReason(staffUserId, interval);
    const assignee = staffUserId === null || conflictReason ? null : workersById[staffUserId];
    const fields = {
      id: input.getCopyId(source),
      agencyId,
      siteId,
      siteName: site.name,
      instructions,
      unpaidBreakMin,
      recurrenceKey,
      ...interval,
      ...getAssignmentChanges(assignee ?? null, now),
    };
    return { source, copy: buildShift(fields, timezone), conflictReason };
  }

  const plan: WeekCopyPlan = { copies: [], skipReasons: [] };
  const sourceShifts = input.sourceShifts.filter(({ status }) => status !== 'cancelled');
  for (const source of sortBy(sourceShifts, ['startAt', 'id'])) {
    const result = planShiftCopy(source);
    if (typeof result === 'string') {
      plan.skipReasons.push(result);
      continue;
    }
    plan.copies.push(result);
    if (isAssigned(result.copy)) {
      (shiftsByUserId[result.copy.staffUserId] ??= []).push(result.copy);
    }
  }
  return plan;
}
