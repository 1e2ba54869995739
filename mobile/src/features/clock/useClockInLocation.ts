import { SECOND_MS } from '@dutymark/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer, useState } from 'react';

import { convertToDeviceTime, useNowSelector } from '../../data/serverTime';
import { useIsForeground } from '../../data/useIsForeground';
import type { LocationFix } from '../../services/locationService';
import { useServices } from '../../services/ServicesContext';
import { convertToLocation, isFixRecent } from './locationFix';
import { useLocationPermission } from './useLocationPermission';

// A stationary phone can stop reporting. A new watch yields a fix before the last one expires.
const WATCH_RESTART_INTERVAL_MS = 20 * SECOND_MS;

/** Watches the position only while `isEnabled`, the screen has focus and the app is in the foreground. */
export function useClockInLocation(isEnabled: boolean) {
  const locationService = useServices().location;
  const permission = useLocationPermission(isEnabled);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isWatching = isFocused && isForeground && permission.access === 'granted';
  const [fix, setFix] = useState<LocationFix | null>(null);
  const [restartCount, restartWatch] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (isWatching) {
      return locationService.watchPosition(setFix, () => setFix(null));
    }
  }, [isWatching, locationService, restartCount]);

  useEffect(() => {
    if (isWatching) {
      const interval = setInterval(restartWatch, WATCH_RESTART_INTERVAL_MS);
      return () => clearInterval(interval);
    }
  }, [fix, isWatching]);

  const isRecent = useNowSelector(
    (now) => fix !== null && isFixRecent(fix, convertToDeviceTime(now)),
  );
  const isUsable = fix !== null && isRecent && permission.access === 'granted';
  return { ...permission, location: isUsable ? convertToLocation(fix) : null };
}
