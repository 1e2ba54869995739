import { createAccountFixture, EMAIL } from './testing/createAccountFixture';

let fixture;
beforeEach(async () => {
  fixture = await createAccountFixture();
});

it('returns the agency name and the normalised email', async () => {
  const { token } = await fixture.createInvite(fixture, 'Sam.Lee@Example.com');

  expect(await fixture.call('getInvite', { token })).toEqual({
    agencyName: 'Harbour Care',
    email: EMAIL,
    hasAccount: false,
  });
});

it('reports an existing account', async () => {
  await fixture.createAccount();
  const { token } = await fixture.createInvite(await fixture.createOtherAgency());

  expect(await fixture.call('getInvite', { token })).toMatchObject({ hasAccount: true });
});

it.each(['', '../users', 'f'.repeat(64)])('refuses the unknown token %j', async (token) => {
  await expect(fixture.call('getInvite', { token })).toBeRefused('invite_invalid');
});
