import { MINUTE_MS } from '@dutymark/domain';

import { postCallable } from '../emulatorApi';
import { PREVIEW_URL } from '../environment';
import { seedDemoAgency } from '../seed/seedDemoAgency';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins';
import { runBackend } from './runBackend';

async function startDemo(): Promise<void> {
  console.log('Seeding the demo agency…');
  await seedDemoAgency();
  // The Functions emulator does not fire `onSchedule` functions.
  setInterval(() => void postCallable('runDevJobs').catch(console.error), MINUTE_MS);

  console.log(`\nDutymark is running at ${PREVIEW_URL}`);
  console.log(`Test logins, all with the password ${TEST_PASSWORD}:`);
  console.table(TEST_LOGINS, ['email', 'description']);
}

void runBackend({
  isSingleProcess: true,
  commands: [
    { name: 'metro', command: 'npm run start --workspace mobile' },
    { name: 'preview', command: 'npm run preview --workspace dev' },
  ],
  onReady: startDemo,
});
