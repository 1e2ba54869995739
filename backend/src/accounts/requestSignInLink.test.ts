import { hashText } from '../platform/tokens';
import { createAccountFixture, EMAIL } from './testing/createAccountFixture';

let fixture;
beforeEach(async () => {
  fixture = await createAccountFixture();
  await fixture.auth.createUser({ email: EMAIL });
});

function requestSignInLink(email) {
  return fixture.call('requestSignInLink', { email });
}

it('emails a link to the normalised address', async () => {
  expect(await requestSignInLink(' Sam.Lee@Example.com')).toEqual({});

  expect(fixture.emails).toMatchObject([
    { to: EMAIL, text: expect.stringContaining('https://links.example.com/sign-in?token=') },
  ]);
});

it('stores only the hash of the token', async () => {
  const token = await fixture.requestSignInToken();

  const [document] = (await fixture.rootCollections.signInTokens.get()).docs;
  expect(document.id).toBe(hashText(token));
  expect(JSON.stringify(document.data())).not.toContain(token);
});

it('gives the same result for an unknown email and sends nothing', async () => {
  expect(await requestSignInLink('unknown@example.com')).toEqual({});
  expect(fixture.emails).toEqual([]);
});

it.each([EMAIL, 'unknown@example.com'])('waits a second for %s', async (email) => {
  const startedAt = performance.now();

  await requestSignInLink(email);

  expect(performance.now() - startedAt).toBeGreaterThan(990);
});

it('gives the same result when SMTP fails', async () => {
  fixture.dependencies.mailer.send = () => Promise.reject(new Error('SMTP is unavailable.'));

  expect(await requestSignInLink(EMAIL)).toEqual({});
});

it.each([EMAIL, 'unknown@example.com'])('allows 5 requests an hour for %s', async (email) => {
  await fixture.seedRateLimit({ name: 'signInLinks', key: email, useCount: 4 });
  await requestSignInLink(email);

  await expect(requestSignInLink(email.toUpperCase())).toBeRefused('rate_limited', { limit: 5 });
});
