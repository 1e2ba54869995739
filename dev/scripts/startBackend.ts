import { parseArgs } from 'node:util';

import { FUNCTIONS_URL } from '../environment';
import { runBackend } from './runBackend';

const { values } = parseArgs({
  options: { exec: { type: 'string' }, 'single-process': { type: 'boolean', default: false } },
});

void runBackend({
  script: values.exec,
  isSingleProcess: values['single-process'],
  onReady: () => console.log(`Backend ready at ${FUNCTIONS_URL}`),
});
