import Geolocation from '@react-native-community/geolocation';
import { Linking, Platform } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import * as permissions from 'react-native-permissions';

import { describePlatform } from '../../testing/describePlatform';
import { createLocationService } from './createLocationService';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-device-info', () => ({ isLocationEnabled: jest.fn() }));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
}));

const service = createLocationService();

beforeEach(() => {
  jest.clearAllMocks();
  DeviceInfo.isLocationEnabled.mockResolvedValue(true);
});

test('reports disabled, without a prompt, while location is switched off', async () => {
  DeviceInfo.isLocationEnabled.mockResolvedValue(false);

  expect(await service.getAccess()).toBe('disabled');
  expect(await service.requestAccess()).toBe('disabled');
  expect(permissions.request).not.toHaveBeenCalled();
  expect(permissions.requestMultiple).not.toHaveBeenCalled();
});

test('opens the settings page of the app for a refused permission', async () => {
  await service.openSettings('denied');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('opens the nearest settings page for the location switch', async () => {
  await service.openSettings('disabled');

  const expectedCall = Platform.select({ ios: Linking.openSettings, android: Linking.sendIntent });
  expect(expectedCall).toHaveBeenCalledTimes(1);
});

test.each([
  { cause: 'a temporary loss of signal', isLocationEnabled: true, expectedCallCount: 0 },
  { cause: 'location being switched off', isLocationEnabled: false, expectedCallCount: 1 },
])('calls onError $expectedCallCount times for $cause', async (testCase) => {
  jest.useFakeTimers();
  const onError = jest.fn();
  DeviceInfo.isLocationEnabled.mockResolvedValue(testCase.isLocationEnabled);
  createLocationService().watchPosition(jest.fn(), onError);

  Geolocation.watchPosition.mock.lastCall[1]({ code: 2 });
  await jest.runAllTimersAsync();

  expect(onError).toHaveBeenCalledTimes(testCase.expectedCallCount);
});

describePlatform('ios', () => {
  test.each([
    ['denied', null, 'undetermined'],
    ['blocked', null, 'denied'],
    ['granted', 'reduced', 'approximate'],
    ['granted', 'full', 'granted'],
  ])('status %s with accuracy %s is %s', async (status, accuracy, expectedAccess) => {
    permissions.check.mockResolvedValue(status);
    permissions.checkLocationAccuracy.mockImplementation(
      async () => accuracy ?? Promise.reject(new Error('cannot_check_location_accuracy')),
    );

    expect(await service.getAccess()).toBe(expectedAccess);
  });

  test.each([
    ['blocked', null, 'denied'],
    ['granted', null, 'approximate'],
    ['granted', 'reduced', 'approximate'],
    ['granted', 'full', 'granted'],
  ])('a request that gives %s with accuracy %s is %s', async (status, accuracy, expectedAccess) => {
    permissions.request.mockResolvedValue(status);
    permissions.requestLocationAccuracy.mockImplementation(
      async () => accuracy ?? Promise.reject(new Error('cannot_request_location_accuracy')),
    );

    expect(await service.requestAccess()).toBe(expectedAccess);
  });
});

describePlatform('android', () => {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = permissions.PERMISSIONS.ANDROID;

  test.each([
    ['getAccess', 'granted', 'granted', 'granted'],
    ['getAccess', 'denied', 'granted', 'approximate'],
    ['getAccess', 'denied', 'denied', 'undetermined'],
    ['requestAccess', 'granted', 'granted', 'granted'],
    ['requestAccess', 'blocked', 'granted', 'approximate'],
    ['requestAccess', 'denied', 'denied', 'denied'],
    ['requestAccess', 'blocked', 'blocked', 'denied'],
  ])('%s with fine %s and coarse %s gives %s', async (method, fine, coarse, expectedAccess) => {
    const libraryCall =
      method === 'getAccess' ? permissions.checkMultiple : permissions.requestMultiple;
    libraryCall.mockResolvedValue({
      [ACCESS_FINE_LOCATION]: fine,
      [ACCESS_COARSE_LOCATION]: coarse,
    });

    expect(await service[method]()).toBe(expectedAccess);
    expect(libraryCall).toHaveBeenCalledWith([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  });
});
