import { isClockInWindowOpen, selectClockShift, type Shift } from '@dutymark/domain';

import { useNow } from '../../data/serverTime';
import { useIsReportPending } from './useAttendanceReport';

/**
 * Returns the shift that the Clock screen displays. A running shift cannot close while its
 * clock-out report is unsent, so the next open shift replaces it and can receive its own report.
 */
export function useClockShift(shifts: Shift[], preferredShiftId?: string): Shift | undefined {
  const now = useNow();
  const selectedShift = selectClockShift(shifts, now, preferredShiftId);
  const isReportPending = useIsReportPending(selectedShift?.id, 'out');
  if (!isReportPending) {
    return selectedShift;
  }
  const openShifts = shifts.filter((shift) => isClockInWindowOpen(shift, now));
  return selectClockShift(openShifts, now) ?? selectedShift;
}
