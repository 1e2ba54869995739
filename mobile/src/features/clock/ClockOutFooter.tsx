import { formatDuration, getDurationMin, type Shift } from '@dutymark/domain';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useOutboxSelector } from '../../data/outbox';
import { useNow } from '../../data/serverTime';
import { useAction } from '../../data/useAction';
import { useCallable } from '../../data/useCallable';
import { useServices } from '../../services/ServicesContext';
import { useIsOnline } from '../../store/connectivity';
import { requestConfirmation } from '../../store/overlays';
import { Button, Text } from '../../ui';
import { readLocationOnce } from './locationFix';
import type { SubmitReport } from './useAttendanceReport';
import { useClockRequest } from './useClockRequest';

interface ClockOutFooterProps {
  shift: Shift;
  /** Null when the shift already has a report. */
  onReport: SubmitReport | null;
}

function confirmClockOut(remainingMin: number, hasDraft: boolean): Promise<boolean> {
  const sentences = [
    remainingMin > 0 && `Your shift has ${formatDuration(remainingMin)} left.`,
    'You can’t clock back in to this shift.',
    hasDraft && 'Your draft will be added as a note.',
  ];
  return requestConfirmation({
    title: remainingMin > 0 ? 'Clock out early?' : 'Clock out now?',
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: 'Clock out',
    cancelLabel: 'Stay clocked in',
  });
}

export function ClockOutFooter({ shift, onReport }: ClockOutFooterProps) {
  const locationService = useServices().location;
  const clockOut = useCallable('clockOut');
  const isOnline = useIsOnline();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const remainingMin = getDurationMin({ startAt: useNow(), endAt: shift.endAt });
  const hasDraft = useOutboxSelector(({ drafts }) => shift.id in drafts);
  const { sendClockRequest, isServerUnreachable } = useClockRequest();

  const clockOutAction = useAction(async () => {
    const location = await readLocationOnce(locationService);
    await sendClockRequest((reading) => clockOut({ ...reading, shiftId: shift.id, location }));
  });
  const reportAction = useAction(async () =>
    onReport?.('offline', await readLocationOnce(locationService)),
  );

  async function handleClockOutPress(): Promise<void> {
    Keyboard.dismiss();
    if (await confirmClockOut(remainingMin, hasDraft)) {
      clockOutAction.run();
    }
  }

  // Above the keyboard, the button could be mistaken for the one that adds the note.
  if (isKeyboardVisible) {
    return null;
  }
  return (
    <>
      {!isOnline && (
        <Text variant="caption" tone="muted" align="center">
          You’re offline. Connect to clock out.
        </Text>
      )}
      {onReport && (!isOnline || isServerUnreachable) && (
        <Button
          label="I’ve finished but can’t clock out"
          variant="link"
          isBusy={reportAction.isPending}
          onPress={reportAction.run}
        />
      )}
      <Button
        label="Clock out"
        size="large"
        variant="inverse"
        icon={isOnline ? LogOut : Lock}
        isDisabled={!isOnline}
        isBusy={clockOutAction.isPending}
        onPress={() => void handleClockOutPress()}
      />
    </>
  );
}
