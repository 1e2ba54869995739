import {
  formatLocalDate,
  formatTimeRange,
  getShiftStatus,
  isAssigned,
  type Shift,
} from '@dutymark/domain';

import { AssigneeAvatar } from '../../components/AssigneeAvatar';
import { FlagBadges, ShiftStatusBadge } from '../../components/ShiftBadges';
import { useCurrentAgency } from '../../data/currentAgency';
import { useNowSelector } from '../../data/serverTime';
import { Badge, Column, Row, Text } from '../../ui';

export function ShiftHeading({ shift }: { shift: Shift }) {
  const { timeFormat } = useCurrentAgency();
  const status = useNowSelector((now) => getShiftStatus(shift, now));
  return (
    <Column>
      <Row gap="md">
        <AssigneeAvatar shift={shift} />
        <Column isFlexible>
          <Row gap="xs" justify="space-between" canWrap>
            <Text variant="bodyStrong">{shift.staffName ?? 'Nobody assigned'}</Text>
            {isAssigned(shift) || status === 'cancelled' ? (
              <ShiftStatusBadge status={status} />
            ) : (
              <Badge label={shift.isOffered ? 'Offered' : 'Unassigned'} tone="warning" />
            )}
          </Row>
          <Text variant="caption" tone="muted">
            {formatLocalDate(shift.workDate)} · {formatTimeRange(shift, timeFormat)}
          </Text>
        </Column>
      </Row>
      <FlagBadges flags={shift.flags.filter((flag) => flag !== status)} />
    </Column>
  );
}
