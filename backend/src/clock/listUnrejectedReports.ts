import type { AttendanceReport } from '@dutymark/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { getDocuments } from '../platform/documents';
import type { AgencyScope } from '../platform/handler';

/** Returns the reports that make `hasAttendanceReport` true for the shift. */
export async function listUnrejectedReports(
  transaction: Transaction,
  { collections }: AgencyScope,
  shiftId: string,
): Promise<AttendanceReport[]> {
  const query = collections.attendanceReports.where('shiftId', '==', shiftId);
  return getDocuments(await transaction.get(query)).filter(
    ({ type, rejection }) => type !== 'absence' && rejection === null,
  );
}
