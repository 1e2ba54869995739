import { formatLocalDate } from '@dutymark/domain';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';

import { QueryView } from '../../components/QueryView';
import { useCurrentAgency, useToday } from '../../data/currentAgency';
import { useUnreadMessages } from '../../data/unreadMessages';
import { Badge, CardSkeleton, IconButton, RowsSkeleton, Screen, TitleBar } from '../../ui';
import { DashboardList } from './DashboardList';
import { useDashboardShifts } from './useDashboardShifts';

function InboxButton() {
  const navigation = useNavigation();
  const unreadCount = useUnreadMessages().data?.length ?? 0;
  return (
    <IconButton
      label={unreadCount === 0 ? 'Inbox' : `Inbox, ${unreadCount} unread`}
      icon={Bell}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}

export function DashboardScreen() {
  const { agency } = useCurrentAgency();
  const today = useToday();
  const shiftsResult = useDashboardShifts(today);
  const isLive = shiftsResult.data !== undefined && shiftsResult.error === null;

  return (
    <Screen
      header={
        <TitleBar
          title="Today"
          caption={`${agency.name} · ${formatLocalDate(today)}`}
          actions={
            <>
              {isLive && <Badge label="Live" tone="success" hasDot />}
              <InboxButton />
            </>
          }
        />
      }
    >
      <QueryView
        result={shiftsResult}
        skeleton={
          <>
            <CardSkeleton />
            <RowsSkeleton />
          </>
        }
      >
        {(shifts) => <DashboardList shifts={shifts} onRefresh={shiftsResult.refetch} />}
      </QueryView>
    </Screen>
  );
}
