import { formatLocalDate, getSummaryDate, type TimesheetLine } from '@dutymark/domain';
import History from 'lucide-react-native/icons/history';

import { useSummaryExports } from '../data/useSummaryExports';
import { Banner } from '../ui';

/** A payroll that was run without a recorded summary leaves its dates open, so nothing is carried. */
export function BackdatedShiftBanner({ line }: { line: TimesheetLine }) {
  const { data: summaryExports } = useSummaryExports(line.workDate);
  if (summaryExports === undefined) {
    return null;
  }
  const summaryDate = formatLocalDate(getSummaryDate(line, summaryExports));
  return (
    <Banner
      tone="info"
      icon={History}
      title="Entered after it ended"
      message={`This shift goes into the payroll that covers ${summaryDate}. If you’ve already run that payroll, approve the shift at 0h, then add the hours as a correction.`}
    />
  );
}
