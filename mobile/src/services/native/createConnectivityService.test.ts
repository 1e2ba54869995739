import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createConnectivityService } from './createConnectivityService';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])('state %j gives isOnline=%s', (state, expectedIsOnline) => {
  const listener = jest.fn();
  createConnectivityService().subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test('refreshes the state when the app returns to the foreground', () => {
  createConnectivityService().subscribe(jest.fn());
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('background');
  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
