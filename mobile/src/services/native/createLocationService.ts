import { Linking, Platform } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  type PermissionStatus,
} from 'react-native-permissions';

import type { LocationAccess, LocationService } from '../locationService';
import { createPositionWatcher } from './createPositionWatcher';

type LocationPermission = Pick<LocationService, 'getAccess' | 'requestAccess'>;

const { LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;
const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
// Android 12 and later ignore a request for the fine permission without the coarse one.
const ANDROID_PERMISSIONS = [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION];
/** A key of `NSLocationTemporaryUsageDescriptionDictionary` in Info.plist. */
const FULL_ACCURACY_PURPOSE_KEY = 'VerifySite';

const iosPermission: LocationPermission = {
  async getAccess() {
    const status = await check(LOCATION_WHEN_IN_USE);
    if (status !== 'granted') {
      // The library's `denied` means not yet requested; a refusal is `blocked`.
      return status === 'denied' ? 'undetermined' : 'denied';
    }
    return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
  },

  async requestAccess() {
    if ((await request(LOCATION_WHEN_IN_USE)) !== 'granted') {
      return 'denied';
    }
    // Prompts only while accuracy is reduced, and rejects when iOS declines to show the prompt.
    const accuracy = await requestLocationAccuracy({ purposeKey: FULL_ACCURACY_PURPOSE_KEY }).catch(
      () => 'reduced',
    );
    return accuracy === 'full' ? 'granted' : 'approximate';
  },
};

function findAndroidGrant(statuses: Record<string, PermissionStatus>): LocationAccess | null {
  if (statuses[ACCESS_FINE_LOCATION] === 'granted') {
    return 'granted';
  }
  return statuses[ACCESS_COARSE_LOCATION] === 'granted' ? 'approximate' : null;
}

const androidPermission: LocationPermission = {
  getAccess: async () =>
    findAndroidGrant(await checkMultiple(ANDROID_PERMISSIONS)) ?? 'undetermined',
  requestAccess: async () =>
    findAndroidGrant(await requestMultiple(ANDROID_PERMISSIONS)) ?? 'denied',
};

const permission = Platform.OS === 'ios' ? iosPermission : androidPermission;

async function getAccess(): Promise<LocationAccess> {
  return (await DeviceInfo.isLocationEnabled()) ? permission.getAccess() : 'disabled';
}

async function requestAccess(): Promise<LocationAccess> {
  return (await DeviceInfo.isLocationEnabled()) ? permission.requestAccess() : 'disabled';
}

function openSettings(access: LocationAccess): Promise<void> {
  // iOS has no public URL for the Location Services switch.
  return access === 'disabled' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}

export function createLocationService(): LocationService {
  const positionWatcher = createPositionWatcher();
  return {
    getAccess,
    requestAccess,
    openSettings,
    watchPosition(onFix, onError) {
      // Both platforms also emit an error for a temporary loss of signal, and then resume.
      async function reportLostAccess(): Promise<void> {
        if ((await getAccess()) !== 'granted') {
          onError();
        }
      }
      return positionWatcher.subscribe({ onFix, onError: () => void reportLostAccess() });
    },
  };
}
