import { formatLocalDate, getLocalDate, type ClockEvent, type DateRange } from '@dutymark/domain';
import { useNavigation } from '@react-navigation/native';
import { groupBy, keyBy } from 'es-toolkit';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useMemo, type ReactNode } from 'react';

import { ClockEventSheet } from '../../components/ClockEventSheet';
import { ListFallback } from '../../components/ListFallback';
import { StaleBanner } from '../../components/QueryView';
import { useSheetItem } from '../../components/useSheetItem';
import { combineResults } from '../../data/combineResults';
import { useCurrentAgency } from '../../data/currentAgency';
import { useMembers } from '../../data/members';
import { Button, EmptyState, GroupedList } from '../../ui';
import { AuditEventRow } from './AuditEventRow';
import { useAuditEvents } from './useAuditEvents';

interface AuditEventListProps {
  period: DateRange;
  staffUserId: string | null;

  /** Stays mounted while the events load or fail, so the filters remain usable. */
  header: ReactNode;
}

function groupEventsByDate(events: ClockEvent[], timezone: string) {
  const eventsByDate = groupBy(events, ({ serverTime }) => getLocalDate(serverTime, timezone));
  return Object.entries(eventsByDate).map(([date, items]) => ({
    key: date,
    title: formatLocalDate(date, 'long'),
    items,
  }));
}

export function AuditEventList({ period, staffUserId, header }: AuditEventListProps) {
  const navigation = useNavigation();
  const { timezone } = useCurrentAgency().agency;
  const eventsQuery = useAuditEvents(period, staffUserId);
  const { data, error, dataUpdatedAt: updatedAt, isFetchNextPageError } = eventsQuery;
  const result = combineResults({
    members: useMembers(),
    events: {
      data,
      error: isFetchNextPageError ? null : error,
      updatedAt,
      refetch: () => void eventsQuery.refetch(),
    },
  });
  const { events, members } = result.data ?? {};
  const { item: selectedEvent, openSheet, sheetProps } = useSheetItem<ClockEvent>();
  const sections = useMemo(() => groupEventsByDate(events ?? [], timezone), [events, timezone]);
  const membersById = useMemo(() => keyBy(members ?? [], ({ userId }) => userId), [members]);

  const getStaffName = (userId: string) => membersById[userId]?.name ?? 'Former staff member';
  const fetchNextPage = () => void eventsQuery.fetchNextPage({ cancelRefetch: false });

  function renderFooter() {
    if (events === undefined) {
      return <ListFallback result={result} />;
    }
    if (eventsQuery.hasNextPage) {
      return <ListFallback result={{ error, refetch: fetchNextPage }} />;
    }
    const subject =
      staffUserId === null ? 'Nobody clocked' : `${getStaffName(staffUserId)} didn’t clock`;
    return events.length > 0 ? undefined : (
      <EmptyState
        icon={ScrollText}
        title="No clock records"
        message={`${subject} in or out in this period. Try another period.`}
      />
    );
  }

  return (
    <>
      <GroupedList
        sections={sections}
        renderItem={(event) => (
          <AuditEventRow
            event={event}
            staffName={getStaffName(event.staffUserId)}
            onPress={() => openSheet(event)}
          />
        )}
        header={
          <>
            {events && result.error && <StaleBanner result={{ ...result, updatedAt }} />}
            {header}
          </>
        }
        footer={renderFooter()}
        onRefresh={eventsQuery.refetch}
        onEndReached={eventsQuery.hasNextPage ? fetchNextPage : undefined}
      />
      {selectedEvent && (
        <ClockEventSheet
          event={selectedEvent}
          staffName={getStaffName(selectedEvent.staffUserId)}
          {...sheetProps}
        >
          <Button
            label="Open shift"
            variant="secondary"
            onPress={() => navigation.navigate('ShiftDetail', { shiftId: selectedEvent.shiftId })}
          />
        </ClockEventSheet>
      )}
    </>
  );
}
