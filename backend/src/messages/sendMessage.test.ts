import { randomUUID } from 'node:crypto';

import { buildTestMembership, parseTestTime } from '@dutymark/domain/testing';
import { range } from 'es-toolkit';

import { runScheduledJobs } from '../jobs/runScheduledJobs';
import { createTestAgency } from '../testing/createTestAgency';

let fixture;
beforeEach(async () => {
  fixture = await createTestAgency();
});

function sendMessage(overrides = {}) {
  return fixture.callAs(fixture.owner, 'sendMessage', {
    idempotencyKey: randomUUID(),
    audience: 'all_staff',
    body: 'Use gate 2.',
    ...overrides,
  });
}

async function listRecipientIds() {
  return (await fixture.readCollection('messages')).map(({ toUserId }) => toUserId);
}

it('sends an unread message to one person', async () => {
  await fixture.seedMember();

  await sendMessage({ audience: 'member', toUserId: fixture.worker.userId, body: ' Hello\n' });

  expect(await fixture.readCollection('messages')).toMatchObject([
    {
      toUserId: fixture.worker.userId,
      kind: 'admin',
      title: 'Message from Priya Nair',
      body: 'Hello',
      readAt: null,
    },
  ]);
});

it('sends to all active staff', async () => {
  await fixture.seedMember({ status: 'invited' });
  await fixture.seedMember({ status: 'deactivated' });

  await sendMessage();

  expect(await listRecipientIds()).toEqual([fixture.worker.userId]);
});

it('sends to a worker whose overnight shift at the site ended today', async () => {
  const otherSiteWorker = await fixture.seedMember();
  await fixture.seedShift({ staffUserId: otherSiteWorker.userId, siteId: 'other-site' });
  await fixture.seedShift({
    startAt: parseTestTime('2027-01-11T22:00'),
    endAt: parseTestTime('2027-01-12T06:00'),
  });

  await sendMessage({ audience: 'site', siteId: fixture.site.id });

  expect(await listRecipientIds()).toEqual([fixture.worker.userId]);
});

it('applies concurrent calls with the same idempotencyKey once', async () => {
  const request = { idempotencyKey: randomUUID() };

  const results = await Promise.all([sendMessage(request), sendMessage(request)]);

  expect(results).toEqual([{ recipientCount: 1 }, { recipientCount: 1 }]);
  expect(await listRecipientIds()).toHaveLength(1);
  expect(fixture.emails).toHaveLength(1);
});

it('sends to 1,000 recipients, whose emails the job sends', async () => {
  const batch = fixture.dependencies.firestore.batch();
  for (const index of range(999)) {
    const member = buildTestMembership({ agencyId: fixture.agency.id, userId: `worker-${index}` });
    batch.set(fixture.collections.memberships.doc(member.id), member);
  }
  await batch.commit();

  expect(await sendMessage()).toEqual({ recipientCount: 1000 });
  expect(fixture.emails).toEqual([]);

  await runScheduledJobs(fixture.dependencies);
  expect(fixture.emails).toHaveLength(1000);
});

it('refuses a site at which nobody works today', async () => {
  await expect(sendMessage({ audience: 'site', siteId: fixture.site.id })).toBeRefused(
    'no_recipients',
  );
});

it('refuses a deactivated recipient', async () => {
  const { userId } = await fixture.seedMember({ status: 'deactivated' });

  await expect(sendMessage({ audience: 'member', toUserId: userId })).toBeRefused('no_recipients');
});

it('refuses a member of another agency', async () => {
  const { worker } = await createTestAgency({}, fixture.backend);

  await expect(sendMessage({ audience: 'member', toUserId: worker.userId })).toBeRefused(
    'not_found',
  );
});

it.each([
  ['body', { body: ' \n' }],
  ['body', { body: 'a'.repeat(2001) }],
  ['audience', { audience: 'everyone' }],
  ['toUserId', { audience: 'member' }],
  ['siteId', { audience: 'site', siteId: 'a/b' }],
])('refuses an invalid %s', async (field, overrides) => {
  await expect(sendMessage(overrides)).toBeRefused('invalid_input', { field });
});
