import { DAY_MS, parseLink } from '@dutymark/domain';
import { TEST_NOW } from '@dutymark/domain/testing';

import { hashText } from '../platform/tokens';
import { createTestAgency } from '../testing/createTestAgency';

let fixture;
beforeEach(async () => {
  fixture = await createTestAgency();
});

function createInvite(overrides = {}) {
  const request = { email: 'Sam.Lee@Example.com', name: 'Sam Lee', ...overrides };
  return fixture.callAs(fixture.owner, 'createInvite', request);
}

it('creates an invited staff membership', async () => {
  const { userId } = await createInvite();

  expect(await fixture.readDocument('memberships', userId)).toMatchObject({
    agencyName: 'Harbour Care',
    email: 'sam.lee@example.com',
    role: 'staff',
    status: 'invited',
    acceptedAt: null,
  });
});

it('stores the token as a hash that expires in 7 days', async () => {
  const { inviteUrl } = await createInvite();

  const { docs } = await fixture.rootCollections.invites.get();
  expect(docs.map((document) => document.data())).toMatchObject([
    { tokenHash: hashText(parseLink(inviteUrl).token), expiresAt: TEST_NOW + 7 * DAY_MS },
  ]);
});

it('emails the link and escapes the name', async () => {
  const { inviteUrl } = await createInvite({ name: '<b>Sam</b>' });

  expect(fixture.emails).toMatchObject([
    {
      to: 'sam.lee@example.com',
      text: expect.stringContaining(inviteUrl),
      html: expect.stringContaining('&lt;b&gt;Sam'),
    },
  ]);
});

it('refuses the same email in another letter case', async () => {
  await createInvite();

  await expect(createInvite({ email: ' sam.lee@example.com' })).toBeRefused('already_member');
});

it('sends one invite for concurrent calls', async () => {
  await Promise.allSettled([createInvite(), createInvite()]);

  expect(fixture.emails).toHaveLength(1);
  expect(await fixture.readCollection('memberships')).toHaveLength(3);
});

it('keeps the userId and details of a revoked member who is invited again', async () => {
  const { userId } = await createInvite({ payrollId: 'P7' });
  await fixture.callAs(fixture.owner, 'revokeInvite', { userId });

  await createInvite();

  expect(await fixture.readDocument('memberships', userId)).toMatchObject({
    status: 'invited',
    payrollId: 'P7',
  });
});

it.each([
  ['fails', () => Promise.reject(new Error('ECONNREFUSED'))],
  ['hangs', () => new Promise(() => {})],
])('returns a valid link when SMTP %s', async (_behavior, send) => {
  fixture.dependencies.mailer = { send };

  const { inviteUrl, isEmailSent } = await createInvite();

  expect(isEmailSent).toBe(false);
  await expect(fixture.call('getInvite', parseLink(inviteUrl))).resolves.toMatchObject({
    email: 'sam.lee@example.com',
  });
});

it('refuses invite email 1,001 of a day and creates no membership', async () => {
  await fixture.seedRateLimit({ name: 'inviteEmails', key: fixture.agency.id, useCount: 1000 });

  await expect(createInvite()).toBeRefused('rate_limited', { limit: 1000 });
  expect(await fixture.readCollection('memberships')).toHaveLength(2);
});
