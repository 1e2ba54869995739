import {
  findOverlappingShift,
  formatLocalDate,
  formatShiftSummary,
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
import { Badge, ListRow, type BadgeProps } from '../../ui';
import { isRecentlyChanged } from './myShiftSections';
import { formatEndDay, formatShiftTimes } from './myShiftsText';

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

export function MyShiftRow({ shift, ownShifts, now }: MyShiftRowProps) {
  const navigation = useNavigation();
  const { timeFormat } = useCurrentAgency();
  const { timezone } = timeFormat;
  const endDayText = formatEndDay(shift, timezone);
  const rowProps = {
    title: formatShiftTimes(shift, timeFormat),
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
        subtitle={compact([
          isLaterMonth && formatLocalDate(shift.workDate),
          endDayText,
          shift.siteName,
        ]).join(' · ')}
        trailing={hasOverlap && <Badge label="You’re busy" tone="neutral" />}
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

  const stateBadge = getStateBadge(shift, now);
  if (stateBadge) {
    return (
      <ListRow
        {...rowProps}
        subtitle={compact([isShiftPending(shift, now) && endDayText, shift.siteName]).join(' · ')}
        trailing={<Badge {...stateBadge} />}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={shift.siteName}
      trailing={endDayText ? <Badge label={endDayText} tone="neutral" icon={Moon} /> : undefined}
    />
  );
}
