import { formatDuration, type CallableInput, type TimeRequest } from '@dutymark/domain';
import { useState } from 'react';

import { useGoBackWhen } from '../../components/useGoBackWhen';
import { useAction } from '../../data/useAction';
import { useCallable } from '../../data/useCallable';
import { showToast } from '../../store/overlays';
import { Banner, Button, Row } from '../../ui';
import { ChangeHoursSheet } from './ChangeHoursSheet';
import { DeclineRequestSheet } from './DeclineRequestSheet';

interface TimeRequestActionsProps {
  request: TimeRequest;
  /** The total of all lines of the shift. */
  payableMin: number;
}

export function TimeRequestActions({ request, payableMin }: TimeRequestActionsProps) {
  const resolveTimeRequest = useCallable('resolveTimeRequest');
  const [openSheet, setOpenSheet] = useState<'change' | 'decline' | null>(null);
  const [hasDecided, setHasDecided] = useState(false);
  const closeSheet = () => setOpenSheet(null);
  useGoBackWhen(hasDecided && request.status !== 'pending');

  async function sendDecision(
    decision: Omit<CallableInput<'resolveTimeRequest'>, 'timeRequestId'>,
  ): Promise<void> {
    await resolveTimeRequest({ timeRequestId: request.id, ...decision });
    showToast(decision.isApproved ? 'Request approved' : 'Request declined');
    setHasDecided(true);
  }

  const approval = useAction(() => sendDecision({ isApproved: true }));

  if (request.status !== 'pending') {
    return (
      <Banner tone="info" message={`${request.resolvedByName} ${request.status} this request.`} />
    );
  }
  return (
    <>
      <Row gap="sm" align="stretch">
        <Button
          label="Decline"
          variant="destructive"
          size="small"
          isFlexible
          onPress={() => setOpenSheet('decline')}
        />
        <Button
          label="Change hours"
          variant="secondary"
          size="small"
          isFlexible
          onPress={() => setOpenSheet('change')}
        />
      </Row>
      <Button
        label={`Approve ${formatDuration(request.claimedMin)}`}
        isBusy={approval.isPending}
        onPress={approval.run}
      />
      <ChangeHoursSheet
        request={request}
        payableMin={payableMin}
        isOpen={openSheet === 'change'}
        onClose={closeSheet}
        onSubmit={({ totalMin, reply }) =>
          sendDecision({ isApproved: true, adjustmentMin: totalMin - payableMin, reply })
        }
      />
      <DeclineRequestSheet
        request={request}
        isOpen={openSheet === 'decline'}
        onClose={closeSheet}
        onSubmit={({ reply }) => sendDecision({ isApproved: false, reply })}
      />
    </>
  );
}
