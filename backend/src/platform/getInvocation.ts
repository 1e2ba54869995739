import { SECOND_MS } from '@dutymark/domain';
import type { CallableRequest } from 'firebase-functions/https';

import type { Invocation } from './executeCallable';

export function getInvocation({ auth, data, rawRequest }: CallableRequest<unknown>): Invocation {
  // Google's front end appends the peer address; the client controls any earlier entries.
  const forwardedAddress = rawRequest.header('x-forwarded-for')?.split(',').at(-1)?.trim();
  return {
    data,
    caller: auth ? { userId: auth.uid, authTime: auth.token.auth_time * SECOND_MS } : null,
    clientAddress: forwardedAddress ?? 'unknown',
  };
}
