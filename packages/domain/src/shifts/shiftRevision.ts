import { getIsoWeekday, getLocalDate } from '../time';
import type { Shift } from './shift';
import { listUnhandledActions } from './shiftActions';

type RequiredShiftField = 'id' | 'agencyId' | 'siteId' | 'siteName' | 'startAt' | 'endAt';

/** Applies `changes` and derives `revision` and `nextActionAt`. Every shift write uses it. */
export function reviseShift<Type extends Shift>(shift: Type, changes: Partial<Type>): Type {
  const changedShift = { ...shift, ...changes };
  return {
    ...changedShift,
    nextActionAt: listUnhandledActions(changedShift)[0]?.dueAt ?? null,
    revision: shift.revision + 1,
  };
}

/** Returns revision 1 of a shift; by default it is scheduled and unassigned. */
export function buildShift(
  fields: Pick<Shift, RequiredShiftField> & Partial<Shift>,
  timezone: string,
): Shift {
  const workDate = getLocalDate(fields.startAt, timezone);
  const initialShift: Shift = {
    staffUserId: null,
    staffName: null,
    assignedAt: null,
    workDate,
    instructions: null,
    unpaidBreakMin: 0,
    status: 'scheduled',
    seriesId: null,
    recurrenceKey: fields.seriesId ? `${fields.seriesId}_${getIsoWeekday(workDate)}` : fields.id,
    isOffered: false,
    changedAt: null,
    clockInAt: null,
    clockOutAt: null,
    flags: [],
    hasAbsenceReport: false,
    hasAttendanceReport: false,
    lastActionAt: null,
    nextActionAt: null,
    revision: 0,
    ...fields,
  };
  return reviseShift(initialShift, {});
}
