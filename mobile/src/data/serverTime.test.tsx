import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { httpsCallable } from 'firebase/functions';

import { ServicesContext } from '../services/ServicesContext';
import { CLOCK_OFFSET_QUERY_KEY, getServerNow, useNow, useServerTimeSync } from './serverTime';

jest.mock('firebase/functions', () => ({ httpsCallable: jest.fn() }));
jest.useFakeTimers();

const STORED_OFFSET_MS = 7000;

const getOffsetMs = () => getServerNow() - Date.now();
const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(0));

/** Moves the clock without running timers. */
function simulateSuspension(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

async function setForeground(isForeground) {
  await act(async () => focusManager.setFocused(isForeground));
  await flushUpdates();
}

/** Returns the hook's result and a function that answers the latest `getServerTime` request. */
function renderServerTime() {
  let resolveRequest;
  httpsCallable.mockReturnValue(() => new Promise((resolve) => (resolveRequest = resolve)));
  const client = new QueryClient({ defaultOptions: { queries: { retry: false } } });
  client.setQueryData(CLOCK_OFFSET_QUERY_KEY, STORED_OFFSET_MS);
  const wrapper = ({ children }) => (
    <ServicesContext value={{ firebase: {} }}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  const { result } = renderHook(() => ({ isReady: useServerTimeSync(), now: useNow(1) }), {
    wrapper,
  });

  async function sendResponse(now) {
    resolveRequest({ data: { now } });
    await flushUpdates();
  }

  return { result, sendResponse };
}

beforeEach(() => focusManager.setFocused(true));

test('a response sets the clock offset', async () => {
  const { sendResponse } = renderServerTime();

  await sendResponse(Date.now() + 90_000);

  expect(getOffsetMs()).toBe(90_000);
});

test('a response is discarded when the app left the foreground during the request', async () => {
  const { sendResponse } = renderServerTime();
  const serverTime = getServerNow();

  await setForeground(false);
  simulateSuspension(10_000);
  await sendResponse(serverTime);

  expect(getOffsetMs()).toBe(STORED_OFFSET_MS);
});

test('a response is discarded when it outlasted the timeout', async () => {
  const { sendResponse } = renderServerTime();
  const serverTime = getServerNow();

  simulateSuspension(3_600_000);
  await sendResponse(serverTime);

  expect(getOffsetMs()).toBe(STORED_OFFSET_MS);
});

test('the offset is measured again on return to the foreground', async () => {
  const { sendResponse } = renderServerTime();

  await setForeground(false);
  await setForeground(true);
  await sendResponse(Date.now() + 90_000);

  expect(getOffsetMs()).toBe(90_000);
});

test('the time is current immediately on return to the foreground', async () => {
  const { result } = renderServerTime();

  await setForeground(false);
  simulateSuspension(3_600_000);
  await setForeground(true);

  expect(result.current.now).toBe(getServerNow());
});
