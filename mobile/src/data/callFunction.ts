import {
  callables,
  MINUTE_MS,
  SECOND_MS,
  type AgencyCallableName,
  type CallableDefinition,
  type CallableInput,
  type CallableName,
  type CallableResult,
} from '@dutymark/domain';
import { httpsCallable, type Functions } from 'firebase/functions';

import { useConnectivityStore } from '../store/connectivity';
import { AppError, OFFLINE_ERROR } from './errors';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const LONG_REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;

export type CallableRequest<Name extends CallableName> = CallableInput<Name> &
  (Name extends AgencyCallableName ? { agencyId: string } : unknown);

/**
 * Starts a network request. Rejects with `offline` without starting it, or with `timeout` after
 * `timeoutMs`. A request that timed out is not aborted and can still succeed.
 */
export function sendRequest<Result>(
  startRequest: () => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  if (!useConnectivityStore.getState().isOnline) {
    return Promise.reject(OFFLINE_ERROR);
  }
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(
      () => reject(new AppError('timeout', `No response after ${timeoutMs} ms.`)),
      timeoutMs,
    );
  });
  return Promise.race([startRequest(), timeout]).finally(() => clearTimeout(timer));
}

/** The typed client for every callable in the contract. */
export async function callFunction<Name extends CallableName>(
  functions: Functions,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResult<Name>> {
  const definition: CallableDefinition = callables[name];
  const timeout = definition.isLongRunning ? LONG_REQUEST_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  const callable = httpsCallable<unknown, CallableResult<Name>>(functions, name, { timeout });
  // The SDK's timeout starts only after it has refreshed the ID token.
  const { data } = await sendRequest(() => callable(request), timeout);
  return data;
}
