import { formatCount, formatDuration, sumLines, type DateRange } from '@dutymark/domain';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Share from 'lucide-react-native/icons/share';

import { CountProgress } from '../../components/CountProgress';
import { useIsReadOnly } from '../../data/useIsReadOnly';
import { useLineApproval } from '../../data/useLineApproval';
import { requestConfirmation } from '../../store/overlays';
import { Button } from '../../ui';
import type { Timesheet } from './buildTimesheet';
import { useSummaryExport } from './useSummaryExport';

/** The period's next step: approve the lines that need no review, then export the payroll. */
export function PeriodAction({ period, timesheet }: { period: DateRange; timesheet: Timesheet }) {
  const { readyRows, periodLineCount, periodDraftCount } = timesheet;
  const isReadOnly = useIsReadOnly();
  const { approveLines, progress } = useLineApproval();
  const payrollExport = useSummaryExport('payroll', { period, timesheet });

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
    return <CountProgress label="Approving" {...progress} />;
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
      label={payrollExport.isFinal ? 'Export payroll summary' : 'Preview payroll summary'}
      icon={Share}
      isBusy={payrollExport.isPending}
      onPress={payrollExport.run}
    />
  );
}
