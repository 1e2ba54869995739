import {
  formatAdjustment,
  formatCount,
  formatDuration,
  formatLocalDate,
  formatTimeOnShift,
  isAssigned,
  type Adjustment,
  type Shift,
  type TimesheetLine,
} from '@dutymark/domain';
import { spacing } from '@dutymark/theme';
import { sortBy } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import { combineResults } from '../data/combineResults';
import { useCurrentAgency } from '../data/currentAgency';
import { useShiftHours } from '../data/shiftHours';
import { useShiftRecords } from '../data/shiftRecords';
import { Badge, Column, ListRow, Row, RowGroup, SectionHeading, Text } from '../ui';
import { BackdatedShiftBanner } from './BackdatedShiftBanner';
import { CarriedLineNote } from './CarriedLineNote';
import { formatAdjustmentAuthor } from './formatAdjustmentAuthor';
import { getLineStatusStyle } from './lineStatus';
import { TimeRequestRow } from './TimeRequestRow';

function LineRow({ line }: { line: TimesheetLine }) {
  return line.correctedLineId === null ? (
    <ListRow
      title={formatCount(line.verifiedMin, 'verified minute')}
      subtitle={`${formatDuration(line.scheduledMin)} scheduled`}
      trailing={<Text variant="bodyStrong">{formatDuration(line.verifiedMin)}</Text>}
    >
      <CarriedLineNote line={line} />
    </ListRow>
  ) : (
    <ListRow
      title="Correction"
      subtitle={`On the timesheet for ${formatLocalDate(line.workDate)}`}
      trailing={<Badge {...getLineStatusStyle(line)} />}
    >
      <CarriedLineNote line={line} />
    </ListRow>
  );
}

function AdjustmentRow({ adjustment, shift }: { adjustment: Adjustment; shift: Shift }) {
  const { timeFormat } = useCurrentAgency();
  return (
    <Row gap="md" style={styles.row}>
      <Column isFlexible>
        <Text variant="bodyStrong">{adjustment.reason}</Text>
        <Text variant="caption" tone="muted">
          {formatAdjustmentAuthor(adjustment) ?? 'Automatic'} ·{' '}
          {formatTimeOnShift(adjustment.createdAt, shift, timeFormat)}
        </Text>
      </Column>
      <Text variant="bodyStrong">{formatAdjustment(adjustment.adjustmentMin)}</Text>
    </Row>
  );
}

interface ShiftHoursSectionProps {
  shift: Shift;
  /** A request that the screen already displays. */
  omittedRequestId?: string;
}

/** How a shift's payable time adds up, and its time requests. It needs a closed line to render. */
export function ShiftHoursSection({ shift, omittedRequestId }: ShiftHoursSectionProps) {
  const { collections, member } = useCurrentAgency();
  const { data } = combineResults({
    hours: useShiftHours(shift.id),
    adjustments: useShiftRecords(collections.adjustments, shift.id),
  });
  const shiftLine = data?.hours.lines[0];
  if (data === undefined || shiftLine === undefined || shiftLine.isOpen) {
    return null;
  }
  const { lines, payableMin } = data.hours;
  const requests = data.hours.requests.filter(({ id }) => id !== omittedRequestId);
  const adjustments = sortBy(data.adjustments, ['createdAt']);
  const isBackdatedDraft =
    shiftLine.status === 'draft' && isAssigned(shift) && shift.assignedAt >= shift.endAt;

  return (
    <>
      <SectionHeading title="Hours" detail={<Badge {...getLineStatusStyle(shiftLine)} />} />
      <RowGroup>
        {lines.flatMap((line) => [
          <LineRow key={line.id} line={line} />,
          ...adjustments
            .filter(({ lineId }) => lineId === line.id)
            .map((adjustment) => (
              <AdjustmentRow key={adjustment.id} adjustment={adjustment} shift={shift} />
            )),
        ])}
        <Row
          accessible
          role="group"
          aria-label={`Payable ${formatDuration(payableMin)}`}
          justify="space-between"
          style={styles.row}
        >
          <Text variant="subheading">Payable</Text>
          <Text variant="heading" tone="accent">
            {formatDuration(payableMin)}
          </Text>
        </Row>
      </RowGroup>
      {member.role === 'admin' && isBackdatedDraft && <BackdatedShiftBanner line={shiftLine} />}
      {requests.length > 0 && (
        <>
          <SectionHeading title="Requests" />
          <RowGroup>
            {requests.map((request) => (
              <TimeRequestRow key={request.id} request={request} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
