import {
  buildPushPayload,
  buildShiftReminder,
  isAssigned,
  listUnhandledActions,
  type Agency,
  type PushPayload,
  type Shift,
} from '@dutymark/domain';

export interface PlannedReminder {
  payload: PushPayload;
  /** Server time. */
  dueAt: number;
}

/** Returns the reminders that the scheduled job will send for `shifts` after `now`. */
export function listPlannedReminders(
  shifts: Shift[],
  agency: Agency,
  now: number,
): PlannedReminder[] {
  return shifts.filter(isAssigned).flatMap((shift) =>
    listUnhandledActions(shift)
      .filter(({ dueAt }) => dueAt > now)
      .flatMap(({ type, dueAt }) => {
        const reminder = buildShiftReminder(shift, type, agency, dueAt);
        return reminder === null
          ? []
          : { payload: buildPushPayload({ ...reminder, agencyId: agency.id }), dueAt };
      }),
  );
}
