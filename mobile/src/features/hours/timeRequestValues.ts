import {
  addDays,
  ATTENDANCE_REPORT_CAUSE_LABELS,
  AUTO_CLOCK_OUT_DELAY_MS,
  DAY_MS,
  getClockInOpensAt,
  getInstant,
  getLocalDate,
  getLocalTime,
  type AttendanceReport,
  type Interval,
  type LocalDate,
  type LocalTime,
  type Shift,
} from '@dutymark/domain';

export interface WorkedTimes {
  startTime: LocalTime;
  endTime: LocalTime;
  /** Both dates are null, and implied by the times, unless the work can exceed 24 hours. */
  startDate: LocalDate | null;
  endDate: LocalDate | null;
}

/** The device time is ignored unless it is between the window's opening and the report's receipt. */
function getReportedAt({ deviceTime, createdAt }: AttendanceReport, shift: Shift): number {
  const isPlausible =
    deviceTime !== null && getClockInOpensAt(shift) <= deviceTime && deviceTime <= createdAt;
  return isPlausible ? deviceTime : createdAt;
}

function describeReport({ type, cause }: AttendanceReport): string {
  return cause === null
    ? ''
    : `I couldn’t clock ${type}. ${ATTENDANCE_REPORT_CAUSE_LABELS[cause]}.`;
}

/** Prefills each time from an unrejected report, or else the clock, or else the schedule. */
export function getDefaultValues(shift: Shift, reports: AttendanceReport[], timezone: string) {
  const validReports = reports.filter(({ rejection }) => rejection === null);
  const inReport = validReports.find(({ type }) => type === 'in');
  const outReport = validReports.find(({ type }) => type === 'out');
  const firstReport = inReport ?? outReport;
  const startAt = inReport ? getReportedAt(inReport, shift) : (shift.clockInAt ?? shift.startAt);
  const endAt = outReport ? getReportedAt(outReport, shift) : (shift.clockOutAt ?? shift.endAt);
  const canExceedDay = shift.endAt + AUTO_CLOCK_OUT_DELAY_MS - getClockInOpensAt(shift) >= DAY_MS;
  const times: WorkedTimes = {
    startTime: getLocalTime(startAt, timezone),
    endTime: getLocalTime(endAt, timezone),
    startDate: canExceedDay ? getLocalDate(startAt, timezone) : null,
    endDate: canExceedDay ? getLocalDate(endAt, timezone) : null,
  };
  return {
    times,
    breakMin: String(shift.unpaidBreakMin),
    reason: firstReport ? describeReport(firstReport) : '',
  };
}

/** Returns the date on which `startTime` is nearest to the scheduled start of `shift`. */
function inferStartDate(startTime: LocalTime, shift: Shift, timezone: string): LocalDate {
  const offsetMs = shift.startAt - getInstant(`${shift.workDate}T${startTime}`, timezone);
  return addDays(shift.workDate, Math.round(offsetMs / DAY_MS));
}

/** Without an `endDate`, an `endTime` before `startTime` is on the next day. */
export function resolveWorkedInterval(
  times: WorkedTimes,
  shift: Shift,
  timezone: string,
): Interval {
  const { startTime, endTime } = times;
  const startDate = times.startDate ?? inferStartDate(startTime, shift, timezone);
  const endDate = times.endDate ?? addDays(startDate, endTime < startTime ? 1 : 0);
  return {
    startAt: getInstant(`${startDate}T${startTime}`, timezone),
    endAt: getInstant(`${endDate}T${endTime}`, timezone),
  };
}
