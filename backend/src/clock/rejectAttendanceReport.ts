import { formatLocalDate } from '@dutymark/domain';

import { requireDocument } from '../platform/documents';
import type { AgencyHandler } from '../platform/handler';
import { createFieldRefusal } from '../platform/refusal';
import { runTransaction } from '../platform/transactions';
import { writeShiftChanges } from '../shifts/writeShiftChanges';
import { listUnrejectedReports } from './listUnrejectedReports';

export const rejectAttendanceReport: AgencyHandler<'rejectAttendanceReport'> = (
  { reportId, reason },
  context,
) =>
  runTransaction(context, async (transaction, queueMessage) => {
    const { collections, member, now } = context;
    const reportReference = collections.attendanceReports.doc(reportId);
    const report = await requireDocument(transaction, reportReference);
    if (report.type === 'absence') {
      throw createFieldRefusal('reportId', 'An absence report can’t be rejected.');
    }
    if (report.rejection !== null) {
      return {};
    }
    const [shift, unrejectedReports] = await Promise.all([
      requireDocument(transaction, collections.shifts.doc(report.shiftId)),
      listUnrejectedReports(transaction, context, report.shiftId),
    ]);

    transaction.update(reportReference, {
      rejection: { reason, authorName: member.name, rejectedAt: now },
    });
    writeShiftChanges(transaction, context, shift, {
      hasAttendanceReport: unrejectedReports.some(({ id }) => id !== reportId),
    });
    queueMessage({
      toUserId: report.staffUserId,
      topic: 'report_rejection',
      title: 'Your report was rejected',
      body: `${member.name} rejected your report that you couldn’t clock ${report.type} at ${shift.siteName} on ${formatLocalDate(shift.workDate)}: ${reason}`,
      shiftId: shift.id,
    });
    return {};
  });
