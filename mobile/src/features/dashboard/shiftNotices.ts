import { formatDuration, getDurationMin, isShiftPending, type Shift } from '@dutymark/domain';
import type { Tone } from '@dutymark/theme';

import { getShiftGroupKey } from './shiftGroups';

interface ShiftNotice {
  label: string;
  tone: Tone;
}

/** The conditions of `shift` at `now` that are not among its stored flags. */
export function listShiftNotices(shift: Shift, now: number): ShiftNotice[] {
  const groupKey = getShiftGroupKey(shift, now);
  const formatTimeSince = (startAt: number) =>
    formatDuration(getDurationMin({ startAt, endAt: now }));
  const notices: ShiftNotice[] = [];
  if (groupKey === 'absence_reported') {
    notices.push({ label: 'Can’t make it', tone: 'danger' });
  }
  if (groupKey === 'unassigned' && shift.isOffered) {
    notices.push({ label: 'Offered to staff', tone: 'info' });
  }
  if (groupKey === 'late') {
    notices.push({ label: `${formatTimeSince(shift.startAt)} late`, tone: 'warning' });
  }
  if (groupKey === 'clocked_in' && now > shift.endAt) {
    notices.push({ label: `${formatTimeSince(shift.endAt)} over`, tone: 'warning' });
  }
  if (shift.hasAttendanceReport) {
    const label = isShiftPending(shift, now) ? 'Says they’re on site' : 'Reported a clock problem';
    notices.push({ label, tone: 'info' });
  }
  return notices;
}
