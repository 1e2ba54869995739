import { formatLocalDate, isAssigned, type Shift, type TimesheetLine } from '@dutymark/domain';
import History from 'lucide-react-native/icons/history';

import { useCurrentAgency } from '../data/currentAgency';
import { Banner } from '../ui';

/** Warns an admin that a shift entered after its end can belong to a period that is already paid. */
export function BackdatedShiftBanner({ shift, line }: { shift: Shift; line: TimesheetLine }) {
  const { member } = useCurrentAgency();
  const isBackdated = isAssigned(shift) && shift.assignedAt >= shift.endAt;
  if (member.role !== 'admin' || !isBackdated || line.status === 'approved') {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon={History}
      title="Entered after it ended"
      message={`If you’ve already run payroll for ${formatLocalDate(line.workDate)}, approve this shift at 0h first. Time added after that goes into your next payroll.`}
    />
  );
}
