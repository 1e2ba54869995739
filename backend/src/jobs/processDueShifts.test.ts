import { parseTestTime } from '@dutymark/domain/testing';
import { noop } from 'es-toolkit';
import { logger } from 'firebase-functions/logger';

import { createJobFixture } from '../testing/createJobFixture';

let fixture;
beforeEach(async () => {
  fixture = await createJobFixture();
  await fixture.rootCollections.users.doc(fixture.worker.userId).update({ pushToken: 'token-1' });
});
afterEach(() => jest.restoreAllMocks());

function verifyChain() {
  return fixture.callAs(fixture.owner, 'verifyAuditChain', { staffUserId: fixture.worker.userId });
}

async function runJobsRepeatedly(localDateTime) {
  await fixture.runJobsAt(localDateTime);
  await fixture.runJobsAt(localDateTime);
}

function runJobsConcurrently(localDateTime) {
  return Promise.all([fixture.runJobsAt(localDateTime), fixture.runJobsAt(localDateTime)]);
}

describe.each([
  ['repeated', runJobsRepeatedly],
  ['overlapping', runJobsConcurrently],
])('%s runs', (_, runJobs) => {
  it('send one push and one email for a late shift', async () => {
    await runJobs('2027-01-12T09:06');

    expect(fixture.pushes).toMatchObject([{ token: 'token-1', payload: { topic: 'shift_late' } }]);
    expect(fixture.emails).toMatchObject([{ to: fixture.owner.email }]);
  });

  it('record one auto clock-out', async () => {
    await fixture.clockInAt('2027-01-12T09:00');

    await runJobs('2027-01-12T21:30');

    expect(await verifyChain()).toMatchObject({ isValid: true, eventCount: 2 });
    expect(await fixture.listTopics(fixture.worker)).toEqual(['auto_clock_out']);
  });
});

it('ignores a delayed run whose time precedes that of a completed run', async () => {
  await fixture.runJobsAt('2027-01-12T09:05');
  await fixture.runJobsAt('2027-01-12T09:04');

  expect(await fixture.readShift()).toMatchObject({ status: 'late' });
  expect(await fixture.listTopics(fixture.worker)).toEqual(['shift_late']);
});

it('keeps a clock-in that races the late action', async () => {
  await Promise.all([fixture.runJobsAt('2027-01-12T09:06'), fixture.clockInAt('2027-01-12T09:06')]);

  expect(await fixture.readShift()).toMatchObject({
    status: 'clocked_in',
    clockInAt: parseTestTime('2027-01-12T09:06'),
    nextActionAt: parseTestTime('2027-01-12T17:45'),
  });
});

it('applies only one of a clock-in and the missed action that it races', async () => {
  const [, clockIn] = await Promise.allSettled([
    fixture.runJobsAt('2027-01-12T17:30'),
    fixture.clockInAt('2027-01-12T17:29'),
  ]);

  const isClockedIn = clockIn.status === 'fulfilled';
  expect(await fixture.readShift()).toMatchObject({
    status: isClockedIn ? 'clocked_in' : 'missed',
  });
  expect(await fixture.readCollection('timesheetLines')).toMatchObject([{ isOpen: isClockedIn }]);
  expect(await fixture.readCollection('clockEvents')).toHaveLength(isClockedIn ? 1 : 0);
});

it('applies only one of a clock-out and the auto clock-out that it races', async () => {
  await fixture.clockInAt('2027-01-12T09:00');

  const [, { clockEvent }] = await Promise.all([
    fixture.runJobsAt('2027-01-12T21:30'),
    fixture.clockOutAt('2027-01-12T21:29'),
  ]);

  expect(await verifyChain()).toMatchObject({ isValid: true, eventCount: 2 });
  expect(await fixture.readCollection('timesheetLines')).toMatchObject([
    { verifiedMin: clockEvent.source === 'auto' ? 510 : 749 },
  ]);
});

it('processes the other shifts of a batch in which one shift fails', async () => {
  const logError = jest.spyOn(logger, 'error').mockImplementation(noop);
  // The slash makes the reminder's document id invalid.
  const failingShift = await fixture.seedShift({ staffUserId: 'invalid/id' });

  await fixture.runJobsAt('2027-01-12T08:00');

  expect(await fixture.listTopics(fixture.worker)).toEqual(['shift_reminder']);
  expect(logError.mock.calls).toEqual([
    [expect.stringContaining(failingShift.id), expect.anything()],
  ]);
});

it('retries a failed auto clock-out in the next run', async () => {
  jest.spyOn(logger, 'error').mockImplementation(noop);
  const siteReference = fixture.collections.sites.doc(fixture.site.id);
  await fixture.clockInAt('2027-01-12T09:00');
  await siteReference.delete();
  await fixture.runJobsAt('2027-01-12T21:30');
  await siteReference.set(fixture.site);

  await fixture.runJobsAt('2027-01-12T21:31');

  expect(await fixture.listMessages(fixture.worker)).toMatchObject([
    { topic: 'auto_clock_out', sentAt: parseTestTime('2027-01-12T21:31') },
  ]);
});
