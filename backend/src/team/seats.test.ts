import { countUsedSeats } from '@dutymark/domain';
import { range } from 'es-toolkit';

import { createTestAgency } from '../testing/createTestAgency';

let fixture;

async function seedAgencyWithSeats(usedSeatCount, agencyOverrides = {}) {
  fixture = await createTestAgency(agencyOverrides);
  await Promise.all(range(usedSeatCount - 1).map(() => fixture.seedMember({ status: 'invited' })));
}

const callAsOwner = (name, data) => fixture.callAs(fixture.owner, name, data);
const createInvite = (name, role) =>
  callAsOwner('createInvite', { name, email: `${name}@example.com`, role });

async function countFulfilled(calls) {
  return (await Promise.allSettled(calls)).filter(({ status }) => status === 'fulfilled').length;
}

it('refuses staff invite 21 on the small tier and stores no invite', async () => {
  await seedAgencyWithSeats(20);

  await expect(createInvite('sam')).toBeRefused('seat_limit_reached', { limit: 20 });
  expect((await fixture.rootCollections.invites.get()).size).toBe(0);
});

it('invites an admin when every seat is used', async () => {
  await seedAgencyWithSeats(20);

  await expect(createInvite('sam', 'admin')).resolves.toMatchObject({ name: 'sam' });
});

it('gives the last seat to one of concurrent invites, reactivations and role changes', async () => {
  await seedAgencyWithSeats(19);
  const formerWorker = await fixture.seedMember({ status: 'deactivated' });
  const admin = await fixture.seedMember({ role: 'admin' });

  const fulfilledCount = await countFulfilled([
    createInvite('sam'),
    createInvite('lee'),
    callAsOwner('reactivateMember', { userId: formerWorker.userId }),
    callAsOwner('changeMemberRole', { userId: admin.userId, role: 'staff' }),
  ]);

  expect(fulfilledCount).toBe(1);
  expect(countUsedSeats(await fixture.readCollection('memberships'))).toBe(20);
});

it.each(['changeTrialTier', 'startSubscription'])(
  'commits either an invite or a concurrent %s to a full tier',
  async (name) => {
    await seedAgencyWithSeats(20, { planTier: 'medium', seatLimit: 50 });

    const calls = [createInvite('sam'), callAsOwner(name, { tier: 'small' })];

    expect(await countFulfilled(calls)).toBe(1);
  },
);

it('applies the limit of a lower tier while its subscription is in progress', async () => {
  await seedAgencyWithSeats(20, { planTier: 'medium', seatLimit: 50 });
  let inviteCall;
  fixture.dependencies.billingService.startSubscription = async () => {
    inviteCall = createInvite('sam');
    await Promise.allSettled([inviteCall]);
    return 'active';
  };

  await callAsOwner('startSubscription', { tier: 'small' });

  await expect(inviteCall).toBeRefused('seat_limit_reached', { limit: 20 });
});

it.each(['changeTrialTier', 'startSubscription'])(
  'refuses %s to a tier below the seats used',
  async (name) => {
    await seedAgencyWithSeats(21, { planTier: 'medium', seatLimit: 50 });

    await expect(callAsOwner(name, { tier: 'small' })).toBeRefused('seat_limit_reached');
    expect(await fixture.readAgency()).toEqual(fixture.agency);
  },
);
