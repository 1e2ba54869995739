import type { AssignedShift } from '../shifts/shift';
import { formatLocalDate, formatTimeRange } from '../time';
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
  const times = formatTimeRange(shift, { timezone, is24Hour: true });
  return adminUserIds.map((toUserId) => ({
    id: `${getShiftMessageId(shift, actionType)}_${toUserId}`,
    toUserId,
    shiftId: shift.id,
    topic: `${actionType}_alert`,
    title: `${shift.staffName} ${ALERT_TITLE_SUFFIXES[actionType]}`,
    body: `${shift.siteName}, ${formatLocalDate(shift.workDate)}, ${times}. ${describeAttendance(shift)}`,
  }));
}
