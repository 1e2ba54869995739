import { areShiftEventsValid, SECOND_MS, type ClockEvent, type Shift } from '@dutymark/domain';
import { useEffect, useState } from 'react';

const SNAPSHOT_SKEW_TIMEOUT_MS = 3 * SECOND_MS;

/**
 * The shift and its events come from separate listeners and can briefly differ after a write, so
 * the status is `invalid` only once a mismatch has persisted on live data.
 */
export function useIntegrityStatus(
  shift: Shift,
  events: ClockEvent[],
  isLive: boolean,
): 'valid' | 'pending' | 'invalid' {
  const isValid = areShiftEventsValid(shift, events);
  const [isMismatchConfirmed, setIsMismatchConfirmed] = useState(false);

  useEffect(() => {
    if (isValid || !isLive) {
      return;
    }
    const timer = setTimeout(() => setIsMismatchConfirmed(true), SNAPSHOT_SKEW_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setIsMismatchConfirmed(false);
    };
  }, [isLive, isValid]);

  if (isValid) {
    return 'valid';
  }
  return isMismatchConfirmed ? 'invalid' : 'pending';
}
