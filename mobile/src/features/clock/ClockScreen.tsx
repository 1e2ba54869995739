import { isAssigned, isClockInWindowOpen } from '@dutymark/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';

import { OtherAgencyBanners } from '../../components/OtherAgencyBanners';
import { QueryView, StaleBanner } from '../../components/QueryView';
import { RefusedItemList } from '../../components/RefusedItemList';
import { combineResults } from '../../data/combineResults';
import { useOwnShifts } from '../../data/ownShifts';
import { useNow } from '../../data/serverTime';
import { useSites } from '../../data/sites';
import type { ScreenProps } from '../../routes';
import { useIsOnline } from '../../store/connectivity';
import { EmptyState, NavigationBar, Screen, ScrollContent } from '../../ui';
import { ClockInView } from './ClockInView';
import { ClockOutBanner } from './ClockOutBanner';
import { ClockSkeleton } from './ClockSkeleton';
import { MissedShiftBanner } from './MissedShiftBanner';
import { RunningShiftView } from './RunningShiftView';
import { ShiftSummaryView } from './ShiftSummaryView';
import { useClockShift } from './useClockShift';

export function ClockScreen({ navigation, route }: ScreenProps<'Clock'>) {
  const now = useNow();
  const isOnline = useIsOnline();
  const shiftsResult = useOwnShifts();
  const result = combineResults({ shifts: shiftsResult, sites: useSites() });
  const shifts = shiftsResult.data?.filter(isAssigned) ?? [];
  const shift = useClockShift(shifts, route.params?.shiftId);
  const site = result.data?.sites.find(({ id }) => id === shift?.siteId);

  const [lastRunningShiftId, setLastRunningShiftId] = useState<string>();
  if (shift?.status === 'clocked_in' && shift.id !== lastRunningShiftId) {
    setLastRunningShiftId(shift.id);
  }

  // Each view explains the offline state beside the action that it prevents.
  const staleBanner = isOnline && result.error !== null && <StaleBanner result={result} />;
  if (shift?.status === 'clocked_in') {
    return <RunningShiftView key={shift.id} shift={shift} banner={staleBanner} />;
  }

  const completedShift = shifts.find(
    ({ id, status }) => id === lastRunningShiftId && status === 'completed',
  );
  if (completedShift && !(shift && isClockInWindowOpen(shift, now))) {
    return <ShiftSummaryView shift={completedShift} />;
  }

  if (shift && site) {
    const banners = (
      <>
        {staleBanner}
        {completedShift && <ClockOutBanner shift={completedShift} />}
        <OtherAgencyBanners />
        <MissedShiftBanner shifts={shifts} />
      </>
    );
    return <ClockInView key={shift.id} shift={shift} site={site} banners={banners} />;
  }

  return (
    <Screen header={<NavigationBar title="Clock" isModal />}>
      <QueryView result={result} skeleton={<ClockSkeleton />}>
        {() => (
          <ScrollContent onRefresh={result.refetch}>
            <OtherAgencyBanners />
            <MissedShiftBanner shifts={shifts} />
            <EmptyState
              icon={CalendarCheck}
              title="No shift to clock in to"
              message="When you have a shift, you can clock in here from 15 minutes before it starts."
              action={{
                label: 'See my shifts',
                variant: 'secondary',
                onPress: () => navigation.popTo('StaffTabs', { screen: 'MyShiftsTab' }),
              }}
            />
            <RefusedItemList />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
