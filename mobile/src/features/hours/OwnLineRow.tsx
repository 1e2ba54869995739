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
import { spacing } from '@dutymark/theme';
import { StyleSheet } from 'react-native';

import { CarriedLineNote } from '../../components/CarriedLineNote';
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

function AdjustmentText({ adjustment }: { adjustment: Adjustment }) {
  const { adjustmentMin, reason } = adjustment;
  const author = formatAdjustmentAuthor(adjustment);
  return (
    <>
      <Text variant="label" style={styles.adjustment}>
        {formatAdjustment(adjustmentMin)} · {author ?? reason}
      </Text>
      {author !== null && (
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {reason}
        </Text>
      )}
    </>
  );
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
        <AdjustmentText key={adjustment.id} adjustment={adjustment} />
      ))}
      <CarriedLineNote line={line} />
    </ListRow>
  );
}

const styles = StyleSheet.create({ adjustment: { marginTop: spacing.xs } });
