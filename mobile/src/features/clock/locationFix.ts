import { isLocationAccurate, SECOND_MS, type ClockLocation } from '@dutymark/domain';
import { focusManager } from '@tanstack/react-query';
import { noop, omit } from 'es-toolkit';

import type { LocationFix, LocationService } from '../../services/locationService';

const MAX_FIX_AGE_MS = 30 * SECOND_MS;
const READ_TIMEOUT_MS = 4 * SECOND_MS;

export function isFixRecent({ measuredAt }: LocationFix, deviceTime: number): boolean {
  return deviceTime - measuredAt <= MAX_FIX_AGE_MS;
}

export function convertToLocation(fix: LocationFix): ClockLocation {
  return omit(fix, ['measuredAt']);
}

/**
 * Resolves with the first accurate fix; after `READ_TIMEOUT_MS` or a failure, with the latest
 * recent fix or null. It never prompts and never rejects, so it cannot prevent a clock-out.
 */
export async function readLocationOnce(service: LocationService): Promise<ClockLocation | null> {
  if ((await service.getAccess().catch(noop)) !== 'granted') {
    return null;
  }
  let location: ClockLocation | null = null;
  let stopWatch = noop;
  let unsubscribeFromFocus = noop;
  let timer: ReturnType<typeof setTimeout> | undefined;
  await new Promise<void>((resolve) => {
    timer = setTimeout(resolve, READ_TIMEOUT_MS);
    // Android pauses timers in the background, so locking the phone would delay the clock-out.
    unsubscribeFromFocus = focusManager.subscribe(() => resolve());
    stopWatch = service.watchPosition((fix) => {
      if (isFixRecent(fix, Date.now())) {
        location = convertToLocation(fix);
        if (isLocationAccurate(fix)) {
          resolve();
        }
      }
    }, resolve);
  }).catch(noop);
  clearTimeout(timer);
  unsubscribeFromFocus();
  stopWatch();
  return location;
}
