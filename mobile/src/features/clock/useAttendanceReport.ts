import type { AttendanceReportCause, ClockEvent, ClockLocation, Shift } from '@dutymark/domain';

import { useCurrentAgency } from '../../data/currentAgency';
import { useOutbox, useOutboxSelector } from '../../data/outbox';
import { useShiftRecords } from '../../data/shiftRecords';
import { useServices } from '../../services/ServicesContext';
import { createOutboxFields } from './createOutboxFields';

export type ReportStatus = 'none' | 'pending' | 'sent';
export type SubmitReport = (cause: AttendanceReportCause, location: ClockLocation | null) => void;

export function useIsReportPending(shiftId: string | undefined, type: ClockEvent['type']): boolean {
  return useOutboxSelector(({ items }) =>
    items.some(
      ({ name, request, delivery }) =>
        name === 'createAttendanceReport' &&
        request.shiftId === shiftId &&
        request.type === type &&
        delivery.status === 'pending',
    ),
  );
}

/** The status of the shift's unrejected report of `type`, and the function that enqueues one. */
export function useAttendanceReport(
  shift: Shift,
  type: ClockEvent['type'],
): { reportStatus: ReportStatus; submitReport: SubmitReport } {
  const { collections } = useCurrentAgency();
  const { haptics } = useServices();
  const outbox = useOutbox();
  const { data: reports } = useShiftRecords(collections.attendanceReports, shift.id);
  const unsentStatus = useIsReportPending(shift.id, type) ? 'pending' : 'none';
  // Before a clock-in the shift's own field suffices, and it survives an offline restart.
  const isSent =
    type === 'in'
      ? shift.hasAttendanceReport
      : reports?.some((report) => report.type === type && report.rejection === null);

  return {
    reportStatus: isSent ? 'sent' : unsentStatus,
    submitReport(cause, location) {
      const request = { ...createOutboxFields(shift), type, cause, location };
      void outbox.enqueueCall({ name: 'createAttendanceReport', request });
      haptics.playEffect('success');
    },
  };
}
