import {
  formatDuration,
  formatTime,
  formatTimeRange,
  getDurationMin,
  type Shift,
  type TimeFormat,
} from '@dutymark/domain';
import { spacing } from '@dutymark/theme';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AssigneeAvatar } from '../../components/AssigneeAvatar';
import { AssigneeContactButtons } from '../../components/AssigneeContactButtons';
import { FlagBadges } from '../../components/ShiftBadges';
import { useIsCompactWidth } from '../../components/useIsCompactWidth';
import { useCurrentAgency } from '../../data/currentAgency';
import { Button, ListRow, Row, Text } from '../../ui';
import { ElapsedTime } from './ElapsedTime';
import { getShiftGroupKey, type ShiftGroupKey } from './shiftGroups';
import { listShiftNotices } from './shiftNotices';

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

export const DashboardRow = memo(function DashboardRow({
  shift,
  now,
  onAssign,
}: DashboardRowProps) {
  const navigation = useNavigation();
  const { timeFormat } = useCurrentAgency();
  const isCompact = useIsCompactWidth();
  const groupKey = getShiftGroupKey(shift, now);
  const subtitle = `${shift.siteName} · ${formatShiftTimes(shift, groupKey, timeFormat)}`;

  function renderActions() {
    const buttonProps = { size: 'small', onPress: () => onAssign(shift) } as const;
    switch (groupKey) {
      case 'late':
        return <AssigneeContactButtons shift={shift} />;
      case 'absence_reported':
        return (
          <Button
            {...buttonProps}
            label={isCompact ? 'Cover' : 'Find cover'}
            accessibilityLabel={`Find cover for ${shift.staffName}`}
          />
        );
      case 'unassigned':
        return (
          <Button
            {...buttonProps}
            label="Assign"
            accessibilityLabel={`Assign ${subtitle}`}
            variant="secondary"
          />
        );
      default:
        return null;
    }
  }

  const actions = renderActions();
  return (
    <ListRow
      title={shift.staffName ?? 'Nobody assigned'}
      leading={isCompact && actions ? null : <AssigneeAvatar shift={shift} />}
      trailing={renderWorkedTime(shift)}
      actions={actions}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    >
      <Row canWrap style={styles.details}>
        <Text variant="caption" tone="muted">
          {subtitle}
        </Text>
        {listShiftNotices(shift, now).map(({ label, tone }) => (
          <Text key={label} variant="label" tone={tone}>
            {label}
          </Text>
        ))}
      </Row>
      <FlagBadges flags={shift.flags.filter((flag) => flag !== groupKey)} />
    </ListRow>
  );
});

const styles = StyleSheet.create({ details: { columnGap: spacing.sm } });
