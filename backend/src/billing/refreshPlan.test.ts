import { TEST_NOW } from '@dutymark/domain/testing';

import { createTestAgency } from '../testing/createTestAgency';

it('stores a plan that changed in the billing service', async () => {
  const fixture = await createTestAgency({ status: 'active' });
  fixture.dependencies.billingService.getPlan = async () => ({ status: 'past_due', tier: 'large' });

  await fixture.callAs(fixture.owner, 'refreshPlan');

  expect(await fixture.readAgency()).toMatchObject({
    status: 'past_due',
    pastDueAt: TEST_NOW,
    seatLimit: 100,
  });
});

it('keeps a pending request while the plan is unchanged', async () => {
  const fixture = await createTestAgency({ requestedTier: 'medium' });

  await fixture.callAs(fixture.owner, 'refreshPlan');

  expect(await fixture.readAgency()).toEqual(fixture.agency);
});
