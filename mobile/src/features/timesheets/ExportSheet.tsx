import { formatCount, formatPeriod, type DateRange } from '@dutymark/domain';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Building2 from 'lucide-react-native/icons/building-2';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { ActivityIndicator } from 'react-native';

import type { RecordFilter } from '../../components/recordFilter';
import { useToday } from '../../data/currentAgency';
import { useAction } from '../../data/useAction';
import { useCallable } from '../../data/useCallable';
import { useServices } from '../../services/ServicesContext';
import { Banner, IconTile, ListRow, RowGroup, Sheet, useTheme } from '../../ui';
import { useSummaryExport } from './useSummaryExport';

interface ExportRowProps {
  title: string;
  subtitle: string;
  icon: LucideIcon;
  action: { run: () => void; isPending: boolean };
  isDisabled?: boolean;
}

function ExportRow({ icon, action, isDisabled = false, ...rowProps }: ExportRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      titleTone={isDisabled ? 'muted' : undefined}
      leading={<IconTile icon={icon} tone={isDisabled ? 'neutral' : 'accent'} />}
      trailing={
        action.isPending ? (
          <ActivityIndicator aria-label="Exporting" color={colors.accent} />
        ) : undefined
      }
      onPress={isDisabled || action.isPending ? undefined : action.run}
    />
  );
}

interface ExportSheetProps {
  period: DateRange;
  /** Applies to the timesheet only; a summary always covers the whole period. */
  filter: RecordFilter;
  draftCount: number;
  isOpen: boolean;
  onClose: () => void;
  onShowDrafts: () => void;
}

export function ExportSheet({
  period,
  filter,
  draftCount,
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
  const payrollExport = useSummaryExport('exportPayrollSummary', period);
  const siteExport = useSummaryExport('exportSiteSummary', period);
  const isFiltered = filter.staffUserId !== null || filter.siteId !== null;

  function showDrafts(): void {
    sheetProps.onClose();
    onShowDrafts();
  }

  return (
    <Sheet title="Export" subtitle={formatPeriod(period, today)} {...sheetProps}>
      <RowGroup>
        <ExportRow
          title="Timesheet CSV"
          subtitle={`${isFiltered ? 'Lines that match your filters' : 'Every line'}, approved or not`}
          icon={FileSpreadsheet}
          action={timesheetExport}
        />
        <ExportRow
          title="Payroll summary"
          subtitle="Every worker’s total and payroll ID"
          icon={Banknote}
          action={payrollExport}
          isDisabled={draftCount > 0}
        />
        <ExportRow
          title="Site summary"
          subtitle="Every site’s total, for invoicing"
          icon={Building2}
          action={siteExport}
          isDisabled={draftCount > 0}
        />
      </RowGroup>
      {draftCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(draftCount, 'line')} still to approve`}
          message="Summaries need every line approved, so no hours are left out."
          action={{ label: 'Show', onPress: showDrafts }}
        />
      )}
    </Sheet>
  );
}
