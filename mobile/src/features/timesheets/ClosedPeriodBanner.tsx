import { formatCount, isPeriodClosed, type DateRange } from '@dutymark/domain';
import Lock from 'lucide-react-native/icons/lock';

import { Banner } from '../../ui';
import type { Timesheet } from './buildTimesheet';

interface ClosedPeriodBannerProps {
  period: DateRange;
  timesheet: Timesheet;
}

export function ClosedPeriodBanner({ period, timesheet }: ClosedPeriodBannerProps) {
  const { summaryExports, periodCarriedOutCount } = timesheet;
  if (!isPeriodClosed(period, summaryExports)) {
    return null;
  }
  const payrollExports = summaryExports.filter(({ type }) => type === 'payroll');
  const laterHours =
    periodCarriedOutCount === 0
      ? 'Hours added from now on go'
      : formatCount(periodCarriedOutCount, 'line added since goes', 'lines added since go');
  return (
    <Banner
      tone="info"
      icon={Lock}
      title={
        isPeriodClosed(period, payrollExports)
          ? 'Closed, payroll exported'
          : 'Closed, payroll still to export'
      }
      message={`These totals won’t change. ${laterHours} into a later period.`}
    />
  );
}
