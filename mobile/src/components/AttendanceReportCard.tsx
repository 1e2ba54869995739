import {
  ATTENDANCE_REPORT_CAUSE_LABELS,
  formatDistance,
  formatTimeOnShift,
  type AttendanceReport,
  type Shift,
} from '@dutymark/domain';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Hand from 'lucide-react-native/icons/hand';
import LogOut from 'lucide-react-native/icons/log-out';

import { useCurrentAgency } from '../data/currentAgency';
import { useMember } from '../data/useMember';
import { Badge, Banner, Card, Column, IconTile, Row, Text } from '../ui';
import { RejectReportButton } from './RejectReportButton';

const REPORT_STYLES = {
  in: { statement: 'I’m here but can’t clock in', icon: Hand },
  out: { statement: 'I’ve finished but can’t clock out', icon: LogOut },
  absence: { statement: 'I can’t make it', icon: CalendarX },
} as const;

/** After a reassignment, the shift no longer holds the author's name. */
function useAuthorName({ staffUserId }: AttendanceReport, shift: Shift): string {
  const isAssignee = shift.staffUserId === staffUserId;
  const { data: author } = useMember(isAssignee ? null : staffUserId);
  return (isAssignee ? shift.staffName : author?.name) ?? 'Staff member';
}

export function AttendanceReportCard({
  report,
  shift,
}: {
  report: AttendanceReport;
  shift: Shift;
}) {
  const { member, timeFormat } = useCurrentAgency();
  const authorName = useAuthorName(report, shift);
  const { type, cause, reason, location, distanceM, deviceTime, createdAt, rejection } = report;
  const isWithdrawn = report.withdrawnAt !== undefined;
  const { statement, icon } = REPORT_STYLES[type];
  const reportedTime = formatTimeOnShift(deviceTime ?? createdAt, shift, timeFormat);
  const receivedTime = formatTimeOnShift(createdAt, shift, timeFormat);

  return (
    <Card gap="md">
      <Row gap="md">
        <IconTile icon={icon} tone={rejection === null && !isWithdrawn ? 'warning' : 'neutral'} />
        <Column isFlexible>
          <Text variant="bodyStrong">“{statement}”</Text>
          <Text variant="caption" tone="muted">
            {authorName} · {reportedTime}
            {receivedTime !== reportedTime && ` · received ${receivedTime}`}
          </Text>
        </Column>
      </Row>
      <Column>
        <Text>{cause === null ? reason : `${ATTENDANCE_REPORT_CAUSE_LABELS[cause]}.`}</Text>
        {location !== null && distanceM !== null && (
          <Text variant="caption" tone="muted">
            Last location: {formatDistance(distanceM)} from the site, ±
            {formatDistance(location.accuracyM)}
          </Text>
        )}
      </Column>
      {isWithdrawn && (
        <Row>
          <Badge tone="neutral" label="Withdrawn" />
        </Row>
      )}
      {rejection !== null && (
        <Banner
          tone="danger"
          title={`Rejected by ${rejection.authorName}`}
          message={rejection.reason}
        />
      )}
      {rejection === null && type !== 'absence' && (
        <Row gap="md" justify="space-between" canWrap>
          <Badge tone="warning" label="Not verified" />
          {member.role === 'admin' && (
            <RejectReportButton reportId={report.id} authorName={authorName} />
          )}
        </Row>
      )}
    </Card>
  );
}
