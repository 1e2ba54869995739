import { MINUTE_MS, SECOND_MS } from '@dutymark/domain';
import { TEST_NOW } from '@dutymark/domain/testing';

import { createAccountFixture, PASSWORD } from './testing/createAccountFixture';

let fixture;
let userId;
beforeEach(async () => {
  fixture = await createAccountFixture();
  ({ userId } = await fixture.createAccount());
});

function redeemToken(token) {
  return fixture.call('redeemSignInLink', { token });
}

async function redeemNewLink(overrides) {
  return redeemToken(await fixture.requestSignInToken(overrides));
}

/** Returns a caller who signs in now. `auth_time` is a whole second. */
function startSession() {
  return { userId, authTime: Math.floor(Date.now() / SECOND_MS) * SECOND_MS };
}

function callAsMember(session) {
  return fixture.callAs(session, 'verifyAuditChain', { staffUserId: userId });
}

it('returns a custom token for the account', async () => {
  const { customToken } = await redeemNewLink();

  const claims = JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url').toString());
  expect(claims.uid).toBe(userId);
});

it('succeeds for one of two concurrent calls', async () => {
  const token = await fixture.requestSignInToken();

  const results = await Promise.allSettled([redeemToken(token), redeemToken(token)]);

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { details: { reason: 'link_invalid' } } },
  ]);
});

it('accepts a link for 15 minutes', async () => {
  const token = await fixture.requestSignInToken();

  fixture.setNow(TEST_NOW + 15 * MINUTE_MS);
  await expect(redeemToken(token)).toBeRefused('link_invalid');
  fixture.setNow(TEST_NOW + 15 * MINUTE_MS - 1);
  await expect(redeemToken(token)).resolves.toHaveProperty('customToken');
});

it('refuses the link of a deleted account', async () => {
  const token = await fixture.requestSignInToken();
  await fixture.call('deleteAccount', {}, { userId });

  await expect(redeemToken(token)).toBeRefused('link_invalid');
});

describe('the first link', () => {
  it('verifies the email and replaces the password', async () => {
    expect(await redeemNewLink()).toMatchObject({ passwordPrompt: 'replaced' });

    expect(await fixture.auth.getUser(userId)).toMatchObject({ emailVerified: true });
    expect(await fixture.readPassword()).not.toBe(PASSWORD);
  });

  it('clears the push token and stores minAuthTime on the profile', async () => {
    await fixture.rootCollections.users.doc(userId).update({ pushToken: 'earlier-phone' });
    const earlierSession = startSession();

    await redeemNewLink();

    const user = await fixture.readUser(userId);
    expect(user.pushToken).toBeNull();
    expect(user.minAuthTime).toBeGreaterThan(earlierSession.authTime);
  });

  it('refuses a session from just before it and accepts one from just after it', async () => {
    const token = await fixture.requestSignInToken();
    const earlierSession = startSession();
    await redeemToken(token);
    const laterSession = startSession();

    await expect(callAsMember(earlierSession)).toBeRefused('permission_denied');
    await expect(callAsMember(laterSession)).resolves.toMatchObject({ isValid: true });
  });

  it('refuses an earlier session after a reactivation', async () => {
    const earlierSession = startSession();
    await fixture.callAs(fixture.owner, 'deactivateMember', { userId });
    await redeemNewLink();
    await fixture.callAs(fixture.owner, 'reactivateMember', { userId });

    await expect(callAsMember(earlierSession)).toBeRefused('permission_denied');
  });

  it('leaves a failed revocation to the next link', async () => {
    jest
      .spyOn(fixture.auth, 'revokeRefreshTokens')
      .mockRejectedValueOnce(new Error('Auth is unavailable.'));
    await expect(redeemNewLink()).rejects.toThrow('Auth is unavailable.');

    expect(await redeemNewLink()).toMatchObject({ passwordPrompt: 'replaced' });
  });
});

describe('a later link', () => {
  beforeEach(() => fixture.auth.updateUser(userId, { emailVerified: true }));

  it('keeps the password and other sessions', async () => {
    const earlierSession = startSession();

    expect(await redeemNewLink()).toMatchObject({ passwordPrompt: null });

    expect(await fixture.readPassword()).toBe(PASSWORD);
    await expect(callAsMember(earlierSession)).resolves.toMatchObject({ isValid: true });
  });

  it('prompts for a password when it was requested as a reset', async () => {
    expect(await redeemNewLink({ isPasswordReset: true })).toMatchObject({
      passwordPrompt: 'requested',
    });
  });
});
