import { MINUTE_MS, SECOND_MS } from '@dutymark/domain';
import { focusManager, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Functions } from 'firebase/functions';
import { useEffect, useLayoutEffect } from 'react';
import { create } from 'zustand';

import { useServices } from '../services/ServicesContext';
import { callFunction, REQUEST_TIMEOUT_MS } from './callFunction';
import { AppError } from './errors';
import { PERSISTED_KEY_PREFIX } from './queryCache';

export const CLOCK_OFFSET_QUERY_KEY = [PERSISTED_KEY_PREFIX, 'clockOffsetMs'];

/** Server time minus device time. */
let clockOffsetMs = 0;

const useTickStore = create(() => ({ now: Date.now() }));

export function getServerNow(): number {
  return Date.now() + clockOffsetMs;
}

/** Converts a server instant to the device clock, for scheduling by the operating system. */
export function convertToDeviceTime(serverTime: number): number {
  return serverTime - clockOffsetMs;
}

function publishTick(): void {
  useTickStore.setState({ now: getServerNow() });
}

/** Evaluates `select` on server time each second and re-renders when its primitive result changes. */
export function useNowSelector<Result extends string | number | boolean | null | undefined>(
  select: (now: number) => Result,
): Result {
  return useTickStore(({ now }) => select(now));
}

/** Returns server time rounded down to `resolutionMs`. Every shift threshold is a whole minute. */
export function useNow(resolutionMs = MINUTE_MS): number {
  return useNowSelector((now) => now - (now % resolutionMs));
}

async function measureClockOffsetMs(functions: Functions): Promise<number> {
  const sentAt = Date.now();
  const { now } = await callFunction(functions, 'getServerTime', {});
  const roundTripMs = Date.now() - sentAt;
  // The request's timeout does not run while the app is suspended.
  if (roundTripMs >= REQUEST_TIMEOUT_MS) {
    throw new AppError('timeout', `getServerTime responded after ${roundTripMs} ms.`);
  }
  // A cold start delays the request, not the response, so the midpoint would be less accurate.
  return now - Date.now();
}

/**
 * Measures the clock offset on start, on foreground and on reconnect, and drives the tick.
 * Returns false until a stored offset is restored or the first measurement has settled.
 */
export function useServerTimeSync(): boolean {
  const { functions } = useServices().firebase;
  const queryClient = useQueryClient();
  const { data: measuredOffsetMs, errorUpdateCount } = useQuery({
    queryKey: CLOCK_OFFSET_QUERY_KEY,
    queryFn: () => measureClockOffsetMs(functions),
    staleTime: 0,
    refetchOnMount: 'always',
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
    refetchInterval: ({ state }) => state.status === 'error' && 15 * SECOND_MS,
  });

  useLayoutEffect(() => {
    clockOffsetMs = measuredOffsetMs ?? clockOffsetMs;
    publishTick();
  }, [measuredOffsetMs]);

  useEffect(() => {
    const interval = setInterval(publishTick, SECOND_MS);
    return () => clearInterval(interval);
  }, []);

  useEffect(
    () =>
      focusManager.subscribe((isFocused) => {
        if (isFocused) {
          // The interval does not run in the background.
          publishTick();
        } else {
          // A response that is read after a suspension is wrong by the suspension's duration.
          void queryClient.cancelQueries({ queryKey: CLOCK_OFFSET_QUERY_KEY });
        }
      }),
    [queryClient],
  );

  return measuredOffsetMs !== undefined || errorUpdateCount > 0;
}
