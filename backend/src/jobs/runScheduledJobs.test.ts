import { buildTestShift, parseTestTime } from '@dutymark/domain/testing';
import { after, noop, range, sumBy } from 'es-toolkit';
import { Query } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import { createJobFixture } from '../testing/createJobFixture';
import { createTestAgency } from '../testing/createTestAgency';

let fixture;
beforeEach(async () => {
  fixture = await createJobFixture();
});
afterEach(() => jest.restoreAllMocks());

function seedShifts(shiftCount) {
  const { agency, collections, dependencies, worker } = fixture;
  const batch = dependencies.firestore.batch();
  for (const index of range(shiftCount)) {
    const fields = { id: `shift-${index}`, agencyId: agency.id, staffUserId: worker.userId };
    batch.set(collections.shifts.doc(fields.id), buildTestShift(fields));
  }
  return batch.commit();
}

function endTrialAt(localDateTime, overrides = {}) {
  const trialEndsAt = parseTestTime(localDateTime);
  return fixture.rootCollections.agencies
    .doc(fixture.agency.id)
    .update({ trialEndsAt, nextActionAt: trialEndsAt, ...overrides });
}

it.each([10, 100])('runs three empty queries when none of %i shifts is due', async (shiftCount) => {
  await seedShifts(shiftCount);
  const runQuery = jest.spyOn(Query.prototype, 'get');

  await fixture.runJobsAt('2027-01-12T07:00');

  const snapshots = await Promise.all(runQuery.mock.results.map(({ value }) => value));
  expect(snapshots).toHaveLength(3);
  expect(sumBy(snapshots, ({ size }) => size)).toBe(0);
});

it('sends the reminders of more than one page of due shifts', async () => {
  await seedShifts(500);

  await fixture.runJobsAt('2027-01-12T08:00');

  expect((await fixture.collections.messages.count().get()).data().count).toBe(501);
});

it('sends each admin one email with all shift alerts of the run', async () => {
  const admin = await fixture.seedMember({ role: 'admin' });
  await fixture.seedShift({ staffName: 'Tom Reyes' });

  await fixture.runJobsAt('2027-01-12T09:05');

  expect(fixture.emails.map(({ to }) => to).sort()).toEqual(
    [admin.email, fixture.owner.email].sort(),
  );
  expect(fixture.emails[0].subject).toBe('Harbour Care: 2 new alerts');
  expect(fixture.emails[0].text).toContain('Amara Obi is late');
  expect(fixture.emails[0].text).toContain('Tom Reyes is late');
});

it('gives the local time of an alert in its email', async () => {
  await fixture.runJobsAt('2027-01-12T09:05');

  expect(fixture.emails[0].text).toContain('on Tue 12 Jan at 09:05');
});

it('processes a due agency that has no due shift', async () => {
  await endTrialAt('2027-01-12T06:00', { requestedTier: 'small' });

  await fixture.runJobsAt('2027-01-12T06:00');

  expect(await fixture.readAgency()).toMatchObject({ status: 'past_due' });
  expect(await fixture.listTopics(fixture.owner)).toEqual(['billing_alert']);
  expect(fixture.emails).toMatchObject([{ to: fixture.owner.email }]);
});

it('combines a plan alert and a shift alert in one email', async () => {
  await endTrialAt('2027-01-12T09:05', { requestedTier: 'small' });

  await fixture.runJobsAt('2027-01-12T09:05');

  expect(fixture.emails).toMatchObject([{ subject: 'Harbour Care: 2 new alerts' }]);
});

it('processes the other agencies when one fails', async () => {
  jest.spyOn(logger, 'error').mockImplementation(noop);
  const failingFixture = await createTestAgency({}, fixture.backend);
  await failingFixture.seedShift();
  await fixture.rootCollections.agencies.doc(failingFixture.agency.id).delete();

  await fixture.runJobsAt('2027-01-12T08:00');

  expect(await fixture.listTopics(fixture.worker)).toEqual(['shift_reminder']);
});

it('processes the shifts of 21 agencies before any email is accepted', async () => {
  const otherFixtures = await Promise.all(
    range(20).map(() => createTestAgency({}, fixture.backend)),
  );
  await Promise.all(otherFixtures.map(({ seedShift }) => seedShift()));
  let countSend;
  const allSendsStarted = new Promise((resolve) => (countSend = after(21, resolve)));
  jest.spyOn(fixture.dependencies.mailer, 'send').mockImplementation(() => {
    countSend();
    return allSendsStarted;
  });

  await fixture.runJobsAt('2027-01-12T09:05');

  expect(fixture.dependencies.mailer.send).toHaveBeenCalledTimes(21);
  expect((await fixture.rootCollections.pendingEmails.get()).size).toBe(0);
});
