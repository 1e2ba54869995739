import { parseArgs } from 'node:util';

import { FUNCTIONS_URL } from '../environment';
import { runBackend } from './runBackend';

// Positional arguments are passed to the script of --exec.
const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { exec: { type: 'string' }, 'single-process': { type: 'boolean', default: false } },
});

void runBackend({
  script: values.exec && [values.exec, ...positionals].join(' '),
  isSingleProcess: values['single-process'],
  onReady: () => console.log(`Backend ready at ${FUNCTIONS_URL}`),
});
