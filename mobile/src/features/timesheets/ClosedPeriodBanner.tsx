import { formatCount, isDateClosed, listDates, type DateRange } from '@dutymark/domain';
import Lock from 'lucide-react-native/icons/lock';

import { Banner } from '../../ui';
import type { Timesheet } from './buildTimesheet';

interface ClosedPeriodBannerProps {
  period: DateRange;
  timesheet: Timesheet;
}

export function ClosedPeriodBanner({ period, timesheet }: ClosedPeriodBannerProps) {
  const { summaryExports, periodCarriedOutCount } = timesheet;
  if (!listDates(period).every((date) => isDateClosed(date, summaryExports))) {
    return null;
  }
  const laterHours =
    periodCarriedOutCount === 0
      ? 'Hours added from now on go'
      : formatCount(periodCarriedOutCount, 'line added since goes', 'lines added since go');
  return (
    <Banner
      tone="info"
      icon={Lock}
      title="Exported and closed"
      message={`These totals won’t change. ${laterHours} into a later period.`}
    />
  );
}
