import type { AssignedShift } from '../shifts/shift';
import { describeShift } from '../shifts/shiftMessages';
import { getShiftMessageId, type ShiftMessage } from './shiftReminders';

const ALERT_TITLE_SUFFIXES = { late: 'is late', missed: 'missed a shift' };

function describeAttendance({ hasAbsenceReport, hasAttendanceReport }: AssignedShift): string {
  if (hasAttendanceReport) {
    return 'They reported being on site but couldn’t clock in.';
  }
  return hasAbsenceReport ? 'They said they can’t make it.' : 'No clock-in was recorded.';
}

/** Returns one alert for each of `adminUserIds` that `shift` has turned late or missed. */
export function buildShiftAlerts(
  shift: AssignedShift,
  actionType: keyof typeof ALERT_TITLE_SUFFIXES,
  adminUserIds: string[],
  timezone: string,
): ShiftMessage[] {
  return adminUserIds.map((toUserId) => ({
    id: `${getShiftMessageId(shift, actionType)}_${toUserId}`,
    toUserId,
    shiftId: shift.id,
    topic: `${actionType}_alert`,
    title: `${shift.staffName} ${ALERT_TITLE_SUFFIXES[actionType]}`,
    body: `${describeShift(shift, timezone)}\n${describeAttendance(shift)}`,
  }));
}
