import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { createPositionWatcher } from './createPositionWatcher';

// The library's JavaScript runs unmocked over a mock of its native module.
jest.mock('@react-native-community/geolocation', () => {
  jest.requireActual('react-native').NativeModules.RNCGeolocation = {
    setConfiguration: jest.fn(),
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-community/geolocation');
});

const nativeModule = NativeModules.RNCGeolocation;
const watcher = createPositionWatcher();
const subscriptions = [];

function subscribeToFixes() {
  const onFix = jest.fn();
  const subscription = { onFix, unsubscribe: watcher.subscribe({ onFix, onError: jest.fn() }) };
  subscriptions.push(subscription);
  return subscription;
}

function emitPosition({ accuracy = 9, ...fields } = {}) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: { latitude: 51.4621, longitude: 0, accuracy },
    timestamp: Date.now(),
    ...fields,
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => {
  subscriptions.splice(0).forEach(({ unsubscribe }) => unsubscribe());
  jest.runAllTimers();
});

test('requests uncached high-accuracy fixes without a distance filter', () => {
  subscribeToFixes();

  expect(nativeModule.startObserving).toHaveBeenCalledWith(
    expect.objectContaining({ enableHighAccuracy: true, distanceFilter: 0, maximumAge: 0 }),
  );
});

test.each([
  [true, true],
  [false, false],
  [undefined, false],
])('converts mocked=%s to isMocked=%s', (mocked, isMocked) => {
  const { onFix } = subscribeToFixes();

  emitPosition({ mocked });

  const expectedFix = { lat: 51.4621, lng: 0, accuracyM: 9, isMocked, measuredAt: Date.now() };
  expect(onFix).toHaveBeenCalledWith(expectedFix);
});

test('takes measuredAt from the position on iOS and from the device clock on Android', () => {
  const { onFix } = subscribeToFixes();

  emitPosition({ timestamp: 1000 });

  const expectedTime = Platform.select({ ios: 1000, android: Date.now() });
  expect(onFix.mock.lastCall[0].measuredAt).toBe(expectedTime);
});

test.each([-1, 0])('drops a position with accuracy %d', (accuracy) => {
  const { onFix } = subscribeToFixes();

  emitPosition({ accuracy });

  expect(onFix).not.toHaveBeenCalled();
});

test('keeps the last of three overlapping subscriptions running', () => {
  const [first, second] = [subscribeToFixes(), subscribeToFixes()];
  jest.runAllTimers();
  first.unsubscribe();
  const third = subscribeToFixes();
  second.unsubscribe();

  emitPosition();

  expect([first, second, third].map(({ onFix }) => onFix.mock.calls.length)).toEqual([0, 0, 1]);
  expect(nativeModule.stopObserving).not.toHaveBeenCalled();
});

test('a new subscription after the last one ends restarts the native watch', () => {
  const { unsubscribe } = subscribeToFixes();
  jest.runAllTimers();

  unsubscribe();
  subscribeToFixes();

  expect(nativeModule.stopObserving).toHaveBeenCalledTimes(1);
  expect(nativeModule.startObserving).toHaveBeenCalledTimes(2);
});

test('stops a native watch only after it has had time to start', () => {
  subscribeToFixes().unsubscribe();
  expect(nativeModule.stopObserving).not.toHaveBeenCalled();

  jest.runAllTimers();

  expect(nativeModule.stopObserving).toHaveBeenCalledTimes(1);
});
