import {
  AUTO_CLOCK_OUT_DELAY_MS,
  formatLocalDate,
  formatTimeRange,
  getDayBounds,
  getShiftStatus,
  PENDING_STATUSES,
  type Shift,
} from '@dutymark/domain';
import { useNavigation } from '@react-navigation/native';
import { limit, orderBy, query, where } from 'firebase/firestore';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';

import { DateBlock } from '../../components/DateBlock';
import { LoadError } from '../../components/QueryView';
import { ShiftStatusBadge } from '../../components/ShiftBadges';
import { TimezoneNote } from '../../components/TimezoneNote';
import { useCurrentAgency, useToday } from '../../data/currentAgency';
import { useNow } from '../../data/serverTime';
import { useLiveQuery } from '../../data/useLiveQuery';
import { Button, IconTile, ListRow, RowGroup, RowsSkeleton, SectionHeading } from '../../ui';

const COLLAPSED_SHIFT_COUNT = 3;
const MAX_SHIFT_COUNT = 100;

function useOpenShifts(staffUserId: string) {
  const { agency, collections } = useCurrentAgency();
  const { startAt } = getDayBounds(useToday(), agency.timezone);
  return useLiveQuery({
    key: ['memberShifts', agency.id, staffUserId],
    source: query(
      collections.shifts,
      where('staffUserId', '==', staffUserId),
      where('status', 'in', [...PENDING_STATUSES, 'clocked_in']),
      where('endAt', '>', startAt - AUTO_CLOCK_OUT_DELAY_MS),
      orderBy('endAt'),
      limit(MAX_SHIFT_COUNT),
    ),
  });
}

export function UpcomingShifts({ staffUserId }: { staffUserId: string }) {
  const navigation = useNavigation();
  const { timeFormat } = useCurrentAgency();
  const now = useNow();
  const currentMonth = formatLocalDate(useToday(), 'month');
  const [isExpanded, setIsExpanded] = useState(false);
  const { data, error, refetch } = useOpenShifts(staffUserId);

  if (data === undefined) {
    return (
      <>
        <SectionHeading title="Upcoming shifts" />
        {error ? <LoadError error={error} onRetry={refetch} /> : <RowsSkeleton rowCount={2} />}
      </>
    );
  }

  function renderShift(shift: Shift) {
    const status = getShiftStatus(shift, now);
    const month = formatLocalDate(shift.workDate, 'month');
    return (
      <ListRow
        key={shift.id}
        title={formatTimeRange(shift, timeFormat)}
        subtitle={month === currentMonth ? shift.siteName : `${shift.siteName} · ${month}`}
        leading={<DateBlock date={shift.workDate} />}
        trailing={status === 'scheduled' ? undefined : <ShiftStatusBadge status={status} />}
        onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
      />
    );
  }

  const shifts = data.filter((shift) => getShiftStatus(shift, now) !== 'missed');
  const visibleShifts = isExpanded ? shifts : shifts.slice(0, COLLAPSED_SHIFT_COUNT);
  return (
    <>
      <SectionHeading
        title="Upcoming shifts"
        detail={shifts.length === 0 ? 'None yet' : undefined}
      />
      <RowGroup>
        {visibleShifts.map(renderShift)}
        {visibleShifts.length < shifts.length && (
          <Button
            label={`Show ${shifts.length - visibleShifts.length} more`}
            variant="link"
            onPress={() => setIsExpanded(true)}
          />
        )}
        <ListRow
          title="Add a shift"
          titleTone="accent"
          leading={<IconTile icon={CalendarPlus} />}
          onPress={() => navigation.navigate('ShiftForm', { staffUserId })}
        />
      </RowGroup>
      <TimezoneNote />
    </>
  );
}
