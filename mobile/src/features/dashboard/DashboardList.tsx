import type { Shift, ShiftStatus } from '@dutymark/domain';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';

import { AssignShiftSheet } from '../../components/AssignShiftSheet';
import { NotificationPrompt } from '../../components/NotificationPrompt';
import { PlanWarningBanner } from '../../components/PlanWarningBanner';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { SHIFT_STATUS_STYLES } from '../../components/ShiftBadges';
import { TimezoneNote } from '../../components/TimezoneNote';
import { useSheetItem } from '../../components/useSheetItem';
import { useNow } from '../../data/serverTime';
import { Chip, ChipRow, EmptyState, GroupedList } from '../../ui';
import { DashboardRow } from './DashboardRow';
import { groupShifts, listShiftSites, type ShiftGroupKey } from './shiftGroups';
import { StatusSummary } from './StatusSummary';

const GROUP_STYLES: Record<ShiftGroupKey, { label: string }> = {
  ...SHIFT_STATUS_STYLES,
  absence_reported: { label: 'Needs cover' },
  unassigned: { label: 'Unassigned' },
};

export function DashboardList({ shifts, onRefresh }: { shifts: Shift[]; onRefresh: () => void }) {
  const navigation = useNavigation();
  const now = useNow();
  const [selectedSiteId, setSelectedSiteId] = useState<string | null>(null);
  const [selectedStatus, setSelectedStatus] = useState<ShiftStatus | null>(null);
  const assignSheet = useSheetItem<Shift>();

  const sites = useMemo(() => listShiftSites(shifts), [shifts]);
  const hasShifts = sites.length > 0;
  // The selected site loses its chip with its last shift, for example at midnight.
  const siteId = sites.some(({ id }) => id === selectedSiteId) ? selectedSiteId : null;
  const groups = useMemo(() => {
    const siteShifts = shifts.filter((shift) => siteId === null || shift.siteId === siteId);
    return groupShifts(siteShifts, now);
  }, [now, shifts, siteId]);
  const sections = groups
    .filter(({ key }) => selectedStatus === null || key === selectedStatus)
    .map(({ key, items }) => ({
      key,
      items,
      title: `${GROUP_STYLES[key].label} · ${items.length}`,
    }));

  const header = (
    <>
      <ReadOnlyBanner />
      <PlanWarningBanner />
      <NotificationPrompt />
      {hasShifts && (
        <>
          <StatusSummary
            groups={groups}
            selectedStatus={selectedStatus}
            onSelect={setSelectedStatus}
          />
          {sites.length > 1 && (
            <ChipRow>
              {[{ id: null, name: 'All sites' }, ...sites].map(({ id, name }) => (
                <Chip
                  key={id}
                  label={name}
                  isSelected={id === siteId}
                  onPress={() => setSelectedSiteId(id)}
                />
              ))}
            </ChipRow>
          )}
          <TimezoneNote />
        </>
      )}
    </>
  );

  const emptyState = hasShifts ? (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="No matching shifts"
      message="No shift has this status right now."
      action={{ label: 'Show all', variant: 'secondary', onPress: () => setSelectedStatus(null) }}
    />
  ) : (
    <EmptyState
      icon={CalendarDays}
      title="No shifts today."
      message="Today’s shifts appear here and update as your staff clock in and out."
      action={{
        label: 'Create a shift',
        icon: Plus,
        onPress: () => navigation.navigate('ShiftForm'),
      }}
    />
  );

  return (
    <>
      <GroupedList
        sections={sections}
        renderItem={(shift) => (
          <DashboardRow shift={shift} now={now} onAssign={assignSheet.openSheet} />
        )}
        header={header}
        emptyState={emptyState}
        onRefresh={onRefresh}
      />
      {assignSheet.item && (
        <AssignShiftSheet shift={assignSheet.item} {...assignSheet.sheetProps} />
      )}
    </>
  );
}
