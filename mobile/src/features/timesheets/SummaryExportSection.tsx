import { canCloseEarly, formatCount, hasPeriodEnded, type DateRange } from '@dutymark/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import Building2 from 'lucide-react-native/icons/building-2';
import { useState } from 'react';

import { useToday } from '../../data/currentAgency';
import { Banner, RowGroup, SwitchRow, Text } from '../../ui';
import type { Timesheet } from './buildTimesheet';
import { ExportRow } from './ExportRow';
import { useSummaryExport } from './useSummaryExport';

function describeClosing(hasEnded: boolean, isClosingEarly: boolean): string {
  if (hasEnded) {
    return 'Either summary closes this period for good, for both pay and invoices. Hours added after that go into a later period.';
  }
  return isClosingEarly
    ? 'The payroll summary closes this period. Export the site summary after it.'
    : 'Until this period ends, a summary is only a preview.';
}

interface SummaryExportSectionProps {
  period: DateRange;
  timesheet: Timesheet;
  onShowDrafts: () => void;
}

export function SummaryExportSection({
  period,
  timesheet,
  onShowDrafts,
}: SummaryExportSectionProps) {
  const today = useToday();
  const [isClosingEarly, setIsClosingEarly] = useState(false);
  const payrollExport = useSummaryExport('payroll', { period, timesheet, isClosingEarly });
  const siteExport = useSummaryExport('site', { period, timesheet });
  const hasDrafts = timesheet.periodDraftCount > 0;
  const hasEnded = hasPeriodEnded(period, timesheet.summaryExports, today);

  return (
    <>
      <RowGroup>
        <ExportRow
          title="Payroll summary"
          subtitle="Every worker’s total and payroll ID"
          icon={Banknote}
          action={payrollExport}
          isDisabled={hasDrafts}
        />
        <ExportRow
          title="Site summary"
          subtitle="Every site’s total, for invoicing"
          icon={Building2}
          action={siteExport}
          isDisabled={hasDrafts}
        />
        {!hasDrafts && !hasEnded && canCloseEarly(period, today) && (
          <SwitchRow
            title="Close early"
            subtitle="To run payroll before this period ends"
            isOn={isClosingEarly}
            onChange={setIsClosingEarly}
          />
        )}
      </RowGroup>
      {hasDrafts ? (
        <Banner
          tone="warning"
          title={`${formatCount(timesheet.periodDraftCount, 'line')} still to approve`}
          message="Summaries need every line approved, so no hours are left out."
          action={{ label: 'Show', onPress: onShowDrafts }}
        />
      ) : (
        <Text variant="caption" tone="muted" align="center">
          {describeClosing(hasEnded, isClosingEarly)}
        </Text>
      )}
    </>
  );
}
