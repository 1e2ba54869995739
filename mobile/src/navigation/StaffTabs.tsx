import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Inbox from 'lucide-react-native/icons/inbox';

import { useUnreadMessages } from '../data/unreadMessages';
import { AccountScreen } from '../features/account/AccountScreen';
import { MyHoursScreen } from '../features/hours/MyHoursScreen';
import { InboxScreen } from '../features/messages/InboxScreen';
import { MyShiftsScreen } from '../features/myShifts/MyShiftsScreen';
import type { StaffTabParams } from '../routes';
import { ClockTabButton } from './ClockTabButton';
import { createTabOptions, TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<StaffTabParams>();

export function StaffTabs() {
  const unreadCount = useUnreadMessages().data?.length;
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} centerButton={<ClockTabButton />} />}>
      <Tabs.Screen
        name="MyShiftsTab"
        component={MyShiftsScreen}
        options={createTabOptions('Shifts', CalendarDays)}
      />
      <Tabs.Screen
        name="HoursTab"
        component={MyHoursScreen}
        options={createTabOptions('Hours', ChartColumn)}
      />
      <Tabs.Screen
        name="InboxTab"
        component={InboxScreen}
        options={{ ...createTabOptions('Inbox', Inbox), tabBarBadge: unreadCount }}
      />
      <Tabs.Screen
        name="AccountTab"
        component={AccountScreen}
        options={createTabOptions('Account', CircleUser)}
      />
    </Tabs.Navigator>
  );
}
