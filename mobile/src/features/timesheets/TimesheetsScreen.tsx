import { findPayPeriod, type GroupTotals, type LocalDate } from '@dutymark/domain';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState } from 'react';

import { ListFallback } from '../../components/ListFallback';
import { PeriodPicker } from '../../components/PeriodPicker';
import { StaleBanner } from '../../components/QueryView';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { EMPTY_FILTER } from '../../components/recordFilter';
import { Button, Card, GroupedList, IconButton, Screen, TitleBar } from '../../ui';
import type { TimesheetRow } from './buildTimesheet';
import { ClosedPeriodBanner } from './ClosedPeriodBanner';
import { EarlierDraftsBanner } from './EarlierDraftsBanner';
import { ExportSheet } from './ExportSheet';
import { GroupTotalsRow } from './GroupTotalsRow';
import { PeriodAction } from './PeriodAction';
import { PeriodTotals } from './PeriodTotals';
import { TimesheetEmptyState } from './TimesheetEmptyState';
import { TimesheetFilters } from './TimesheetFilters';
import { TimesheetLineRow } from './TimesheetLineRow';
import { listSections, resolveView, type TimesheetView } from './timesheetViews';
import { usePayPeriod } from './usePayPeriod';
import { useFilteredPeriod } from './useFilteredPeriod';

export function TimesheetsScreen() {
  const [period, selectPeriod] = usePayPeriod();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [selectedView, setSelectedView] = useState<TimesheetView>('review');
  const [isExportOpen, setIsExportOpen] = useState(false);
  const result = useFilteredPeriod(period, filter);
  const timesheet = result.data;
  const view = timesheet ? resolveView(selectedView, timesheet) : selectedView;
  const sections = useMemo(
    () => (timesheet ? listSections(view, timesheet) : []),
    [timesheet, view],
  );

  function showView(nextView: TimesheetView, nextFilter = EMPTY_FILTER): void {
    setSelectedView(nextView);
    setFilter(nextFilter);
  }

  function reviewPeriodOf(date: LocalDate): void {
    selectPeriod(findPayPeriod(period, date));
    showView('review');
  }

  function renderItem(item: TimesheetRow | GroupTotals) {
    if ('shiftId' in item) {
      return (
        <TimesheetLineRow row={item} hasDate={view === 'review' || item.carryDirection !== null} />
      );
    }
    const filterField = view === 'site' ? 'siteId' : 'staffUserId';
    return (
      <GroupTotalsRow
        totals={item}
        isSite={view === 'site'}
        onPress={() => showView('days', { ...filter, [filterField]: item.id })}
      />
    );
  }

  return (
    <Screen
      header={
        <TitleBar
          title="Timesheets"
          actions={<IconButton label="Export" icon={Share} onPress={() => setIsExportOpen(true)} />}
        />
      }
    >
      <GroupedList
        sections={sections}
        renderItem={renderItem}
        onRefresh={result.refetch}
        header={
          <>
            {timesheet && result.error && <StaleBanner result={result} />}
            <ReadOnlyBanner />
            <Card gap="md">
              <PeriodPicker period={period} onChange={selectPeriod} />
              <PeriodTotals totals={timesheet?.totals} />
              {timesheet && <PeriodAction period={period} timesheet={timesheet} />}
            </Card>
            {timesheet && <ClosedPeriodBanner period={period} timesheet={timesheet} />}
            <EarlierDraftsBanner beforeDate={period.fromDate} onReview={reviewPeriodOf} />
            <TimesheetFilters
              timesheet={timesheet}
              view={view}
              filter={filter}
              onViewChange={setSelectedView}
              onFilterChange={setFilter}
            />
          </>
        }
        footer={
          timesheet && view === 'review' ? (
            <Button
              label="See all hours and totals"
              variant="link"
              onPress={() => setSelectedView('days')}
            />
          ) : undefined
        }
        emptyState={
          timesheet ? (
            <TimesheetEmptyState
              isFiltered={timesheet.periodLineCount > 0}
              onClearFilter={() => setFilter(EMPTY_FILTER)}
            />
          ) : (
            <ListFallback result={result} />
          )
        }
      />
      <ExportSheet
        period={period}
        filter={filter}
        result={result}
        isOpen={isExportOpen}
        onClose={() => setIsExportOpen(false)}
        onShowDrafts={() => showView('drafts')}
      />
    </Screen>
  );
}
