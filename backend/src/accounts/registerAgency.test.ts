import { DAY_MS, HOUR_MS } from '@dutymark/domain';
import { TEST_NOW } from '@dutymark/domain/testing';

import { getDocuments } from '../platform/documents';
import { createAccountFixture, EMAIL, PASSWORD } from './testing/createAccountFixture';
import { queryMemberships } from './userRecords';

let fixture;
beforeEach(async () => {
  fixture = await createAccountFixture();
});

function registerAgency(overrides = {}, caller = null) {
  const request = {
    agencyName: 'Lee Staffing',
    adminName: 'Sam Lee',
    email: EMAIL,
    password: PASSWORD,
    timezone: 'Europe/Dublin',
  };
  return fixture.call('registerAgency', { ...request, ...overrides }, caller);
}

async function listNewAgencies() {
  const agencies = getDocuments(await fixture.rootCollections.agencies.get());
  return agencies.filter(({ id }) => id !== fixture.agency.id);
}

it('starts a 14-day trial on the small tier', async () => {
  const { agencyId } = await registerAgency();

  expect(await listNewAgencies()).toMatchObject([
    {
      id: agencyId,
      name: 'Lee Staffing',
      timezone: 'Europe/Dublin',
      status: 'trial',
      trialEndsAt: TEST_NOW + 14 * DAY_MS,
      seatLimit: 20,
    },
  ]);
});

it('creates the account, profile and owner membership with a normalised email', async () => {
  const { agencyId } = await registerAgency({ email: ' Sam.Lee@Example.com ' });

  const { uid } = await fixture.auth.getUserByEmail(EMAIL);
  const memberships = await queryMemberships(fixture.dependencies.firestore, uid, ['active']).get();
  expect(getDocuments(memberships)).toMatchObject([{ agencyId, role: 'admin', isOwner: true }]);
  expect(await fixture.readUser(uid)).toMatchObject({ authId: uid, email: EMAIL, name: 'Sam Lee' });
});

it('does not give a new account the agency of one that was deleted outside the app', async () => {
  const { auth } = fixture.dependencies;
  const { agencyId } = await registerAgency();
  await auth.deleteUser((await auth.getUserByEmail(EMAIL)).uid);

  expect(await registerAgency()).not.toEqual({ agencyId });
});

it('uses the user id that a pending invite reserved', async () => {
  const { userId } = await fixture.createInvite();

  await registerAgency();

  expect(await fixture.auth.getUserByEmail(EMAIL)).toMatchObject({ uid: userId });
});

it.each([
  ['agencyName', ' '],
  ['email', 'sam.lee'],
  ['password', 'short'],
  ['password', null],
  ['timezone', 'Mars/Olympus'],
])('refuses %s = %j and creates nothing', async (field, value) => {
  await expect(registerAgency({ [field]: value })).toBeRefused('invalid_input', { field });
  expect(await listNewAgencies()).toEqual([]);
});

describe('with an existing account', () => {
  let user;
  beforeEach(async () => {
    user = await fixture.createAccount();
  });

  it.each([
    ['a signed-out caller', () => null],
    ['another user', () => fixture.owner],
    ['a revoked session', () => ({ ...user, authTime: Date.now() - HOUR_MS })],
  ])('refuses %s', async (_description, getCaller) => {
    await expect(registerAgency({}, getCaller())).toBeRefused('email_in_use');
    expect(await listNewAgencies()).toEqual([]);
  });

  it('registers further agencies without a password', async () => {
    await registerAgency({ password: null }, user);
    await registerAgency({ password: null, agencyName: 'Lee Security' }, user);

    expect(await listNewAgencies()).toHaveLength(2);
  });

  it('keeps the password', async () => {
    await registerAgency({ password: 'second-password' }, user);

    expect(await fixture.readPassword()).toBe(PASSWORD);
  });

  it('creates one agency from concurrent calls', async () => {
    const [first, second] = await Promise.all([registerAgency({}, user), registerAgency({}, user)]);

    expect(second).toEqual(first);
    expect(await listNewAgencies()).toHaveLength(1);
  });
});

it('returns the same agency when the owner signs in and repeats the call', async () => {
  const firstResult = await registerAgency();
  const { uid } = await fixture.auth.getUserByEmail(EMAIL);

  expect(await registerAgency({}, { userId: uid })).toEqual(firstResult);
});

it('creates one agency from concurrent signed-out calls', async () => {
  const results = await Promise.allSettled(
    ['Lee Staffing', 'Lee Staffing', 'Lee Care'].map((agencyName) =>
      registerAgency({ agencyName }),
    ),
  );

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  expect(await listNewAgencies()).toHaveLength(1);
});

it('completes on a retry after Auth failed', async () => {
  jest.spyOn(fixture.auth, 'createUser').mockRejectedValueOnce(new Error('Auth is unavailable.'));
  await expect(registerAgency()).rejects.toThrow('Auth is unavailable.');

  const { agencyId } = await registerAgency();

  expect(await listNewAgencies()).toMatchObject([{ id: agencyId }]);
  expect(await fixture.readPassword()).toBe(PASSWORD);
});

it('allows 30 attempts an hour from one client address', async () => {
  await registerAgency();
  for (let attemptCount = 1; attemptCount < 30; attemptCount += 1) {
    await expect(registerAgency()).toBeRefused('email_in_use');
  }
  const otherRequest = { email: 'bo@example.com' };

  await expect(registerAgency(otherRequest)).toBeRefused('rate_limited', { limit: 30 });
  fixture.setNow(TEST_NOW + HOUR_MS);
  await expect(registerAgency(otherRequest)).resolves.toHaveProperty('agencyId');
});
