import { deviceService } from './deviceService';

jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-device-info', () => ({
  getUniqueId: async () => 'dd96dec43fb81c97',
  getModel: () => 'Pixel 8',
  getSystemName: () => 'Android',
  getSystemVersion: () => '15',
  getVersion: () => '1.0.0',
  getBuildNumber: () => '7',
}));

test('getDeviceInfo returns the device fields of a clock event', async () => {
  expect(await deviceService.getDeviceInfo()).toEqual({
    deviceId: 'dd96dec43fb81c97',
    deviceModel: 'Pixel 8',
    osVersion: 'Android 15',
    appVersion: '1.0.0 (7)',
  });
});
