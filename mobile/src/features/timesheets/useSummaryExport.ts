import {
  formatLocalDate,
  hasPeriodEnded,
  type DateRange,
  type SummaryType,
} from '@dutymark/domain';

import { useToday } from '../../data/currentAgency';
import { useAction } from '../../data/useAction';
import { useCallable } from '../../data/useCallable';
import { useServices } from '../../services/ServicesContext';
import { requestConfirmation } from '../../store/overlays';
import type { Timesheet } from './buildTimesheet';
import { listExportWarnings } from './listExportWarnings';

const CALLABLE_NAMES = { payroll: 'exportPayrollSummary', site: 'exportSiteSummary' } as const;

interface SummaryExportOptions {
  period: DateRange;
  timesheet: Timesheet;
  isClosingEarly?: boolean;
}

export function useSummaryExport(
  type: SummaryType,
  { period, timesheet, isClosingEarly = false }: SummaryExportOptions,
) {
  const { share } = useServices();
  const exportSummary = useCallable(CALLABLE_NAMES[type]);
  const hasEnded = hasPeriodEnded(period, timesheet.summaryExports, useToday());
  const isFinal = hasEnded || isClosingEarly;
  const { fromDate, toDate } = period;

  async function confirmExport(): Promise<boolean> {
    if (!isFinal) {
      return requestConfirmation({
        title: 'This period hasn’t ended',
        message: `This file is a preview, so don’t pay or invoice from it. Export it again after ${formatLocalDate(toDate)}. To run payroll sooner, choose Close early under Export.`,
        confirmLabel: 'Export preview',
      });
    }
    const warnings = listExportWarnings(type, period, timesheet);
    if (!hasEnded) {
      const consequence = `Hours worked or corrected from now to the end of ${formatLocalDate(toDate)} are paid and invoiced in the next period. You can’t undo this.`;
      return requestConfirmation({
        title: 'Close this period now?',
        message: [consequence, ...warnings].join('\n\n'),
        confirmLabel: 'Close and export',
      });
    }
    return (
      warnings.length === 0 ||
      requestConfirmation({
        title: 'Before you export',
        message: warnings.join('\n\n'),
        confirmLabel: 'Export anyway',
      })
    );
  }

  const action = useAction(async () => {
    if (await confirmExport()) {
      await share.shareCsv(await exportSummary({ fromDate, toDate, isFinal }));
    }
  });
  return { ...action, isFinal };
}
