import { MINUTE_MS } from '@dutymark/domain';

import { createAccountFixture, PASSWORD } from './testing/createAccountFixture';

let fixture;
beforeEach(async () => {
  fixture = await createAccountFixture();
});

function deleteAccount(caller) {
  return fixture.call('deleteAccount', {}, caller);
}

async function readStatus(agencyFixture, { userId }) {
  return (await agencyFixture.readDocument('memberships', userId)).status;
}

it('refuses a signed-out caller', async () => {
  await expect(deleteAccount(null)).toBeRefused('unauthenticated');
});

describe('for a worker', () => {
  let user;
  beforeEach(async () => {
    user = await fixture.createAccount();
  });

  it('removes the login and the profile', async () => {
    await deleteAccount(user);

    expect((await fixture.auth.listUsers()).users).toEqual([]);
    expect(await fixture.readUser(user.userId)).toBeUndefined();
  });

  it('deactivates the membership', async () => {
    await deleteAccount(user);

    expect(await readStatus(fixture, user)).toBe('deactivated');
  });

  it('keeps a pending invite', async () => {
    const otherAgency = await fixture.createOtherAgency();
    const { token } = await fixture.createInvite(otherAgency);

    await deleteAccount(user);
    await fixture.call('acceptInvite', { token, password: PASSWORD });

    expect(await readStatus(otherAgency, user)).toBe('active');
  });

  it('gives a later invite the user id of the pending one', async () => {
    const pendingInvite = await fixture.createInvite(await fixture.createOtherAgency());

    await deleteAccount(user);

    expect(await fixture.createInvite()).toMatchObject({ userId: pendingInvite.userId });
  });

  it('unassigns pending shifts and keeps timesheet lines', async () => {
    const shift = await fixture.seedShift({ staffUserId: user.userId });
    const line = await fixture.seedLine({ staffUserId: user.userId });

    await deleteAccount(user);

    expect(await fixture.readDocument('shifts', shift.id)).toMatchObject({ staffUserId: null });
    expect(await fixture.readCollection('timesheetLines')).toEqual([line]);
  });

  it('alerts the admins to the unassigned shifts', async () => {
    await fixture.seedShift({ staffUserId: user.userId });

    await deleteAccount(user);

    expect(await fixture.readCollection('messages')).toMatchObject([
      {
        toUserId: fixture.owner.userId,
        title: 'Sam Lee deleted their account',
        body: expect.stringContaining('1 shift is now unassigned'),
      },
    ]);
  });

  it('changes nothing while the worker is clocked in at any agency', async () => {
    const otherAgency = await fixture.createOtherAgency();
    await otherAgency.seedMember(user);
    await otherAgency.seedShift({ staffUserId: user.userId, status: 'clocked_in' });

    await expect(deleteAccount(user)).toBeRefused('member_clocked_in');
    expect(await readStatus(fixture, user)).toBe('active');
  });

  it('gives a later account with the same email a new id', async () => {
    await deleteAccount(user);

    expect((await fixture.createAccount()).userId).not.toBe(user.userId);
  });

  it('succeeds when called concurrently and repeated', async () => {
    await Promise.all([deleteAccount(user), deleteAccount(user)]);

    expect(await deleteAccount(user)).toEqual({});
  });

  it('completes on a retry after Auth failed', async () => {
    jest.spyOn(fixture.auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is unavailable.'));
    await expect(deleteAccount(user)).rejects.toThrow('Auth is unavailable.');

    await deleteAccount(user);

    expect((await fixture.auth.listUsers()).users).toEqual([]);
  });
});

describe('for an owner', () => {
  beforeEach(() =>
    fixture.auth.createUser({ uid: fixture.owner.userId, email: fixture.owner.email }),
  );

  it('refuses a sign-in that is older than 5 minutes', async () => {
    const session = { ...fixture.owner, authTime: Date.now() - 6 * MINUTE_MS };

    await expect(deleteAccount(session)).toBeRefused('recent_sign_in_required');
  });

  it('refuses while the agency has another active member', async () => {
    await expect(deleteAccount(fixture.owner)).toBeRefused('ownership_transfer_required');
    expect(await readStatus(fixture, fixture.owner)).toBe('active');
  });

  describe('with no other active member', () => {
    let cancelSubscription;
    beforeEach(async () => {
      await fixture.callAs(fixture.owner, 'deactivateMember', { userId: fixture.worker.userId });
      cancelSubscription = jest.spyOn(fixture.dependencies.billingService, 'cancelSubscription');
    });

    const updateAgency = (changes) =>
      fixture.rootCollections.agencies.doc(fixture.agency.id).update(changes);

    it('cancels the agency and its invites', async () => {
      const { token } = await fixture.createInvite();

      await deleteAccount(fixture.owner);

      expect(await fixture.readAgency()).toMatchObject({ status: 'cancelled' });
      await expect(fixture.call('getInvite', { token })).toBeRefused('invite_invalid');
    });

    it.each([
      [1, { status: 'active' }],
      [1, { status: 'past_due' }],
      [1, { requestedTier: 'large' }],
      [0, { status: 'trial' }],
    ])('sends %i billing cancellations for an agency with %j', async (expectedCount, changes) => {
      await updateAgency(changes);

      await deleteAccount(fixture.owner);

      expect(cancelSubscription).toHaveBeenCalledTimes(expectedCount);
    });

    it('deletes the account when the billing service fails', async () => {
      await updateAgency({ status: 'active' });
      cancelSubscription.mockRejectedValue(new Error('ECONNREFUSED'));

      await deleteAccount(fixture.owner);

      expect((await fixture.auth.listUsers()).users).toEqual([]);
    });
  });
});
