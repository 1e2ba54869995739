import { Writable } from 'node:stream';

import { bundleFunctions } from '@dutymark/backend/scripts/bundleFunctions';
import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';
import waitOn from 'wait-on';

import { devDependencies } from '../backend/devDependencies';
import { AUTH_URL, FUNCTIONS_URL, PROJECT_ID } from '../environment';
import { startSmtpServer } from './startSmtpServer';

interface BackendOptions {
  /** A shell command to run once against the emulators, which stop when it exits. */
  script?: string;
  /** Runs all functions sequentially in one debuggable process, which avoids a cold start each. */
  isSingleProcess: boolean;
  /** Long-running processes to start beside the emulators. */
  commands?: ConcurrentlyCommandInput[];
  onReady?: () => Promise<void> | void;
}

// firebase-functions logs this debug line for every call.
const VERIFICATION_LOG_PATTERN = /^.*Callable request verification passed.*\n?/gm;

const filteredOutput = new Writable({
  write(chunk: Buffer, _encoding, callback) {
    process.stdout.write(chunk.toString().replace(VERIFICATION_LOG_PATTERN, ''), callback);
  },
});

/** Matches production, where Auth gives one error for an unknown email and a wrong password. */
async function enableEmailEnumerationProtection(): Promise<void> {
  await waitOn({ resources: [AUTH_URL.replace('http:', 'http-get:')] });
  await fetch(`${AUTH_URL}/emulator/v1/projects/${PROJECT_ID}/config`, {
    method: 'PATCH',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ emailPrivacyConfig: { enableImprovedEmailPrivacy: true } }),
  });
}

function waitForFunctions(): Promise<void> {
  return waitOn({
    resources: [`${FUNCTIONS_URL}/getServerTime`],
    // The emulator answers 404 until the functions load; a callable answers 400 to a HEAD request.
    validateStatus: (status) => status === 400,
    simultaneous: 1,
  });
}

/** Runs the emulators, the dev functions and the SMTP server, and exits when any process does. */
export async function runBackend({
  script,
  isSingleProcess,
  commands = [],
  onReady,
}: BackendOptions): Promise<never> {
  const buildContext = await bundleFunctions('dev/backend/index.ts', 'dev/backend/dist');
  if (script === undefined) {
    await buildContext.watch();
  }
  startSmtpServer(devDependencies.firestore);

  const emulatorCommand = {
    name: 'emulators',
    command: [
      `firebase emulators:${script === undefined ? 'start' : `exec ${JSON.stringify(script)}`}`,
      `--config firebase.dev.json --project ${PROJECT_ID} --only auth,firestore,functions`,
      '--log-verbosity QUIET',
      isSingleProcess ? '--inspect-functions' : '',
    ].join(' '),
    // The default starts a process for every concurrent request.
    env: { FUNCTIONS_EMULATOR_PARALLEL: '4' },
  };
  const { result } = concurrently([emulatorCommand, ...commands], {
    killOthersOn: ['failure', 'success'],
    prefix: 'none',
    outputStream: filteredOutput,
  });

  Promise.all([enableEmailEnumerationProtection(), waitForFunctions()])
    .then(() => onReady?.())
    .catch((error: unknown) => {
      console.error(error);
      process.kill(process.pid, 'SIGTERM');
    });

  return result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
}
