import type { Shift } from '@dutymark/domain';
import { sortBy } from 'es-toolkit';

import { useCurrentAgency } from '../data/currentAgency';
import { useShiftRecords } from '../data/shiftRecords';
import { SectionHeading } from '../ui';
import { AttendanceReportCard } from './AttendanceReportCard';

/** The shift's reports of every type, oldest first. Renders nothing when there are none. */
export function AttendanceReportList({ shift }: { shift: Shift }) {
  const { collections, member } = useCurrentAgency();
  const { data: reports = [] } = useShiftRecords(collections.attendanceReports, shift.id);
  if (reports.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={member.role === 'admin' ? 'In their own words' : 'Your reports'} />
      {sortBy(reports, ['createdAt', 'deviceTime']).map((report) => (
        <AttendanceReportCard key={report.id} report={report} shift={shift} />
      ))}
    </>
  );
}
