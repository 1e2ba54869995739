import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { createTestAgency } from '../src/testing/createTestAgency';

function runCommand({ agency, dependencies }, tier) {
  const project = dependencies.auth.app.options.projectId;
  const options = `--project ${project} --agency ${agency.id} --status active --tier ${tier}`;
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'setSubscription.ts'), ...options.split(' ')],
    // Jest's copy of the environment holds the emulator variables.
    { env: process.env, encoding: 'utf8' },
  );
}

it('stores the plan that its options name', async () => {
  const fixture = await createTestAgency();

  expect(runCommand(fixture, 'large')).toMatchObject({ status: 0 });
  expect(await fixture.readAgency()).toMatchObject({ status: 'active', seatLimit: 100 });
});

it('prints the usage for an unknown tier', async () => {
  expect(runCommand(await createTestAgency(), 'huge')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('--tier <small|medium|large|enterprise>'),
  });
});
