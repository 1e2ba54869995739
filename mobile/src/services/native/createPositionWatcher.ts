import { SECOND_MS } from '@dutymark/domain';
import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import type { LocationFix } from '../locationService';

interface PositionListener {
  onFix: (fix: LocationFix) => void;
  onError: () => void;
}

/** Both platforms send `mocked`, but the library's type omits it. */
type Position = GeolocationResponse & { mocked?: boolean };

// The defaults are low accuracy, a 100 m distance filter and cached fixes of any age.
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  maximumAge: 0,
  interval: SECOND_MS,
};

// Play Services starts a watch asynchronously; one that is cleared before it starts never stops.
const WATCH_START_DURATION_MS = SECOND_MS;

function convertToFix({ coords, mocked = false, timestamp }: Position): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    isMocked: mocked,
    // Android sends no cached fix, and its `timestamp` can be satellite time, not device time.
    measuredAt: Platform.OS === 'android' ? Date.now() : timestamp,
  };
}

/** Shares one native watch between listeners: the library reuses the ids of overlapping watches. */
export function createPositionWatcher() {
  const listeners = new Set<PositionListener>();
  let watchId: number | null = null;
  let isStarting = false;

  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'playServices',
  });

  function emitPosition(position: Position): void {
    // iOS marks invalid coordinates with a negative accuracy; Android reports an unknown one as 0.
    if (position.coords.accuracy > 0) {
      listeners.forEach(({ onFix }) => onFix(convertToFix(position)));
    }
  }

  function emitError(): void {
    listeners.forEach(({ onError }) => onError());
  }

  function clearUnusedWatch(): void {
    if (watchId !== null && listeners.size === 0 && !isStarting) {
      Geolocation.clearWatch(watchId);
      watchId = null;
    }
  }

  function startWatch(): number {
    isStarting = true;
    setTimeout(() => {
      isStarting = false;
      clearUnusedWatch();
    }, WATCH_START_DURATION_MS);
    return Geolocation.watchPosition(emitPosition, emitError, WATCH_OPTIONS);
  }

  return {
    subscribe(listener: PositionListener): () => void {
      listeners.add(listener);
      watchId ??= startWatch();
      return () => {
        listeners.delete(listener);
        clearUnusedWatch();
      };
    },
  };
}
