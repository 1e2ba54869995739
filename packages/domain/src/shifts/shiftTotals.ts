import { sumBy } from 'es-toolkit';

import { getDurationMin } from '../time';
import type { Shift } from './shift';

/** Returns the scheduled minutes of the `shifts` that are not cancelled. */
export function sumScheduledMin(shifts: Shift[]): number {
  return sumBy(shifts, (shift) => (shift.status === 'cancelled' ? 0 : getDurationMin(shift)));
}
