import { formatTimeRange, getShiftStatus, isAssigned, type Shift } from '@dutymark/domain';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Repeat from 'lucide-react-native/icons/repeat';
import { View } from 'react-native';

import { AssigneeAvatar } from '../../components/AssigneeAvatar';
import { ShiftStatusBadge } from '../../components/ShiftBadges';
import { useIsCompactWidth } from '../../components/useIsCompactWidth';
import { useCurrentAgency } from '../../data/currentAgency';
import { useNowSelector } from '../../data/serverTime';
import { Badge, Button, IconTile, ListRow, useTheme } from '../../ui';
import { needsAssignee } from './scheduleSections';

interface ShiftIndicatorProps {
  shift: Shift;
  isInvitePending: boolean;
}

/** The most important fact about an assigned shift. */
function ShiftIndicator({ shift, isInvitePending }: ShiftIndicatorProps) {
  const { colors } = useTheme();
  const status = useNowSelector((now) => getShiftStatus(shift, now));
  const isAbsent = useNowSelector((now) => needsAssignee(shift, now));
  if (isAbsent) {
    return <Badge label="Can’t make it" tone="danger" />;
  }
  if (status !== 'scheduled') {
    return <ShiftStatusBadge status={status} />;
  }
  if (isInvitePending) {
    return <Badge label="Invite pending" tone="warning" />;
  }
  return shift.seriesId === null ? null : (
    <View role="img" aria-label="Repeats">
      <Repeat size={18} color={colors.mutedText} />
    </View>
  );
}

interface ScheduleRowProps extends ShiftIndicatorProps {
  onPress: () => void;
  onAssignPress: () => void;
}

export function ScheduleRow({ shift, isInvitePending, onPress, onAssignPress }: ScheduleRowProps) {
  const times = formatTimeRange(shift, useCurrentAgency().timeFormat);
  const isCompact = useIsCompactWidth();
  if (shift.status === 'cancelled') {
    return (
      <ListRow
        title={shift.staffName ?? 'Nobody assigned'}
        titleTone="muted"
        subtitle={`${shift.siteName} · ${times}`}
        leading={<IconTile icon={CalendarX} tone="neutral" />}
        trailing={null}
        onPress={onPress}
      />
    );
  }
  if (!isAssigned(shift)) {
    return (
      <ListRow
        title={times}
        subtitle={shift.isOffered ? `${shift.siteName} · offered to staff` : shift.siteName}
        leading={!isCompact && <AssigneeAvatar shift={shift} />}
        actions={
          <Button
            label="Assign"
            accessibilityLabel={`Assign ${times} at ${shift.siteName}`}
            variant="secondary"
            size="small"
            onPress={onAssignPress}
          />
        }
        onPress={onPress}
      />
    );
  }
  return (
    <ListRow
      title={shift.staffName}
      subtitle={times}
      leading={<AssigneeAvatar shift={shift} />}
      trailing={<ShiftIndicator shift={shift} isInvitePending={isInvitePending} />}
      onPress={onPress}
    />
  );
}
