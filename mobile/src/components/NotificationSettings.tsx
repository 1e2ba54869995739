import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Mail from 'lucide-react-native/icons/mail';

import { useCurrentAgency } from '../data/currentAgency';
import {
  useNotificationStatus,
  useRequestNotificationPermission,
} from '../data/notificationStatus';
import { useAction } from '../data/useAction';
import { useCallable } from '../data/useCallable';
import type { NotificationPermission } from '../services/pushService';
import { useServices } from '../services/ServicesContext';
import { Badge, IconTile, ListRow, RowGroup, SectionHeading, SwitchRow } from '../ui';

const PERMISSION_PRESENTATIONS = {
  granted: {
    icon: Bell,
    subtitle: 'Manage in your phone’s settings',
    badge: { label: 'On', tone: 'success' },
  },
  undetermined: {
    icon: Bell,
    subtitle: 'Get reminders and messages here',
    badge: { label: 'Turn on', tone: 'accent' },
  },
  denied: {
    icon: BellOff,
    subtitle: 'Inbox only. Allow them in your phone’s settings.',
    badge: { label: 'Off', tone: 'warning' },
  },
} as const;

function PermissionRow({ permission }: { permission: NotificationPermission }) {
  const { icon, subtitle, badge } = PERMISSION_PRESENTATIONS[permission];
  const permissionRequest = useRequestNotificationPermission();
  const settingsAction = useAction(useServices().push.openSettings);
  return (
    <ListRow
      title="On this phone"
      subtitle={subtitle}
      leading={<IconTile icon={icon} />}
      trailing={<Badge {...badge} />}
      onPress={permission === 'undetermined' ? permissionRequest.run : settingsAction.run}
    />
  );
}

function ExactAlarmRow() {
  const settingsAction = useAction(useServices().push.openAlarmSettings);
  return (
    <ListRow
      title="Reminders may be late"
      subtitle="Allow “Alarms & reminders” so they arrive on time."
      leading={<IconTile icon={AlarmClock} tone="warning" />}
      onPress={settingsAction.run}
    />
  );
}

function AlertEmailRow() {
  const { member } = useCurrentAgency();
  const settingChange = useAction(useCallable('setAlertEmail'));
  return (
    <SwitchRow
      title="Alert emails"
      subtitle="Late and missed shifts, cover, time requests and billing"
      leading={<IconTile icon={Mail} />}
      isOn={member.isAlertEmailEnabled}
      isDisabled={settingChange.isPending}
      onChange={(isEnabled) => settingChange.run({ isEnabled })}
    />
  );
}

/** A heading and a card, as siblings for the parent's gap. */
export function NotificationSettings() {
  const { role } = useCurrentAgency().member;
  const status = useNotificationStatus();
  const needsExactAlarms =
    role === 'staff' && status?.usesLocalNotifications && !status.canScheduleExactReminders;
  return (
    <>
      <SectionHeading title="Notifications" />
      <RowGroup>
        {status && <PermissionRow permission={status.permission} />}
        {needsExactAlarms && <ExactAlarmRow />}
        {role === 'admin' && <AlertEmailRow />}
      </RowGroup>
    </>
  );
}
