import {
  formatDuration,
  formatTime,
  formatTimeRange,
  getDurationMin,
  isAssigned,
  isShiftPending,
  type Shift,
  type TimeFormat,
} from '@dutymark/domain';
import { spacing } from '@dutymark/theme';
import { useNavigation } from '@react-navigation/native';
import Hand from 'lucide-react-native/icons/hand';
import UserSearch from 'lucide-react-native/icons/user-search';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AssigneeAvatar } from '../../components/AssigneeAvatar';
import { ContactButtons } from '../../components/ContactButtons';
import { FlagBadges } from '../../components/ShiftBadges';
import { useCurrentAgency } from '../../data/currentAgency';
import { Badge, Button, ListRow, Text, type BadgeProps } from '../../ui';
import { ElapsedTime } from './ElapsedTime';
import { getShiftGroupKey, type ShiftGroupKey } from './shiftGroups';
import { useIsCompactWidth } from './useIsCompactWidth';

interface DashboardRowProps {
  shift: Shift;
  now: number;
  onAssign: (shift: Shift) => void;
}

function formatShiftTimes(shift: Shift, groupKey: ShiftGroupKey, timeFormat: TimeFormat): string {
  if (groupKey === 'late') {
    return formatTime(shift.startAt, timeFormat);
  }
  if (groupKey === 'clocked_in') {
    return `until ${formatTime(shift.endAt, timeFormat)}`;
  }
  return formatTimeRange(shift, timeFormat);
}

function listBadges(shift: Shift, groupKey: ShiftGroupKey, now: number): BadgeProps[] {
  const formatTimeSince = (startAt: number) =>
    formatDuration(getDurationMin({ startAt, endAt: now }));
  const badges: BadgeProps[] = [];
  if (groupKey === 'absence_reported') {
    badges.push({ label: 'Can’t make it', tone: 'danger', icon: UserX });
  }
  if (groupKey === 'unassigned' && shift.isOffered) {
    badges.push({ label: 'Offered to staff', tone: 'info' });
  }
  if (groupKey === 'late') {
    badges.push({ label: `${formatTimeSince(shift.startAt)} late`, tone: 'warning' });
  }
  if (groupKey === 'clocked_in' && now > shift.endAt) {
    badges.push({ label: `${formatTimeSince(shift.endAt)} past the end`, tone: 'warning' });
  }
  if (shift.hasAttendanceReport) {
    const label = isShiftPending(shift, now) ? 'Says they’re on site' : 'Reported a clock problem';
    badges.push({ label, tone: 'info', icon: Hand });
  }
  return badges;
}

function renderWorkedTime({ clockInAt, clockOutAt }: Shift): ReactNode {
  if (clockInAt === null) {
    return null;
  }
  if (clockOutAt === null) {
    return <ElapsedTime startAt={clockInAt} />;
  }
  return (
    <Text variant="bodyStrong" tone="neutral" isTabular>
      {formatDuration(getDurationMin({ startAt: clockInAt, endAt: clockOutAt }))}
    </Text>
  );
}

export function DashboardRow({ shift, now, onAssign }: DashboardRowProps) {
  const navigation = useNavigation();
  const { timeFormat } = useCurrentAgency();
  const isCompact = useIsCompactWidth();
  const groupKey = getShiftGroupKey(shift, now);
  const badges = listBadges(shift, groupKey, now);

  const subtitle = `${shift.siteName} · ${formatShiftTimes(shift, groupKey, timeFormat)}`;

  function renderActions() {
    if (isAssigned(shift)) {
      return groupKey === 'late' && <ContactButtons userId={shift.staffUserId} />;
    }
    return (
      <Button
        label="Assign"
        accessibilityLabel={`Assign ${subtitle}`}
        variant="secondary"
        size="small"
        onPress={() => onAssign(shift)}
      />
    );
  }

  const actions = renderActions();
  return (
    <>
      <ListRow
        title={shift.staffName ?? 'Nobody assigned'}
        subtitle={subtitle}
        leading={isCompact && actions ? null : <AssigneeAvatar shift={shift} />}
        trailing={renderWorkedTime(shift)}
        actions={actions}
        onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
      >
        <FlagBadges flags={shift.flags.filter((flag) => flag !== groupKey)}>
          {badges.length > 0 && badges.map((badge) => <Badge key={badge.label} {...badge} />)}
        </FlagBadges>
      </ListRow>
      {groupKey === 'absence_reported' && (
        <View style={styles.footer}>
          <Button
            label="Find cover"
            accessibilityLabel={`Find cover for ${shift.staffName}`}
            icon={UserSearch}
            size="small"
            onPress={() => onAssign(shift)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
