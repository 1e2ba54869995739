import {
  formatDuration,
  formatLocalDate,
  formatTimeRange,
  type TimeRequest,
} from '@dutymark/domain';

import { PayablePreview } from '../../components/PayablePreview';
import { useCurrentAgency } from '../../data/currentAgency';
import { Avatar, Card, Column, Metric, Row, Text } from '../../ui';

/** What the worker asks for, beside the shift's current `payableMin`. */
export function TimeRequestCard({
  request,
  payableMin,
}: {
  request: TimeRequest;
  payableMin: number;
}) {
  const { timeFormat } = useCurrentAgency();
  const { claimedTimes } = request;
  return (
    <Card gap="md">
      <Row gap="md">
        <Avatar name={request.staffName} />
        <Column isFlexible>
          <Text variant="bodyStrong">{request.staffName}</Text>
          <Text variant="caption" tone="muted">
            {formatLocalDate(request.workDate)} · {request.siteName}
          </Text>
        </Column>
      </Row>
      <Text>“{request.reason}”</Text>
      {claimedTimes && (
        <Row gap="sm" justify="space-between" canWrap>
          <Metric label="Says they worked" value={formatTimeRange(claimedTimes, timeFormat)} />
          <Metric
            label="Unpaid break"
            value={claimedTimes.breakMin === 0 ? 'None' : formatDuration(claimedTimes.breakMin)}
          />
        </Row>
      )}
      <PayablePreview
        currentMin={payableMin}
        resultLabel="Asks for"
        resultMin={request.claimedMin}
      />
    </Card>
  );
}
