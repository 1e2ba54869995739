import { TEST_NOW } from '@dutymark/domain/testing';

import { createTestAgency } from '../testing/createTestAgency';

it.each([
  ['large', 100],
  ['enterprise', null],
])('changes to tier %s and keeps the trial end', async (tier, seatLimit) => {
  const fixture = await createTestAgency();

  await fixture.callAs(fixture.owner, 'changeTrialTier', { tier });

  expect(await fixture.readAgency()).toEqual({ ...fixture.agency, planTier: tier, seatLimit });
});

it.each([{ status: 'active' }, { trialEndsAt: TEST_NOW }])(
  'refuses an agency with %j',
  async (overrides) => {
    const fixture = await createTestAgency(overrides);

    const call = fixture.callAs(fixture.owner, 'changeTrialTier', { tier: 'large' });

    await expect(call).toBeRefused('billing_refused');
  },
);
