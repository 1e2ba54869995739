import { formatCount, formatDuration, sumLines, type DateRange } from '@dutymark/domain';
import { sizes } from '@dutymark/theme';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet } from 'react-native';

import { useIsReadOnly } from '../../data/useIsReadOnly';
import { useLineApproval } from '../../data/useLineApproval';
import { requestConfirmation } from '../../store/overlays';
import { Button, Column, ProgressBar, Row, Text } from '../../ui';
import type { Timesheet } from './buildTimesheet';
import { useSummaryExport } from './useSummaryExport';

/** The period's next step: approve the lines that need no review, then export the payroll. */
export function PeriodAction({ period, timesheet }: { period: DateRange; timesheet: Timesheet }) {
  const { readyRows, periodLineCount, periodDraftCount } = timesheet;
  const isReadOnly = useIsReadOnly();
  const { approveLines, progress } = useLineApproval();
  const payrollExport = useSummaryExport('exportPayrollSummary', period);

  async function confirmApproval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Approve ${formatCount(readyRows.length, 'line')}?`,
      message: `This locks ${formatDuration(sumLines(readyRows).payableMin)} for payroll. Any later change is added as a correction.`,
      confirmLabel: 'Approve',
    });
    if (isConfirmed) {
      approveLines(readyRows);
    }
  }

  if (progress) {
    return (
      <Column gap="sm" justify="center" style={styles.progress}>
        <Row gap="sm" justify="space-between">
          <Text variant="label">Approving…</Text>
          <Text variant="caption" tone="muted" isTabular>
            {progress.processedCount.toLocaleString('en-GB')} of{' '}
            {formatCount(progress.totalCount, 'line')}
          </Text>
        </Row>
        <ProgressBar label="Approving" fraction={progress.processedCount / progress.totalCount} />
      </Column>
    );
  }
  if (readyRows.length > 0) {
    const hasFlags = readyRows.some(({ flags }) => flags.length > 0);
    return (
      <Button
        label={
          hasFlags
            ? `Approve ${formatCount(readyRows.length, 'ready line')}`
            : `Approve ${readyRows.length.toLocaleString('en-GB')} with no flags`
        }
        icon={CheckCheck}
        isDisabled={isReadOnly}
        onPress={() => void confirmApproval()}
      />
    );
  }
  if (periodLineCount === 0 || periodDraftCount > 0) {
    return null;
  }
  return (
    <Button
      label="Export payroll summary"
      icon={Share}
      isBusy={payrollExport.isPending}
      onPress={payrollExport.run}
    />
  );
}

const styles = StyleSheet.create({ progress: { minHeight: sizes.control } });
