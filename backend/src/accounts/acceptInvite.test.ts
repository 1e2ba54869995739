import { DAY_MS, HOUR_MS } from '@dutymark/domain';
import { TEST_NOW } from '@dutymark/domain/testing';

import { createAccountFixture, EMAIL, PASSWORD } from './testing/createAccountFixture';

const EXPIRES_AT = TEST_NOW + 7 * DAY_MS;

let fixture;
let invite;
beforeEach(async () => {
  fixture = await createAccountFixture();
});

function acceptInvite(password, caller = null) {
  return fixture.call('acceptInvite', { token: invite.token, password }, caller);
}

describe('without an account', () => {
  beforeEach(async () => {
    invite = await fixture.createInvite();
  });

  it('activates the membership', async () => {
    expect(await acceptInvite(PASSWORD)).toEqual({ agencyId: fixture.agency.id });

    expect(await fixture.readDocument('memberships', invite.userId)).toMatchObject({
      status: 'active',
      acceptedAt: TEST_NOW,
      inviteExpiresAt: null,
    });
  });

  it('creates the account and profile with the reserved id', async () => {
    await acceptInvite(PASSWORD);

    expect(await fixture.auth.getUser(invite.userId)).toMatchObject({
      email: EMAIL,
      emailVerified: false,
    });
    expect(await fixture.readUser(invite.userId)).toMatchObject({ name: 'Sam Lee', email: EMAIL });
  });

  it('refuses a used token', async () => {
    await acceptInvite(PASSWORD);

    await expect(acceptInvite('second-password')).toBeRefused('invite_invalid');
  });

  it('accepts until the instant of expiry', async () => {
    fixture.setNow(EXPIRES_AT);
    await expect(acceptInvite(PASSWORD)).toBeRefused('invite_invalid');

    fixture.setNow(EXPIRES_AT - 1);
    await expect(acceptInvite(PASSWORD)).resolves.toHaveProperty('agencyId');
  });

  it.each(['resendInvite', 'revokeInvite'])('refuses the token after %s', async (name) => {
    await fixture.callAs(fixture.owner, name, { userId: invite.userId });

    await expect(acceptInvite(PASSWORD)).toBeRefused('invite_invalid');
    expect((await fixture.auth.listUsers()).users).toEqual([]);
  });

  it.each([null, 'short'])('refuses the password %j and keeps the invite', async (password) => {
    await expect(acceptInvite(password)).toBeRefused('invalid_input', { field: 'password' });

    await expect(acceptInvite(PASSWORD)).resolves.toHaveProperty('agencyId');
  });

  it('refuses a caller who is signed in as another user', async () => {
    await expect(acceptInvite(null, fixture.worker)).toBeRefused('sign_in_required');
  });

  it('keeps the password of the one concurrent call that succeeds', async () => {
    const passwords = ['password-0', 'password-1', 'password-2'];

    const results = await Promise.allSettled(passwords.map((password) => acceptInvite(password)));

    const acceptedPasswords = passwords.filter((_, index) => results[index].status === 'fulfilled');
    expect(acceptedPasswords).toEqual([await fixture.readPassword()]);
  });

  it('completes on a signed-in retry after Firestore failed', async () => {
    jest
      .spyOn(fixture.dependencies.firestore, 'runTransaction')
      .mockRejectedValueOnce(new Error('Firestore is unavailable.'));
    await expect(acceptInvite(PASSWORD)).rejects.toThrow('Firestore is unavailable.');

    await acceptInvite(null, invite);

    expect(await fixture.readDocument('memberships', invite.userId)).toMatchObject({
      status: 'active',
    });
    expect(await fixture.readUser(invite.userId)).toMatchObject({ email: EMAIL });
  });

  it('refuses an account that was created with another id', async () => {
    const { uid } = await fixture.auth.createUser({ email: EMAIL });

    await expect(acceptInvite(null, { userId: uid })).toBeRefused('invite_invalid');
  });
});

describe('with an existing account', () => {
  let user;
  let otherAgency;
  beforeEach(async () => {
    user = await fixture.createAccount();
    otherAgency = await fixture.createOtherAgency();
    invite = await fixture.createInvite(otherAgency);
  });

  it.each([
    ['a signed-out caller', () => null],
    ['the inviting admin', () => otherAgency.owner],
    ['a revoked session', () => ({ ...user, authTime: Date.now() - HOUR_MS })],
  ])('refuses %s', async (_description, getCaller) => {
    await expect(acceptInvite('second-password', getCaller())).toBeRefused('sign_in_required');
  });

  it('keeps the password', async () => {
    await acceptInvite('second-password', user);

    expect(await fixture.readPassword()).toBe(PASSWORD);
  });

  it('copies tokensValidAfterTime to the membership', async () => {
    await acceptInvite(null, user);

    const { tokensValidAfterTime } = await fixture.auth.getUser(user.userId);
    expect(await otherAgency.readDocument('memberships', user.userId)).toMatchObject({
      status: 'active',
      minAuthTime: Date.parse(tokensValidAfterTime),
    });
  });
});
