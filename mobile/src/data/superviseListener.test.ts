import { focusManager, onlineManager } from '@tanstack/react-query';

import { getErrorDetails } from './errors';
import { superviseListener } from './superviseListener';

jest.useFakeTimers();

const PERMISSION_ERROR = { code: 'permission-denied' };

let stopSupervisor;

beforeEach(() => {
  focusManager.setFocused(true);
  onlineManager.setOnline(true);
});

afterEach(() => stopSupervisor());

function startSupervisor(storedData = undefined) {
  const state = { data: storedData, errorReason: null, updatedAt: 0, listenerCount: 0 };
  const listener = { state };
  stopSupervisor = superviseListener({
    startListener(onSnapshot, onError) {
      state.listenerCount = 1;
      listener.emitServerSnapshot = (data) => onSnapshot(data, { fromCache: false });
      listener.emitCachedSnapshot = () => onSnapshot([], { fromCache: true });
      listener.emitError = (error) => {
        state.listenerCount = 0;
        onError(error);
      };
      return () => (state.listenerCount = 0);
    },
    hasStoredData: () => state.data !== undefined,
    onServerData: (data) => Object.assign(state, { data, updatedAt: Date.now() }),
    onLiveEnd: () => (state.updatedAt = Date.now()),
    onErrorChange: (error) => (state.errorReason = error && getErrorDetails(error).reason),
  });
  return listener;
}

function simulateReconnect() {
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
}

function simulateSuspension(durationMs = 1000) {
  focusManager.setFocused(false);
  jest.advanceTimersByTime(durationMs);
  focusManager.setFocused(true);
}

it('does not store a cached snapshot', () => {
  const listener = startSupervisor(['shift']);

  listener.emitCachedSnapshot();

  expect(listener.state).toMatchObject({ data: ['shift'], updatedAt: 0 });
});

it.each([
  ['a first load', 15_000, undefined],
  ['stored data', 5000, ['shift']],
])('reports %s as unreachable after %i ms', (_, timeoutMs, storedData) => {
  const { state } = startSupervisor(storedData);

  jest.advanceTimersByTime(timeoutMs - 1);
  expect(state.errorReason).toBeNull();
  jest.advanceTimersByTime(1);
  expect(state.errorReason).toBe('unreachable');
});

it('dates the data at the loss of the connection', () => {
  const listener = startSupervisor();
  listener.emitServerSnapshot(['shift']);
  jest.advanceTimersByTime(60_000);

  listener.emitCachedSnapshot();

  expect(listener.state).toMatchObject({ updatedAt: Date.now(), errorReason: null });
});

it('dates the data at the start of a suspension that lost the connection', () => {
  const listener = startSupervisor();
  listener.emitServerSnapshot(['shift']);
  jest.advanceTimersByTime(60_000);
  const suspendedAt = Date.now();

  simulateSuspension(3_600_000);
  listener.emitCachedSnapshot();

  expect(listener.state.updatedAt).toBe(suspendedAt);
});

it('clears a timeout on reconnect', () => {
  const { state } = startSupervisor();
  jest.advanceTimersByTime(15_000);

  simulateReconnect();

  expect(state.errorReason).toBeNull();
});

it.each([
  ['reconnect', simulateReconnect],
  ['foreground', simulateSuspension],
])('restarts a failed listener on %s', (_, simulateEvent) => {
  const listener = startSupervisor();
  listener.emitError(PERMISSION_ERROR);

  simulateEvent();
  listener.emitServerSnapshot(['shift']);

  expect(listener.state).toMatchObject({ listenerCount: 1, data: ['shift'], errorReason: null });
});

it('reports a permission error until the restarted listener receives data', () => {
  const listener = startSupervisor(['shift']);
  listener.emitError(PERMISSION_ERROR);

  simulateSuspension();
  simulateReconnect();
  jest.advanceTimersByTime(15_000);

  expect(listener.state.errorReason).toBe('permission_denied');
});

it('does not restart a listener after it is stopped', () => {
  const listener = startSupervisor();
  listener.emitError(PERMISSION_ERROR);

  stopSupervisor();
  simulateReconnect();

  expect(listener.state.listenerCount).toBe(0);
});
