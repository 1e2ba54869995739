import { isClockInWindowOpen, type Shift } from '@dutymark/domain';

/** Whether `shift` is running, or its window is open and the worker expects to attend. */
export function isClockActionDue(shift: Shift, now: number): boolean {
  return (
    shift.status === 'clocked_in' || (isClockInWindowOpen(shift, now) && !shift.hasAbsenceReport)
  );
}
