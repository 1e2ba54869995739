import { addDays, formatCount, formatDateRange, getWeekRange } from '@dutymark/domain';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';

import { ListFallback } from '../../components/ListFallback';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { useCurrentAgency } from '../../data/currentAgency';
import { useAction } from '../../data/useAction';
import { useCallable } from '../../data/useCallable';
import type { ScreenProps } from '../../routes';
import { showToast } from '../../store/overlays';
import {
  Button,
  Card,
  EmptyState,
  GroupedList,
  ListRow,
  NavigationBar,
  Pager,
  Screen,
  Separator,
  Text,
} from '../../ui';
import { useCloseToSchedule } from './useCloseToSchedule';
import { useWeekCopyPreview, type WeekPair } from './useWeekCopyPreview';
import { WeekCopyProgress } from './WeekCopyProgress';
import { buildWeekCopySections } from './weekCopySections';

/** Moves one of `weeks` by `dayCount`, and once more if it would equal the other week. */
function moveWeek(weeks: WeekPair, name: keyof WeekPair, dayCount: number): WeekPair {
  const movedWeeks = { ...weeks, [name]: addDays(weeks[name], dayCount) };
  return movedWeeks.sourceWeekStart === movedWeeks.targetWeekStart
    ? moveWeek(movedWeeks, name, dayCount)
    : movedWeeks;
}

export function CopyWeekScreen({ route }: ScreenProps<'CopyWeek'>) {
  const { weekStart } = route.params;
  const { timeFormat } = useCurrentAgency();
  const [weeks, setWeeks] = useState<WeekPair>({
    sourceWeekStart: weekStart,
    targetWeekStart: addDays(weekStart, 7),
  });
  const { data: summary, error, refetch } = useWeekCopyPreview(weeks);
  const copyWeek = useCallable('copyWeek');
  const closeToSchedule = useCloseToSchedule();
  const plannedCount = summary?.copiedCount ?? 0;

  const copyAction = useAction(async () => {
    const { copiedCount, unassignedCount, days } = await copyWeek({ ...weeks, isDryRun: false });
    const unassignedText = unassignedCount > 0 ? `, ${unassignedCount} unassigned` : '';
    showToast(`${formatCount(copiedCount, 'shift')} copied${unassignedText}`);
    closeToSchedule(days[0]?.date ?? weeks.targetWeekStart);
  });

  function renderWeekPager(label: string, name: keyof WeekPair) {
    const changeWeek = (dayCount: number) =>
      setWeeks(copyAction.isPending ? weeks : moveWeek(weeks, name, dayCount));
    return (
      <>
        <Text variant="overline" tone="muted" align="center">
          {label}
        </Text>
        <Pager
          title={formatDateRange(getWeekRange(weeks[name]))}
          unitName={`week to ${label.toLowerCase()}`}
          onPrevious={() => changeWeek(-7)}
          onNext={() => changeWeek(7)}
        />
      </>
    );
  }

  return (
    <Screen
      header={<NavigationBar title="Copy week" isModal />}
      footer={
        <>
          {copyAction.isPending && (
            <WeekCopyProgress targetWeekStart={weeks.targetWeekStart} plannedCount={plannedCount} />
          )}
          <Button
            label={plannedCount > 0 ? `Copy ${formatCount(plannedCount, 'shift')}` : 'Copy shifts'}
            icon={Copy}
            isDisabled={plannedCount === 0}
            isBusy={copyAction.isPending}
            onPress={copyAction.run}
          />
        </>
      }
    >
      <GroupedList
        header={
          <>
            <ReadOnlyBanner />
            <Card gap="sm">
              {renderWeekPager('Copy from', 'sourceWeekStart')}
              <Separator />
              {renderWeekPager('Copy to', 'targetWeekStart')}
            </Card>
          </>
        }
        sections={summary ? buildWeekCopySections(summary, timeFormat) : []}
        renderItem={(row) => <ListRow {...row} />}
        onRefresh={refetch}
        emptyState={
          summary ? (
            <EmptyState
              icon={CalendarSearch}
              tone="neutral"
              title="Nothing to copy"
              message="That week has no shifts. Choose another week to copy from."
            />
          ) : (
            <ListFallback result={{ error, refetch }} />
          )
        }
      />
    </Screen>
  );
}
