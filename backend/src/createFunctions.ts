import { callables, type CallableDefinition, type CallableName } from '@dutymark/domain';
import { mapValues } from 'es-toolkit';
import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { runScheduledJobs } from './jobs/runScheduledJobs';
import { serveLinkPage } from './links/serveLinkPage';
import type { Dependencies } from './platform/dependencies';
import { executeCallable } from './platform/executeCallable';
import { getInvocation } from './platform/getInvocation';

const LONG_RUNNING_OPTIONS = { memory: '1GiB', timeoutSeconds: 300, concurrency: 4 } as const;

/**
 * Returns every Cloud Function: one for each callable in `handlers.ts`, the link pages and the
 * job. `getDependencies` is lazy because the CLI loads this code without configuration on deploy.
 */
export function createFunctions(getDependencies: () => Dependencies) {
  function createCallable({ isLongRunning }: CallableDefinition, name: CallableName) {
    return onCall(isLongRunning ? LONG_RUNNING_OPTIONS : {}, (request) =>
      executeCallable(name, getInvocation(request), getDependencies()),
    );
  }

  return {
    ...mapValues(callables, createCallable),
    serveLinkPage: onRequest((request, response) =>
      serveLinkPage(request, response, getDependencies()),
    ),
    runScheduledJobs: onSchedule({ ...LONG_RUNNING_OPTIONS, schedule: 'every 1 minutes' }, () =>
      runScheduledJobs(getDependencies()),
    ),
  };
}
