import { DAY_MS, getDurationMin, HOUR_MS } from '../time';
import { MAX_SHIFT_DURATION_MS, type Shift } from './shift';

const MAX_BACKDATE_DAY_COUNT = 31;

/** `field` names a field of the `createShifts` request; `message` is display text. */
interface ShiftFieldError {
  field: 'staffUserId' | 'localStart' | 'localEnd' | 'unpaidBreakMin';
  message: string;
}

/** Returns the first rule that a new or edited `shift` violates, or null. */
export function validateShift(
  shift: Pick<Shift, 'startAt' | 'endAt' | 'staffUserId' | 'unpaidBreakMin'>,
  now: number,
): ShiftFieldError | null {
  if (shift.endAt <= shift.startAt) {
    return { field: 'localEnd', message: 'The shift must end after it starts.' };
  }
  if (shift.endAt - shift.startAt > MAX_SHIFT_DURATION_MS) {
    const message = `A shift can last up to ${MAX_SHIFT_DURATION_MS / HOUR_MS} hours.`;
    return { field: 'localEnd', message };
  }
  if (shift.unpaidBreakMin >= getDurationMin(shift)) {
    return { field: 'unpaidBreakMin', message: 'The break must be shorter than the shift.' };
  }
  if (now - shift.endAt > MAX_BACKDATE_DAY_COUNT * DAY_MS) {
    const message = `A shift can be entered up to ${MAX_BACKDATE_DAY_COUNT} days after it ended.`;
    return { field: 'localStart', message };
  }
  if (shift.staffUserId === null && now >= shift.endAt) {
    const message = 'This shift has already ended. Choose who worked it, or a later time.';
    return { field: 'staffUserId', message };
  }
  return null;
}
