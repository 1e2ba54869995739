import { formatDuration, type PayPeriod } from '@dutymark/domain';

import { PeriodPicker } from '../../components/PeriodPicker';
import { Card, Metric, Row } from '../../ui';
import type { Timesheet } from './buildTimesheet';
import { PeriodAction } from './PeriodAction';

interface PeriodSummaryCardProps {
  period: PayPeriod;
  /** Undefined until the period has loaded. */
  timesheet: Timesheet | undefined;
  onPeriodChange: (period: PayPeriod) => void;
}

function formatTotal(durationMin: number | undefined): string {
  return durationMin === undefined ? '–' : formatDuration(durationMin);
}

export function PeriodSummaryCard({ period, timesheet, onPeriodChange }: PeriodSummaryCardProps) {
  const totals = timesheet?.totals;
  return (
    <Card gap="md">
      <PeriodPicker period={period} onChange={onPeriodChange} />
      <Row gap="sm" justify="space-between" canWrap>
        <Metric label="Scheduled" value={formatTotal(totals?.scheduledMin)} />
        <Metric label="Verified" value={formatTotal(totals?.verifiedMin)} />
        <Metric label="Payable" value={formatTotal(totals?.payableMin)} tone="accent" />
      </Row>
      {timesheet && <PeriodAction period={period} timesheet={timesheet} />}
    </Card>
  );
}
