import { formatShiftSummary, isAssigned, type SeriesScope, type Shift } from '@dutymark/domain';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { useCurrentAgency } from '../data/currentAgency';
import { getErrorMessage } from '../data/errorMessages';
import { useMembers } from '../data/members';
import { useAction } from '../data/useAction';
import { useUpdateShift } from '../data/useUpdateShift';
import { showShiftChangeResult } from '../store/contactPrompt';
import { Banner, OptionSheet, useTheme } from '../ui';
import { getAssignmentValue, OFFERED_VALUE, parseAssignmentValue } from './assignmentValue';
import { SeriesScopePicker } from './SeriesScopePicker';
import { useAssignmentOptions } from './useAssignmentOptions';

export interface ShiftSheetProps {
  shift: Shift;
  isOpen: boolean;
  onClose: () => void;
}

/**
 * Assigns, offers or unassigns `shift` as soon as an option is pressed. It reads every membership,
 * so mount it only when it first opens.
 */
export function AssignShiftSheet({ shift, isOpen, onClose }: ShiftSheetProps) {
  const { colors } = useTheme();
  const { timeFormat } = useCurrentAgency();
  const { data: members, error: membersError } = useMembers();
  const options = useAssignmentOptions(shift, members, isOpen);
  const updateShift = useUpdateShift();
  const [seriesScope, setSeriesScope] = useState<SeriesScope>('single');
  // Keeps the sheet open, with a spinner on the pressed option, until the call settles.
  const [pendingValue, setPendingValue] = useState<string | null>(null);
  const isPending = pendingValue !== null;

  function describeOutcome(value: string): string {
    const assignee = members?.find(({ userId }) => userId === value);
    if (assignee) {
      return `assigned to ${assignee.name}`;
    }
    return value === OFFERED_VALUE ? 'offered to all staff' : 'left unassigned';
  }

  const assignAction = useAction(async (value: string) => {
    const update = { shiftId: shift.id, seriesScope, assignment: parseAssignmentValue(value) };
    const result = await updateShift(update).finally(() => setPendingValue(null));
    showShiftChangeResult(result, describeOutcome(value));
  });

  function selectValue(value: string): void {
    setPendingValue(value);
    assignAction.run(value);
  }

  if (!isOpen && !isPending && seriesScope !== 'single') {
    setSeriesScope('single');
  }

  return (
    <OptionSheet
      title={isAssigned(shift) ? 'Reassign shift' : 'Assign shift'}
      subtitle={formatShiftSummary(shift, timeFormat)}
      // The number of options determines the sheet's height, so it opens once they are known.
      isOpen={(isOpen || isPending) && (members !== undefined || membersError !== null)}
      onClose={onClose}
      header={
        <>
          {membersError && <Banner tone="warning" message={getErrorMessage(membersError)} />}
          {shift.seriesId !== null && (
            <SeriesScopePicker value={seriesScope} onChange={setSeriesScope} />
          )}
        </>
      }
      options={options.map(({ availability, ...option }) => ({
        ...option,
        isDisabled: isPending || availability === 'loading' || availability === 'busy',
        ...(option.value === pendingValue && {
          trailing: <ActivityIndicator color={colors.accent} />,
        }),
      }))}
      value={isPending ? undefined : getAssignmentValue(shift)}
      onSelect={selectValue}
    />
  );
}
