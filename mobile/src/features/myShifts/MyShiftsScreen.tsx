import { formatLocalDate } from '@dutymark/domain';
import { radii } from '@dutymark/theme';

import { QueryView } from '../../components/QueryView';
import { useCurrentAgency, useToday } from '../../data/currentAgency';
import { useOwnShifts } from '../../data/ownShifts';
import { useNowSelector } from '../../data/serverTime';
import { RowsSkeleton, Screen, Skeleton, TitleBar } from '../../ui';
import { MyShiftsList } from './MyShiftsList';
import { formatGreeting } from './myShiftsText';
import { useOpenClockOnLaunch } from './useOpenClockOnLaunch';
import { useOpenClockOnResume } from './useOpenClockOnResume';

const SKELETON = (
  <>
    <Skeleton height={228} radius={radii.dialog} />
    <RowsSkeleton rowCount={3} />
  </>
);

export function MyShiftsScreen() {
  const { agency, member } = useCurrentAgency();
  const today = useToday();
  const greeting = useNowSelector((now) => formatGreeting(member.name, agency.timezone, now));
  const result = useOwnShifts();
  useOpenClockOnLaunch();
  useOpenClockOnResume();

  return (
    <Screen
      header={<TitleBar title={greeting} caption={`${agency.name} · ${formatLocalDate(today)}`} />}
    >
      <QueryView result={result} skeleton={SKELETON}>
        {(ownShifts) => <MyShiftsList ownShifts={ownShifts} onRefresh={result.refetch} />}
      </QueryView>
    </Screen>
  );
}
