import { createAccountFixture, PASSWORD } from '../accounts/testing/createAccountFixture';
import { serveLinkPage } from './serveLinkPage';

const UNKNOWN_TOKEN = 'f'.repeat(64);

let fixture;
beforeEach(async () => {
  fixture = await createAccountFixture();
});

async function requestPage(url) {
  const response = {
    statusCode: 200,
    status: (statusCode) => Object.assign(response, { statusCode }),
    set: (headers) => Object.assign(response, { headers }),
    send: (body) => Object.assign(response, { body }),
    json: (body) => Object.assign(response, { body }),
  };
  await serveLinkPage({ url, path: url.split('?')[0] }, response, fixture.dependencies);
  return response;
}

it('links an invite page to the app and to both stores', async () => {
  const { token } = await fixture.createInvite();

  const { body } = await requestPage(`/invite?token=${token}`);

  expect(body).toContain('<h1>Join Harbour Care</h1>');
  expect(body.match(/(?<=href=")[^"]+/g)).toEqual([
    `dutymark://invite?token=${token}`,
    'https://apps.example.com/ios',
    'https://apps.example.com/android',
  ]);
});

it('does not consume an invite', async () => {
  const { token } = await fixture.createInvite();

  await requestPage(`/invite?token=${token}`);

  const acceptance = fixture.call('acceptInvite', { token, password: PASSWORD });
  await expect(acceptance).resolves.toHaveProperty('agencyId');
});

it('does not consume a sign-in link', async () => {
  await fixture.createAccount();
  const token = await fixture.requestSignInToken();

  const { body } = await requestPage(`/sign-in?token=${token}`);

  expect(body).toContain(`dutymark://sign-in?token=${token}`);
  await expect(fixture.call('redeemSignInLink', { token })).resolves.toHaveProperty('customToken');
});

it('escapes the agency name', async () => {
  await fixture.callAs(fixture.owner, 'updateAgency', { name: '<b>Care</b> & Co' });
  const { token } = await fixture.createInvite();

  const { body } = await requestPage(`/invite?token=${token}`);

  expect(body).toContain('Join &lt;b&gt;Care&lt;/b&gt; &amp; Co');
  expect(body).not.toContain('<b>');
});

it('reports an invalid invite', async () => {
  const { body } = await requestPage(`/invite?token=${UNKNOWN_TOKEN}`);

  expect(body).toContain('This invite is no longer valid.');
});

it('keeps the token out of caches and referrers', async () => {
  const { headers } = await requestPage(`/sign-in?token=${UNKNOWN_TOKEN}`);

  expect(headers).toMatchObject({ 'Cache-Control': 'no-store', 'Referrer-Policy': 'no-referrer' });
});

it.each(['/', '/invite', '/sign-in?token="><b>'])('answers %s with 404', async (url) => {
  const { statusCode, body } = await requestPage(url);

  expect(statusCode).toBe(404);
  expect(body).not.toContain('<b>');
});

it('serves the account deletion page', async () => {
  const { body } = await requestPage('/delete-account');

  expect(body).toContain('<h1>Delete your Dutymark account</h1>');
});

it('serves the universal-link association', async () => {
  const { body } = await requestPage('/.well-known/apple-app-site-association');

  expect(body.applinks.details).toEqual([
    { appIDs: ['ABCDE12345.app.dutymark'], components: [{ '/': '/invite' }, { '/': '/sign-in' }] },
  ]);
});

it('serves the app-link association', async () => {
  const { body } = await requestPage('/.well-known/assetlinks.json');

  expect(body).toMatchObject([
    { target: { package_name: 'app.dutymark', sha256_cert_fingerprints: ['AA:BB'] } },
  ]);
});
