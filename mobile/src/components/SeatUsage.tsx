import { formatCount } from '@dutymark/domain';

import { useCurrentAgency } from '../data/currentAgency';
import { Column, ProgressBar, Row, Text } from '../ui';

export function SeatUsage({ usedSeatCount }: { usedSeatCount: number }) {
  const { seatLimit } = useCurrentAgency().agency;
  const [usage, availability] =
    seatLimit === null
      ? [`${formatCount(usedSeatCount, 'seat')} used`, 'No limit']
      : [`${usedSeatCount} of ${seatLimit} seats used`, `${seatLimit - usedSeatCount} free`];
  return (
    <Column gap="md">
      <Row gap="sm" justify="space-between" canWrap>
        <Text variant="bodyStrong">{usage}</Text>
        <Text variant="caption" tone="muted">
          {availability}
        </Text>
      </Row>
      {seatLimit !== null && (
        <ProgressBar
          label="Seats used"
          fraction={usedSeatCount / seatLimit}
          tone={usedSeatCount < seatLimit ? 'accent' : 'warning'}
        />
      )}
    </Column>
  );
}
