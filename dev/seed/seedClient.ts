import { runScheduledJobs } from '@dutymark/backend/src/jobs/runScheduledJobs';
import type { Dependencies } from '@dutymark/backend/src/platform/dependencies';
import { executeCallable } from '@dutymark/backend/src/platform/executeCallable';
import type { CallableInput, CallableName, CallableResult } from '@dutymark/domain';

import { devDependencies } from '../backend/devDependencies';

export interface Actor {
  agencyId: string;
  userId: string;
}

function createDependencies(now: number): Dependencies {
  return {
    ...devDependencies,
    timeProvider: { getNow: () => Promise.resolve(now) },
    mailer: { send: () => Promise.resolve() },
  };
}

/** Runs a real handler in-process as `actor` with server time `now`. It sends no email. */
export function callAt<Name extends CallableName>(
  now: number,
  actor: Actor | null,
  name: Name,
  input: CallableInput<Name>,
) {
  const invocation = {
    data: { ...input, agencyId: actor?.agencyId },
    caller: actor && { userId: actor.userId, authTime: Date.now() },
    clientAddress: 'seed',
  };
  return executeCallable(name, invocation, createDependencies(now)) as Promise<
    CallableResult<Name>
  >;
}

export function runJobsAt(now: number): Promise<void> {
  return runScheduledJobs(createDependencies(now));
}
