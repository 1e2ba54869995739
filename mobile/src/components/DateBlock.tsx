import { formatLocalDate, type LocalDate } from '@dutymark/domain';
import { StyleSheet } from 'react-native';

import { Column, Text } from '../ui';

/** The weekday above the day of the month, for the leading slot of a row. */
export function DateBlock({ date }: { date: LocalDate }) {
  return (
    <Column align="center" style={styles.block}>
      <Text variant="overline" tone="muted">
        {formatLocalDate(date, 'weekday')}
      </Text>
      <Text variant="heading" isTabular>
        {formatLocalDate(date, 'dayOfMonth')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ block: { minWidth: 40 } });
