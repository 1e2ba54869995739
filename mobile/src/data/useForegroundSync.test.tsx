import { focusManager } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';

import { useConnectivityStore } from '../store/connectivity';
import { useForegroundSync } from './useForegroundSync';

jest.mock('firebase/firestore', () => ({ disableNetwork: jest.fn(), enableNetwork: jest.fn() }));
jest.useFakeTimers();

const SERVICES = { firebase: { firestore: {} } };

function renderInForeground() {
  AppState.currentState = 'active';
  return renderHook(() => useForegroundSync(SERVICES));
}

function emitAppState(appState) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(appState);
}

beforeEach(() => jest.clearAllMocks());

test('a recreated activity is in the foreground without a change event', () => {
  const { unmount } = renderInForeground();
  emitAppState('background');
  unmount();

  renderInForeground();

  expect(focusManager.isFocused()).toBe(true);
});

test.each([
  { durationMs: 29_999, isOnline: true, expectedCount: 0 },
  { durationMs: 30_000, isOnline: true, expectedCount: 1 },
  { durationMs: 30_000, isOnline: false, expectedCount: 0 },
])(
  'Firestore reconnects $expectedCount times after $durationMs ms in the background, isOnline=$isOnline',
  ({ durationMs, isOnline, expectedCount }) => {
    useConnectivityStore.setState({ isOnline });
    renderInForeground();

    emitAppState('background');
    jest.advanceTimersByTime(durationMs);
    emitAppState('active');

    expect(disableNetwork).toHaveBeenCalledTimes(expectedCount);
    expect(enableNetwork).toHaveBeenCalledTimes(expectedCount);
  },
);
