import {
  formatAdjustment,
  formatDuration,
  formatTimeOnShift,
  type TimeRequest,
} from '@dutymark/domain';
import { spacing } from '@dutymark/theme';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useCurrentAgency } from '../data/currentAgency';
import { Badge, Column, Row, Text, Touchable, useTheme, type BadgeProps } from '../ui';

const STATUS_BADGES: Record<TimeRequest['status'], BadgeProps> = {
  pending: { label: 'Waiting', tone: 'info' },
  approved: { label: 'Approved', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
};

/** A time request with its outcome. For an admin, a pending one opens its review. */
export function TimeRequestRow({ request }: { request: TimeRequest }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { member, timeFormat } = useCurrentAgency();
  const { adjustmentMin, reply, resolvedAt } = request;

  const content = (
    <>
      <Row gap="md">
        <Column isFlexible>
          <Text variant="bodyStrong">Asked for {formatDuration(request.claimedMin)}</Text>
          <Text variant="caption" tone="muted">
            {formatTimeOnShift(request.createdAt, request, timeFormat)}
          </Text>
        </Column>
        <Badge {...STATUS_BADGES[request.status]} />
      </Row>
      <Text>{request.reason}</Text>
      {resolvedAt !== null && (
        <Column style={[styles.decision, { borderColor: colors.border }]}>
          <Text variant="bodyStrong">
            {adjustmentMin ? `Hours changed by ${formatAdjustment(adjustmentMin)}` : 'No change'}
          </Text>
          {reply !== null && <Text>{reply}</Text>}
          <Text variant="caption" tone="muted">
            {request.resolvedByName} · {formatTimeOnShift(resolvedAt, request, timeFormat)}
          </Text>
        </Column>
      )}
    </>
  );

  return member.role === 'admin' && request.status === 'pending' ? (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate('ReviewTimeRequest', { timeRequestId: request.id })}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  decision: { paddingLeft: spacing.md, borderLeftWidth: 3 },
});
