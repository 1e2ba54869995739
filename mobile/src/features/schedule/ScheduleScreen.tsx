import {
  addDays,
  formatCount,
  formatDuration,
  formatLocalDate,
  getWeekRange,
  getWeekStart,
  sumScheduledMin,
  type LocalDate,
  type Shift,
} from '@dutymark/domain';
import { spacing } from '@dutymark/theme';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AssignShiftSheet } from '../../components/AssignShiftSheet';
import { StaleBanner } from '../../components/QueryView';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { ShiftActionsSheet } from '../../components/ShiftActionsSheet';
import { EMPTY_FILTER, filterRecords } from '../../components/recordFilter';
import { StaffAndSiteChips } from '../../components/StaffAndSiteChips';
import { TimezoneNote } from '../../components/TimezoneNote';
import { useSheetItem } from '../../components/useSheetItem';
import { useCurrentAgency, useToday } from '../../data/currentAgency';
import { useMembers } from '../../data/members';
import { usePeriodRecords } from '../../data/usePeriodRecords';
import type { AdminTabParams, ScreenProps } from '../../routes';
import { Chip, ChipRow, GroupedList, IconButton, Row, Screen, Text, TitleBar } from '../../ui';
import { ScheduleEmptyState } from './ScheduleEmptyState';
import { ScheduleRow } from './ScheduleRow';
import { buildScheduleSections } from './scheduleSections';
import { WeekPicker } from './WeekPicker';

type ScheduleScreenProps = CompositeScreenProps<
  BottomTabScreenProps<AdminTabParams, 'ShiftsTab'>,
  ScreenProps<'AdminTabs'>
>;

function ShiftTotals({ label, shifts }: { label: string; shifts: Shift[] }) {
  const shiftCount = shifts.filter(({ status }) => status !== 'cancelled').length;
  return (
    <Text variant="caption" tone="muted">
      {label}: {formatCount(shiftCount, 'shift')} ·{' '}
      <Text variant="label">{formatDuration(sumScheduledMin(shifts))}</Text>
    </Text>
  );
}

export function ScheduleScreen({ navigation, route }: ScheduleScreenProps) {
  const { collections } = useCurrentAgency();
  const today = useToday();
  const date = route.params?.date ?? today;
  const week = getWeekRange(date);
  const result = usePeriodRecords(collections.shifts, week);
  const invitedMembers = useMembers().data?.filter(({ status }) => status === 'invited');
  const invitedUserIds = new Set<string | null>(invitedMembers?.map(({ userId }) => userId));
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const actionsSheet = useSheetItem<Shift>();
  const assignSheet = useSheetItem<Shift>();

  const weekShifts = useMemo(() => filterRecords(result.data ?? [], filter), [filter, result.data]);
  const dayShifts = useMemo(
    () => weekShifts.filter(({ workDate }) => workDate === date),
    [date, weekShifts],
  );
  const sections = useMemo(() => buildScheduleSections(dayShifts), [dayShifts]);
  const getLatestRevision = (shift: Shift) =>
    result.data?.find(({ id }) => id === shift.id) ?? shift;
  // Without a `date` parameter, the selection follows the current date past midnight.
  const selectDate = (selectedDate: LocalDate) =>
    navigation.setParams({ date: selectedDate === today ? undefined : selectedDate });
  const openShiftForm = () =>
    navigation.navigate('ShiftForm', {
      date,
      siteId: filter.siteId ?? undefined,
      staffUserId: filter.staffUserId ?? undefined,
    });

  function openWeekCopy(): void {
    // An empty week is the likely target of the copy, not its source.
    const weekStart = result.data?.length === 0 ? addDays(week.fromDate, -7) : week.fromDate;
    navigation.navigate('CopyWeek', { weekStart });
  }

  const listHeader = (
    <>
      {result.data && result.error && <StaleBanner result={result} />}
      <ReadOnlyBanner />
      <WeekPicker selectedDate={date} weekShifts={weekShifts} onSelect={selectDate} />
      <ChipRow>
        <StaffAndSiteChips filter={filter} onChange={setFilter} />
        {week.fromDate !== getWeekStart(today) && (
          <Chip label="Back to today" onPress={() => selectDate(today)} />
        )}
      </ChipRow>
      {weekShifts.length > 0 && (
        <Row gap="xs" justify="space-between" canWrap style={styles.totals}>
          <ShiftTotals label={formatLocalDate(date, 'weekday')} shifts={dayShifts} />
          <ShiftTotals label="Week" shifts={weekShifts} />
        </Row>
      )}
      <TimezoneNote />
    </>
  );

  return (
    <Screen
      header={
        <TitleBar
          title="Shifts"
          caption={formatLocalDate(date, 'month')}
          actions={
            <>
              <IconButton label="Copy week" icon={Copy} onPress={openWeekCopy} />
              <IconButton label="New shift" icon={Plus} variant="primary" onPress={openShiftForm} />
            </>
          }
        />
      }
    >
      <GroupedList
        header={listHeader}
        sections={sections}
        onRefresh={result.refetch}
        renderItem={(shift) => (
          <ScheduleRow
            shift={shift}
            isInvitePending={invitedUserIds.has(shift.staffUserId)}
            onPress={() => actionsSheet.openSheet(shift)}
            onAssignPress={() => assignSheet.openSheet(shift)}
          />
        )}
        emptyState={
          <ScheduleEmptyState
            date={date}
            result={result}
            onAddShift={openShiftForm}
            onClearFilter={() => setFilter(EMPTY_FILTER)}
          />
        }
      />
      {actionsSheet.item && (
        <ShiftActionsSheet
          shift={getLatestRevision(actionsSheet.item)}
          hasDetailsLink
          {...actionsSheet.sheetProps}
        />
      )}
      {assignSheet.item && (
        <AssignShiftSheet shift={getLatestRevision(assignSheet.item)} {...assignSheet.sheetProps} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ totals: { paddingHorizontal: spacing.xs } });
