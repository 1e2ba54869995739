import { formatAdjustment, formatDuration, formatLocalDate, getPayableMin } from '@dutymark/domain';
import { spacing } from '@dutymark/theme';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { StyleSheet } from 'react-native';

import { getLineStatusStyle } from '../../components/lineStatus';
import { FlagBadges } from '../../components/ShiftBadges';
import { Avatar, Badge, Column, Row, Text, Touchable, type BadgeProps } from '../../ui';
import type { TimesheetRow } from './buildTimesheet';
import { formatBreakdown } from './formatBreakdown';
import { PayableTime } from './PayableTime';

function listBadges(row: TimesheetRow): BadgeProps[] {
  return compact<BadgeProps | false | undefined>([
    row.correctedLineId !== null && { label: 'Correction', tone: 'neutral' },
    row.carryDirection !== null && { label: 'Carried over', tone: 'info' },
    row.pendingRequest && {
      label: `Asks for ${formatDuration(row.pendingRequest.claimedMin)}`,
      tone: 'info',
      icon: MessageSquareText,
    },
  ]);
}

interface TimesheetLineRowProps {
  row: TimesheetRow;
  /** False where the section heading gives the date. */
  hasDate: boolean;
}

/** Opens the pending request if there is one, and otherwise the shift. */
export function TimesheetLineRow({ row, hasDate }: TimesheetLineRowProps) {
  const navigation = useNavigation();
  const isCorrection = row.correctedLineId !== null;
  const formatPayable = isCorrection ? formatAdjustment : formatDuration;
  const badges = listBadges(row);
  const statusStyle = getLineStatusStyle(row);

  function openRow(): void {
    if (row.pendingRequest) {
      navigation.navigate('ReviewTimeRequest', { timeRequestId: row.pendingRequest.id });
    } else {
      navigation.navigate('ShiftDetail', { shiftId: row.shiftId });
    }
  }

  return (
    <Touchable onPress={openRow} style={styles.row}>
      <Avatar name={row.staffName} />
      <Column isFlexible>
        <Row gap="md" align="flex-start">
          <Column isFlexible>
            <Text variant="bodyStrong">{row.staffName}</Text>
            <Row canWrap style={styles.details}>
              <Text variant="caption" tone="muted">
                {hasDate ? `${formatLocalDate(row.workDate)} · ${row.siteName}` : row.siteName}
              </Text>
              {(row.isOpen || row.status === 'approved') && (
                <Text variant="label" tone={statusStyle.tone}>
                  {statusStyle.label}
                </Text>
              )}
            </Row>
          </Column>
          <Column>
            <PayableTime
              value={formatPayable(getPayableMin(row))}
              scheduledMin={row.scheduledMin}
            />
          </Column>
        </Row>
        {!isCorrection && row.adjustmentMin !== 0 && (
          <Text variant="caption" tone="muted">
            {formatBreakdown(row)}
          </Text>
        )}
        <FlagBadges flags={row.flags}>
          {badges.length > 0 && badges.map((badge) => <Badge key={badge.label} {...badge} />)}
        </FlagBadges>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  details: { columnGap: spacing.sm },
});
