import { formatTime, getLocalDate, formatTimeOnShift, hasClockDrift } from '@dutymark/domain';
import { spacing } from '@dutymark/theme';
import { StyleSheet } from 'react-native';

import { NoteDeliveryStatus } from '../../components/NoteDeliveryStatus';
import { useCurrentAgency } from '../../data/currentAgency';
import { Column, Row, Text } from '../../ui';
import type { NoteEntry } from './noteEntries';

export function NoteRow({ entry }: { entry: NoteEntry }) {
  const { timeFormat } = useCurrentAgency();
  const { id, text, deviceTime, displayTime, delivery } = entry;
  const displayDate = getLocalDate(displayTime, timeFormat.timezone);
  return (
    <Row gap="md" align="baseline" style={styles.row}>
      <Text variant="label" tone="muted" isTabular>
        {formatTime(displayTime, timeFormat)}
      </Text>
      <Column gap="xs" isFlexible>
        <Text selectable>{text}</Text>
        {hasClockDrift(deviceTime, displayTime) && (
          <Text variant="caption" tone="muted">
            Written on the phone:{' '}
            {formatTimeOnShift(deviceTime, { workDate: displayDate }, timeFormat)}
          </Text>
        )}
        <NoteDeliveryStatus clientId={id} delivery={delivery} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
