import { formatLocalDate, type DateRange } from '@dutymark/domain';

import { useToday } from '../../data/currentAgency';
import { useAction } from '../../data/useAction';
import { useCallable } from '../../data/useCallable';
import { useServices } from '../../services/ServicesContext';
import { requestConfirmation } from '../../store/overlays';

function confirmEarlyExport({ toDate }: DateRange): Promise<boolean> {
  return requestConfirmation({
    title: 'This period hasn’t ended',
    message: `Hours worked or corrected from now to the end of ${formatLocalDate(toDate)} won’t be in this file, or in the next period’s. Export it again afterwards so nobody is underpaid.`,
    confirmLabel: 'Export anyway',
  });
}

export function useSummaryExport(
  callableName: 'exportPayrollSummary' | 'exportSiteSummary',
  { fromDate, toDate }: DateRange,
) {
  const { share } = useServices();
  const today = useToday();
  const exportSummary = useCallable(callableName);
  return useAction(async () => {
    const period = { fromDate, toDate };
    if (toDate < today || (await confirmEarlyExport(period))) {
      await share.shareCsv(await exportSummary(period));
    }
  });
}
