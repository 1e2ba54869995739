import {
  buildTimesheetLine,
  formatDuration,
  formatLocalDate,
  formatTime,
  getBreakDeductionMin,
  type AssignedShift,
} from '@dutymark/domain';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { FlagBadges } from '../../components/ShiftBadges';
import { TimezoneNote } from '../../components/TimezoneNote';
import { useCurrentAgency } from '../../data/currentAgency';
import {
  Button,
  Card,
  Column,
  IconTile,
  Metric,
  NavigationBar,
  Row,
  Screen,
  ScrollContent,
  Separator,
  Text,
} from '../../ui';
import { NotesLinkRow } from './NotesLinkRow';

function HoursCard({ shift }: { shift: AssignedShift }) {
  const { timeFormat } = useCurrentAgency();
  const { clockInAt, clockOutAt, scheduledMin, verifiedMin } = buildTimesheetLine(shift);
  const deductedMin = getBreakDeductionMin(shift, verifiedMin);
  return (
    <Card gap="lg">
      <Column>
        <Text variant="overline" tone="muted">
          Added to your timesheet
        </Text>
        <Text variant="timer">{formatDuration(verifiedMin - deductedMin)}</Text>
        {deductedMin > 0 && (
          <Text tone="muted">
            {formatDuration(verifiedMin)} verified, less {formatDuration(deductedMin)} unpaid break
          </Text>
        )}
        <FlagBadges flags={shift.flags} />
      </Column>
      <Separator />
      <Row gap="md" justify="space-between" canWrap>
        {clockInAt !== null && (
          <Metric label="Clocked in" value={formatTime(clockInAt, timeFormat)} />
        )}
        {clockOutAt !== null && (
          <Metric label="Clocked out" value={formatTime(clockOutAt, timeFormat)} />
        )}
        <Metric label="Scheduled" value={formatDuration(scheduledMin)} />
      </Row>
    </Card>
  );
}

export function ShiftSummaryView({ shift }: { shift: AssignedShift }) {
  const navigation = useNavigation();
  return (
    <Screen
      header={<NavigationBar title="Shift summary" isModal />}
      footer={
        <>
          <Button
            label="Ask for a correction"
            variant="link"
            onPress={() => navigation.navigate('TimeRequest', { shiftId: shift.id })}
          />
          <Button label="Done" size="large" onPress={() => navigation.goBack()} />
        </>
      }
    >
      <ScrollContent>
        <Row gap="lg">
          <IconTile icon={CircleCheck} tone="success" isLarge />
          <Column isFlexible>
            <Text role="heading" variant="heading">
              You’re clocked out
            </Text>
            <Text tone="muted">
              {shift.siteName} · {formatLocalDate(shift.workDate)}
            </Text>
          </Column>
        </Row>
        <HoursCard shift={shift} />
        <NotesLinkRow shiftId={shift.id} />
        <TimezoneNote />
      </ScrollContent>
    </Screen>
  );
}
