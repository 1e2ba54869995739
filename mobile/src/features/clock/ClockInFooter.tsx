import type { ClockLocation } from '@dutymark/domain';
import Lock from 'lucide-react-native/icons/lock';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';

import { useAction } from '../../data/useAction';
import { useCallable } from '../../data/useCallable';
import { Button, Text } from '../../ui';
import { getReportCause, type ClockInState } from './clockInState';
import type { SubmitReport } from './useAttendanceReport';
import { useClockRequest } from './useClockRequest';

interface ClockInFooterProps {
  shiftId: string;
  state: ClockInState;
  location: ClockLocation | null;
  /** Null when the shift already has a report. */
  onReport: SubmitReport | null;
}

export function ClockInFooter({ shiftId, state, location, onReport }: ClockInFooterProps) {
  const clockIn = useCallable('clockIn');
  const { sendClockRequest, isServerUnreachable } = useClockRequest();
  const clockInAction = useAction((fix: ClockLocation) =>
    sendClockRequest((reading) => clockIn({ ...reading, shiftId, location: fix })),
  );
  const isReady = state === 'ready';
  const reportCause = isReady && isServerUnreachable ? 'offline' : getReportCause(state);

  return (
    <>
      {onReport && reportCause && (
        <Button
          label="I’m here but can’t clock in"
          variant="link"
          onPress={() => onReport(reportCause, location)}
        />
      )}
      {reportCause === null && (
        <Text variant="caption" tone="muted" align="center">
          Your location is never tracked during a shift.
        </Text>
      )}
      <Button
        label="Clock in"
        size="large"
        icon={isReady ? MapPinCheck : Lock}
        isDisabled={!isReady}
        isBusy={clockInAction.isPending}
        onPress={() => location && clockInAction.run(location)}
      />
    </>
  );
}
