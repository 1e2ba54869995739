import {
  formatLocalDate,
  getLocalDate,
  type ClockEvent,
  type DateRange,
  type Membership,
} from '@dutymark/domain';
import { useNavigation } from '@react-navigation/native';
import { groupBy, keyBy } from 'es-toolkit';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useMemo, type ReactNode } from 'react';

import { ClockEventSheet } from '../../components/ClockEventSheet';
import { LoadError, StaleBanner } from '../../components/QueryView';
import { useSheetItem } from '../../components/useSheetItem';
import { useCurrentAgency } from '../../data/currentAgency';
import { Button, Column, EmptyState, GroupedList, RowsSkeleton } from '../../ui';
import { AuditEventRow } from './AuditEventRow';
import { useAuditEvents } from './useAuditEvents';

interface AuditEventListProps {
  period: DateRange;
  staffUserId: string | null;
  members: Membership[];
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

export function AuditEventList({ period, staffUserId, members, header }: AuditEventListProps) {
  const navigation = useNavigation();
  const { timezone } = useCurrentAgency().agency;
  const eventsQuery = useAuditEvents(period, staffUserId);
  const { data: events, error, dataUpdatedAt: updatedAt } = eventsQuery;
  const { item: selectedEvent, openSheet, sheetProps } = useSheetItem<ClockEvent>();
  const sections = useMemo(() => groupEventsByDate(events ?? [], timezone), [events, timezone]);
  const membersById = useMemo(() => keyBy(members, ({ userId }) => userId), [members]);

  const getStaffName = (userId: string) => membersById[userId]?.name ?? 'Former staff member';
  const refetch = () => void eventsQuery.refetch();
  const fetchNextPage = () => void eventsQuery.fetchNextPage({ cancelRefetch: false });

  function renderFooter() {
    if (eventsQuery.isLoadingError || eventsQuery.isFetchNextPageError) {
      return <LoadError error={error} onRetry={events ? fetchNextPage : refetch} />;
    }
    if (events === undefined || eventsQuery.hasNextPage) {
      return (
        <Column accessible role="progressbar" aria-label="Loading">
          <RowsSkeleton rowCount={3} />
        </Column>
      );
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
            {eventsQuery.isRefetchError && (
              <StaleBanner result={{ data: events, error, updatedAt, refetch }} />
            )}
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
