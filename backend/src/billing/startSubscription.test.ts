import { TEST_NOW } from '@dutymark/domain/testing';
import { delay } from 'es-toolkit';

import { createTestAgency } from '../testing/createTestAgency';

let fixture;
let billingRequest;

async function seedAgency(overrides = {}) {
  fixture = await createTestAgency(overrides);
  billingRequest = jest.spyOn(fixture.dependencies.billingService, 'startSubscription');
}

function startSubscription() {
  return fixture.callAs(fixture.owner, 'startSubscription', { tier: 'medium' });
}

it.each([
  {},
  { trialEndsAt: TEST_NOW },
  { status: 'past_due', pastDueAt: 0 },
  { status: 'cancelled' },
  { planLock: { tier: 'small', expiresAt: TEST_NOW } },
])('activates an agency with %j', async (overrides) => {
  await seedAgency(overrides);

  await startSubscription();

  expect(await fixture.readAgency()).toMatchObject({
    status: 'active',
    planTier: 'medium',
    seatLimit: 50,
    pastDueAt: null,
    planLock: null,
  });
});

it('refuses request 21 of an hour without calling the billing service', async () => {
  await seedAgency();
  await fixture.seedRateLimit({ name: 'planRequests', key: fixture.agency.id, useCount: 20 });

  await expect(startSubscription()).toBeRefused('rate_limited', { limit: 20 });
  expect(billingRequest).not.toHaveBeenCalled();
});

it('stores a pending request and keeps the current plan', async () => {
  await seedAgency();
  billingRequest.mockResolvedValue('pending');

  await expect(startSubscription()).resolves.toEqual({ isPending: true });

  expect(await fixture.readAgency()).toMatchObject({
    status: 'trial',
    seatLimit: 20,
    requestedTier: 'medium',
  });
});

it.each(['active', 'pending'])(
  'makes one billing request for concurrent and repeated calls with outcome %s',
  async (outcome) => {
    await seedAgency();
    billingRequest.mockResolvedValue(outcome);

    await Promise.all([startSubscription(), startSubscription()]);
    await startSubscription();

    expect(billingRequest).toHaveBeenCalledTimes(1);
  },
);

it('accepts a repeat that arrives while the billing service processes the first call', async () => {
  await seedAgency();
  let repeatedCall;
  billingRequest.mockImplementationOnce(async () => {
    repeatedCall = startSubscription();
    await Promise.race([repeatedCall, delay(1000)]);
    return 'active';
  });

  await startSubscription();

  await expect(repeatedCall).resolves.toEqual({ isPending: false });
});

it.each([
  ['refuses', () => Promise.resolve('refused')],
  ['fails', () => Promise.reject(new Error('ECONNRESET'))],
  ['hangs', () => new Promise(() => {})],
])('leaves the agency unchanged when the billing service %s', async (_behavior, respond) => {
  await seedAgency();
  billingRequest.mockImplementation(respond);

  await expect(startSubscription()).toBeRefused('billing_refused');

  expect(await fixture.readAgency()).toEqual(fixture.agency);
});
