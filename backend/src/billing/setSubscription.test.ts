import { DAY_MS } from '@dutymark/domain';
import { TEST_NOW } from '@dutymark/domain/testing';

import { createTestAgency } from '../testing/createTestAgency';
import { setSubscription } from './setSubscription';

async function applyChange(agencyOverrides, change) {
  const { agency, dependencies, readAgency } = await createTestAgency(agencyOverrides);
  await setSubscription(
    { ...dependencies, now: TEST_NOW },
    { agencyId: agency.id, tier: 'medium', ...change },
  );
  return readAgency();
}

it('confirms a pending request', async () => {
  const agency = await applyChange({ requestedTier: 'medium' }, { status: 'active' });

  expect(agency).toMatchObject({ status: 'active', seatLimit: 50, requestedTier: null });
});

it('starts the grace period and makes the agency due for an alert', async () => {
  const agency = await applyChange({ status: 'active' }, { status: 'past_due' });

  expect(agency).toMatchObject({ pastDueAt: TEST_NOW, nextActionAt: TEST_NOW });
});

it('does not restart the grace period when repeated', async () => {
  const pastDueFields = { status: 'past_due', pastDueAt: TEST_NOW - DAY_MS, nextActionAt: null };

  expect(await applyChange(pastDueFields, { status: 'past_due' })).toMatchObject(pastDueFields);
});

it('refuses an unknown agencyId', async () => {
  await expect(applyChange({}, { agencyId: 'unknown', status: 'active' })).toBeRefused('not_found');
});
