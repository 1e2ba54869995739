import { formatShiftSummary, type Shift } from '@dutymark/domain';

import { useCurrentAgency } from '../data/currentAgency';
import { useAction } from '../data/useAction';
import { useCallable } from '../data/useCallable';
import { requestConfirmation, showToast } from '../store/overlays';
import { Button, type ButtonProps } from '../ui';

type ClaimShiftButtonProps = { shift: Shift } & Omit<ButtonProps, 'onPress'>;

export function ClaimShiftButton({ shift, ...buttonProps }: ClaimShiftButtonProps) {
  const { timeFormat } = useCurrentAgency();
  const claimShift = useCallable('claimShift');

  const { run, isPending } = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Claim this shift?',
      message: `${formatShiftSummary(shift, timeFormat)}. Your agency will expect you there.`,
      confirmLabel: 'Claim shift',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) {
      await claimShift({ shiftId: shift.id });
      showToast('The shift is yours');
    }
  });

  return <Button {...buttonProps} isBusy={isPending} onPress={run} />;
}
