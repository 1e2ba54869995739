import {
  formatAdjustment,
  formatDuration,
  formatLocalDate,
  formatTime,
  formatTimeRange,
  getLocalDate,
  getPayableMin,
  type Adjustment,
  type TimeFormat,
} from '@dutymark/domain';
import { compact } from 'es-toolkit';

import { DateBlock } from '../../components/DateBlock';
import { formatAdjustmentAuthor } from '../../components/formatAdjustmentAuthor';
import { getLineStatusStyle } from '../../components/lineStatus';
import { useCurrentAgency } from '../../data/currentAgency';
import { ListRow, Text } from '../../ui';
import type { OwnLine } from './useOwnLines';

const PENDING_REQUEST_STYLE = { label: 'Request sent', tone: 'info' } as const;

function describeLine(line: OwnLine, timeFormat: TimeFormat): string {
  const { clockInAt, clockOutAt } = line;
  if (line.correctedLineId !== null) {
    return `Correction for ${formatLocalDate(getLocalDate(line.startAt, timeFormat.timezone))}`;
  }
  if (clockInAt === null) {
    return 'No clock-in';
  }
  return clockOutAt === null
    ? `Since ${formatTime(clockInAt, timeFormat)}`
    : formatTimeRange({ startAt: clockInAt, endAt: clockOutAt }, timeFormat);
}

function describeAdjustment(adjustment: Adjustment): string {
  const amount = formatAdjustment(adjustment.adjustmentMin);
  return compact([amount, formatAdjustmentAuthor(adjustment), adjustment.reason]).join(' · ');
}

export function OwnLineRow({ line, onPress }: { line: OwnLine; onPress: () => void }) {
  const { timeFormat } = useCurrentAgency();
  const status = line.hasPendingRequest ? PENDING_REQUEST_STYLE : getLineStatusStyle(line);
  return (
    <ListRow
      title={line.siteName}
      subtitle={describeLine(line, timeFormat)}
      leading={<DateBlock date={line.workDate} />}
      trailing={
        <>
          <Text variant="bodyStrong">{formatDuration(getPayableMin(line))}</Text>
          <Text variant="caption" tone={status.tone} align="right">
            {status.label}
          </Text>
        </>
      }
      onPress={onPress}
    >
      {line.adjustments.map((adjustment) => (
        <Text key={adjustment.id} variant="caption" tone="muted" numberOfLines={3}>
          {describeAdjustment(adjustment)}
        </Text>
      ))}
    </ListRow>
  );
}
