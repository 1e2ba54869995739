import { radii } from '@dutymark/theme';
import CalendarX from 'lucide-react-native/icons/calendar-x';

import { QueryView } from '../../components/QueryView';
import { TimezoneNote } from '../../components/TimezoneNote';
import { combineResults } from '../../data/combineResults';
import { useCurrentAgency } from '../../data/currentAgency';
import { getErrorDetails } from '../../data/errors';
import { useShiftRecords } from '../../data/shiftRecords';
import { useShift } from '../../data/shifts';
import { useSites } from '../../data/sites';
import type { ScreenProps } from '../../routes';
import { EmptyState, NavigationBar, RowsSkeleton, Screen, ScrollContent, Skeleton } from '../../ui';
import { AuditTrail } from './AuditTrail';
import { ShiftHeading } from './ShiftHeading';
import { ShiftInformation } from './ShiftInformation';
import { MAP_HEIGHT, ShiftMapCard } from './ShiftMapCard';

const SKELETON = (
  <>
    <RowsSkeleton rowCount={1} />
    <Skeleton height={MAP_HEIGHT} radius={radii.card} />
    <RowsSkeleton rowCount={3} />
  </>
);

export function ShiftDetailScreen({ navigation, route }: ScreenProps<'ShiftDetail'>) {
  const { shiftId } = route.params;
  const { collections } = useCurrentAgency();
  const shiftResult = useShift(shiftId);
  const result = combineResults({
    shift: shiftResult,
    sites: useSites(),
    events: useShiftRecords(collections.clockEvents, shiftId),
    notes: useShiftRecords(collections.shiftNotes, shiftId),
  });
  const shift = shiftResult.data;

  if (shift === null || getErrorDetails(shiftResult.error).reason === 'permission_denied') {
    return (
      <Screen header={<NavigationBar title="Shift" />}>
        <ScrollContent>
          <EmptyState
            icon={CalendarX}
            tone="neutral"
            title="Shift no longer available"
            message="It may have been given to someone else."
            action={{ label: 'Go back', variant: 'secondary', onPress: navigation.goBack }}
          />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen header={<NavigationBar title={shift?.siteName ?? 'Shift'} />}>
      <QueryView result={result} skeleton={SKELETON}>
        {({ sites, events, notes }) => {
          const site = sites.find(({ id }) => id === shift?.siteId);
          return (
            shift && (
              <ScrollContent onRefresh={result.refetch}>
                <ShiftHeading shift={shift} />
                {site && <ShiftMapCard shift={shift} site={site} events={events} />}
                <AuditTrail
                  shift={shift}
                  events={events}
                  notes={notes}
                  isLive={result.error === null}
                />
                {site && <ShiftInformation shift={shift} site={site} />}
                <TimezoneNote />
              </ScrollContent>
            )
          );
        }}
      </QueryView>
    </Screen>
  );
}
