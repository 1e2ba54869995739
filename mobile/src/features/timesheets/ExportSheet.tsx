import { formatPeriod, type DateRange } from '@dutymark/domain';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';

import { ListFallback } from '../../components/ListFallback';
import type { RecordFilter } from '../../components/recordFilter';
import { useToday } from '../../data/currentAgency';
import { useAction } from '../../data/useAction';
import { useCallable } from '../../data/useCallable';
import type { LiveResult } from '../../data/useLiveQuery';
import { useServices } from '../../services/ServicesContext';
import { RowGroup, Sheet, Text } from '../../ui';
import type { Timesheet } from './buildTimesheet';
import { ExportRow } from './ExportRow';
import { SummaryExportSection } from './SummaryExportSection';

interface ExportSheetProps {
  period: DateRange;
  /** Applies to the timesheet CSV only; a summary always covers the whole period. */
  filter: RecordFilter;
  result: LiveResult<Timesheet>;
  isOpen: boolean;
  onClose: () => void;
  onShowDrafts: () => void;
}

export function ExportSheet({
  period,
  filter,
  result,
  onShowDrafts,
  ...sheetProps
}: ExportSheetProps) {
  const { share } = useServices();
  const today = useToday();
  const exportTimesheet = useCallable('exportTimesheet');
  const timesheetExport = useAction(async () => {
    const { fromDate, toDate } = period;
    await share.shareCsv(await exportTimesheet({ fromDate, toDate, ...filter }));
  });
  const isFiltered = filter.staffUserId !== null || filter.siteId !== null;
  const hasCarriedRows = result.data?.rows.some(({ carryDirection }) => carryDirection !== null);

  function showDrafts(): void {
    sheetProps.onClose();
    onShowDrafts();
  }

  return (
    <Sheet title="Export" subtitle={formatPeriod(period, today)} {...sheetProps}>
      <RowGroup>
        <ExportRow
          title="Timesheet CSV"
          subtitle={`${isFiltered ? 'Lines that match your filters' : 'Every line by date'}, approved or not`}
          icon={FileSpreadsheet}
          action={timesheetExport}
        />
      </RowGroup>
      {hasCarriedRows && (
        <Text variant="caption" tone="muted" align="center">
          The CSV keeps carried-over hours on the day worked, so pay from the payroll summary.
        </Text>
      )}
      {result.data ? (
        <SummaryExportSection period={period} timesheet={result.data} onShowDrafts={showDrafts} />
      ) : (
        <ListFallback result={result} />
      )}
    </Sheet>
  );
}
