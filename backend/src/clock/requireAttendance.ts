import { hasAttendance, type Shift } from '@dutymark/domain';

import { createRefusal } from '../platform/refusal';

export function requireAttendance(shift: Shift): void {
  if (!hasAttendance(shift)) {
    throw createRefusal(
      'not_clocked_in',
      `Shift "${shift.id}" has no clock-in and no unrejected attendance report.`,
    );
  }
}
