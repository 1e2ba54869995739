import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Activity from 'lucide-react-native/icons/activity';
import Building2 from 'lucide-react-native/icons/building-2';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileClock from 'lucide-react-native/icons/file-clock';
import Users from 'lucide-react-native/icons/users';

import { AgencyScreen } from '../features/agency/AgencyScreen';
import { DashboardScreen } from '../features/dashboard/DashboardScreen';
import { ScheduleScreen } from '../features/schedule/ScheduleScreen';
import { SetupGate } from '../features/setup/SetupGate';
import { StaffScreen } from '../features/team/StaffScreen';
import { TimesheetsScreen } from '../features/timesheets/TimesheetsScreen';
import type { AdminTabParams } from '../routes';
import { createTabOptions, TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<AdminTabParams>();

function AdminHome() {
  return (
    <SetupGate>
      <DashboardScreen />
    </SetupGate>
  );
}

export function AdminTabs() {
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen
        name="DashboardTab"
        component={AdminHome}
        options={createTabOptions('Dashboard', Activity)}
      />
      <Tabs.Screen
        name="ShiftsTab"
        component={ScheduleScreen}
        options={createTabOptions('Shifts', CalendarDays)}
      />
      <Tabs.Screen
        name="TimesheetsTab"
        component={TimesheetsScreen}
        options={createTabOptions('Timesheets', FileClock)}
      />
      <Tabs.Screen
        name="StaffTab"
        component={StaffScreen}
        options={createTabOptions('Staff', Users)}
      />
      <Tabs.Screen
        name="AgencyTab"
        component={AgencyScreen}
        options={createTabOptions('Agency', Building2)}
      />
    </Tabs.Navigator>
  );
}
