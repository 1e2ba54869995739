import { formatLocalDate, getPayableMin, type TimesheetLine } from '@dutymark/domain';
import { spacing } from '@dutymark/theme';
import { StyleSheet } from 'react-native';

import { Text } from '../ui';

/** Names the payroll that has the minutes of a carried line. */
export function CarriedLineNote({ line }: { line: TimesheetLine }) {
  if (line.carriedToDate === undefined || getPayableMin(line) === 0) {
    return null;
  }
  return (
    <Text variant="caption" tone="info" style={styles.note}>
      Approved after the cut-off, so it’s in the payroll that covers{' '}
      {formatLocalDate(line.carriedToDate)}.
    </Text>
  );
}

const styles = StyleSheet.create({ note: { marginTop: spacing.xs } });
