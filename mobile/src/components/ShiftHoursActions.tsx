import { isApprovable, type Shift, type TimesheetLine } from '@dutymark/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useCurrentAgency } from '../data/currentAgency';
import { useShiftHours, type ShiftHours } from '../data/shiftHours';
import { useLineApproval } from '../data/useLineApproval';
import { Button, Row } from '../ui';
import { AdjustmentSheet } from './AdjustmentSheet';
import { useGoBackWhen } from './useGoBackWhen';
import { useSheetItem } from './useSheetItem';

function AdminActions({ lines, payableMin, pendingRequest }: ShiftHours) {
  const navigation = useNavigation();
  const [hasApproved, setHasApproved] = useState(false);
  const { approveLines, progress } = useLineApproval(() => setHasApproved(true));
  // The line is fixed when the sheet opens, so a retry after a timeout repeats the same request.
  const { item: sheetLine, sheetProps, openSheet } = useSheetItem<TimesheetLine>();
  const draftLines = lines.filter(isApprovable);
  const line = draftLines.at(-1) ?? lines[0];
  // Waiting for the listener keeps the previous screen from showing the line as a draft.
  useGoBackWhen(hasApproved && draftLines.length === 0);
  if (line === undefined || line.isOpen) {
    return null;
  }

  return (
    <Row gap="sm" canWrap>
      <Button
        label={line.status === 'draft' ? 'Add adjustment' : 'Add correction'}
        variant="secondary"
        isFlexible
        onPress={() => openSheet(line)}
      />
      {pendingRequest && (
        <Button
          label="Review"
          accessibilityLabel="Review request"
          isFlexible
          onPress={() =>
            navigation.navigate('ReviewTimeRequest', { timeRequestId: pendingRequest.id })
          }
        />
      )}
      {!pendingRequest && draftLines.length > 0 && (
        <Button
          label={payableMin === 0 ? 'Approve 0h' : 'Approve'}
          isFlexible
          isBusy={progress !== null}
          onPress={() => approveLines(draftLines)}
        />
      )}
      {sheetLine && <AdjustmentSheet line={sheetLine} payableMin={payableMin} {...sheetProps} />}
    </Row>
  );
}

/** The footer of a completed or missed shift. An approval returns to the previous screen. */
export function ShiftHoursActions({ shift }: { shift: Shift }) {
  const navigation = useNavigation();
  const { member } = useCurrentAgency();
  const { data: hours } = useShiftHours(shift.id);
  if (hours === undefined) {
    return null;
  }
  if (member.role === 'admin') {
    return <AdminActions {...hours} />;
  }
  return (
    <Button
      label={hours.pendingRequest ? 'Request sent' : 'Ask for a correction'}
      variant="secondary"
      isDisabled={hours.pendingRequest !== undefined}
      onPress={() => navigation.navigate('TimeRequest', { shiftId: shift.id })}
    />
  );
}
