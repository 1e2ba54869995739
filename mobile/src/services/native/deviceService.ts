import BootSplash from 'react-native-bootsplash';
import DeviceInfo from 'react-native-device-info';
import { getTimeZone, uses24HourClock } from 'react-native-localize';

import type { DeviceService } from '../services';

export const deviceService: DeviceService = {
  getDeviceInfo: async () => ({
    deviceId: await DeviceInfo.getUniqueId(),
    deviceModel: DeviceInfo.getModel(),
    osVersion: `${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}`,
    appVersion: `${DeviceInfo.getVersion()} (${DeviceInfo.getBuildNumber()})`,
  }),
  getTimezone: getTimeZone,
  is24HourClock: uses24HourClock,
  hideSplashScreen: () => void BootSplash.hide({ fade: true }),
};
