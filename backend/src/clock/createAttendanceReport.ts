import {
  ATTENDANCE_REPORT_CAUSE_LABELS,
  calculateDistanceM,
  formatLocalDate,
  formatTime,
  getClockInOpensAt,
  getLocalDate,
  type AssignedShift,
  type AttendanceReport,
  type ParsedRequest,
} from '@dutymark/domain';

import { readDocuments, requireDocument } from '../platform/documents';
import type { AgencyHandler } from '../platform/handler';
import { createRefusal } from '../platform/refusal';
import { runTransaction } from '../platform/transactions';
import { queueAdminAlerts } from '../messages/queueAdminAlerts';
import { writeShiftChanges } from '../shifts/writeShiftChanges';
import { listUnrejectedReports } from './listUnrejectedReports';
import { requireAttendance } from './requireAttendance';
import { requireOwnShift } from './requireOwnShift';

type ReportRequest = ParsedRequest<'createAttendanceReport'>;

/** There is no deadline: the outbox can send a report after the shift is missed or completed. */
function requireReportableShift(shift: AssignedShift, { type }: ReportRequest, now: number): void {
  if (shift.status === 'cancelled') {
    throw createRefusal('shift_cancelled', `Shift "${shift.id}" is cancelled.`);
  }
  if (now < getClockInOpensAt(shift)) {
    throw createRefusal(
      'outside_window',
      `The window of shift "${shift.id}" opens at ${getClockInOpensAt(shift)}; now is ${now}.`,
    );
  }
  if (type === 'out') {
    requireAttendance(shift);
  }
}

function buildAlert(shift: AssignedShift, request: ReportRequest, timezone: string) {
  const { type, cause, deviceTime } = request;
  const action = type === 'in' ? 'were at' : 'finished at';
  const time = formatTime(deviceTime, { timezone, is24Hour: true });
  const date = formatLocalDate(getLocalDate(deviceTime, timezone));
  return {
    topic: 'attendance_alert',
    title: `${shift.staffName} couldn’t clock ${type}`,
    body: `They say they ${action} ${shift.siteName} at ${time} on ${date}. ${ATTENDANCE_REPORT_CAUSE_LABELS[cause]}. This is their own word and isn’t verified.`,
    shiftId: shift.id,
  } as const;
}

export const createAttendanceReport: AgencyHandler<'createAttendanceReport'> = (request, context) =>
  runTransaction(context, async (transaction, queueMessage) => {
    const { agency, collections, firestore, member, now } = context;
    const { clientId, ...reportFields } = request;
    const reportReference = collections.attendanceReports.doc(`${member.userId}_${clientId}`);
    const [storedReport, storedShift] = await readDocuments(transaction, [
      reportReference,
      collections.shifts.doc(request.shiftId),
    ]);
    if (storedReport !== undefined) {
      return { report: storedReport };
    }
    const shift = requireOwnShift(request.shiftId, storedShift, member);
    requireReportableShift(shift, request, now);

    const [earlierReports, site] = await Promise.all([
      shift.hasAttendanceReport ? listUnrejectedReports(transaction, context, shift.id) : [],
      requireDocument(firestore, collections.sites.doc(shift.siteId)),
    ]);
    // One unrejected report of each type per shift bounds the alerts that a worker can cause.
    const earlierReport = earlierReports.find(({ type }) => type === request.type);
    if (earlierReport !== undefined) {
      return { report: earlierReport };
    }

    const report: AttendanceReport = {
      ...reportFields,
      id: reportReference.id,
      agencyId: agency.id,
      staffUserId: member.userId,
      reason: null,
      distanceM: request.location && calculateDistanceM(site, request.location),
      createdAt: now,
      rejection: null,
    };
    transaction.create(reportReference, report);
    writeShiftChanges(transaction, context, shift, { hasAttendanceReport: true });
    await queueAdminAlerts(queueMessage, context, buildAlert(shift, request, agency.timezone));
    return { report };
  });
