import {
  findOverlappingShift,
  formatLocalDate,
  formatShiftSummary,
  formatTime,
  formatTimeRange,
  getLocalDate,
  getMonthRange,
  getShiftStatus,
  isShiftPending,
  type Shift,
} from '@dutymark/domain';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import Moon from 'lucide-react-native/icons/moon';

import { ClaimShiftButton } from '../../components/ClaimShiftButton';
import { DateBlock } from '../../components/DateBlock';
import { SHIFT_STATUS_STYLES } from '../../components/ShiftBadges';
import { useCurrentAgency } from '../../data/currentAgency';
import { Badge, Column, ListRow, type BadgeProps } from '../../ui';
import { isRecentlyChanged } from './myShiftSections';

interface MyShiftRowProps {
  /** An offered shift or one of `ownShifts`. */
  shift: Shift;
  ownShifts: Shift[];
  now: number;
}

function getStateBadge(shift: Shift, now: number): BadgeProps | null {
  const status = getShiftStatus(shift, now);
  if (shift.hasAbsenceReport && isShiftPending(shift, now)) {
    return { label: 'Can’t make it', tone: 'danger' };
  }
  if (status !== 'scheduled') {
    return SHIFT_STATUS_STYLES[status];
  }
  return isRecentlyChanged(shift, now) ? { label: 'Changed', tone: 'info' } : null;
}

function getOvernightBadge({ workDate, endAt }: Shift, timezone: string): BadgeProps | null {
  const endDate = getLocalDate(endAt, timezone);
  return endDate === workDate
    ? null
    : { label: `Ends ${formatLocalDate(endDate, 'weekday')}`, tone: 'neutral', icon: Moon };
}

export function MyShiftRow({ shift, ownShifts, now }: MyShiftRowProps) {
  const navigation = useNavigation();
  const { timeFormat } = useCurrentAgency();
  const { timezone } = timeFormat;
  const rowProps = {
    leading: <DateBlock date={shift.workDate} />,
    onPress: () => navigation.navigate('ShiftDetail', { shiftId: shift.id }),
  };

  if (shift.isOffered) {
    const hasOverlap = findOverlappingShift(shift, ownShifts) !== undefined;
    // Offers have no week heading, so a date outside the current month needs its month.
    const isLaterMonth = shift.workDate > getMonthRange(getLocalDate(now, timezone)).toDate;
    return (
      <ListRow
        {...rowProps}
        title={formatTimeRange(shift, timeFormat)}
        subtitle={
          isLaterMonth ? `${shift.siteName} · ${formatLocalDate(shift.workDate)}` : shift.siteName
        }
        trailing={hasOverlap && <Badge label="You’re working" tone="neutral" />}
        actions={
          !hasOverlap && (
            <ClaimShiftButton
              // The list recycles rows; the key keeps the busy state with its shift.
              key={shift.id}
              shift={shift}
              label="Claim"
              accessibilityLabel={`Claim ${formatShiftSummary(shift, timeFormat)}`}
              variant="secondary"
              size="small"
            />
          )
        }
      />
    );
  }

  const badges = compact([getStateBadge(shift, now), getOvernightBadge(shift, timezone)]);
  return (
    <ListRow
      {...rowProps}
      title={`${formatTime(shift.startAt, timeFormat)} – ${formatTime(shift.endAt, timeFormat)}`}
      subtitle={shift.siteName}
      trailing={
        badges.length === 0 ? undefined : (
          <Column gap="xs" align="flex-end">
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Column>
        )
      }
    />
  );
}
