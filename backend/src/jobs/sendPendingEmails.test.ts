import { DAY_MS, MINUTE_MS, SECOND_MS } from '@dutymark/domain';
import { TEST_NOW } from '@dutymark/domain/testing';
import { delay, noop, range } from 'es-toolkit';
import { logger } from 'firebase-functions/logger';

import { createEmailFixture } from '../messages/testing/createEmailFixture';
import { runScheduledJobs } from './runScheduledJobs';

let fixture;
beforeEach(async () => {
  fixture = await createEmailFixture();
});
afterEach(() => jest.restoreAllMocks());

function runJobs({ elapsedMs = 0, mailer = fixture.dependencies.mailer } = {}) {
  fixture.setNow(TEST_NOW + elapsedMs);
  return runScheduledJobs({ ...fixture.dependencies, mailer });
}

function storeEmails(emailCount) {
  return fixture.deliverEmails(emailCount, fixture.failingMailer);
}

it('sends each stored email once when runs overlap', async () => {
  const logError = jest.spyOn(logger, 'error');
  const storedEmails = await storeEmails(30);

  await Promise.all([runJobs(), runJobs(), runJobs()]);

  expect(fixture.emails).toHaveLength(30);
  expect(fixture.emails).toEqual(expect.arrayContaining(storedEmails));
  expect(await fixture.readPendingEmails()).toEqual([]);
  expect(logError).not.toHaveBeenCalled();
});

it('leaves the emails that it cannot start within 35 s to the next run', async () => {
  await storeEmails(20);

  await runJobs({ mailer: fixture.createSlowMailer(10 * SECOND_MS) });
  expect(fixture.emails.length).toBeLessThan(10);

  jest.restoreAllMocks();
  await runJobs({ elapsedMs: MINUTE_MS });
  expect(fixture.emails).toHaveLength(20);
});

it('discards an email whose recipient has been deactivated', async () => {
  await storeEmails(1);
  await fixture.callAs(fixture.owner, 'deactivateMember', { userId: fixture.worker.userId });

  await runJobs();

  expect(fixture.emails).toEqual([]);
  expect(await fixture.readPendingEmails()).toEqual([]);
});

it('does not retry an email that a slow server accepts after more than 5 s', async () => {
  await storeEmails(1);

  await runJobs({ mailer: { send: () => delay(5.1 * SECOND_MS) } });

  expect(await fixture.readPendingEmails()).toEqual([]);
});

it('retries a failed email after 5 minutes', async () => {
  await storeEmails(1);
  await runJobs({ mailer: fixture.failingMailer });

  await runJobs({ elapsedMs: 5 * MINUTE_MS - 1 });
  expect(fixture.emails).toHaveLength(0);

  await runJobs({ elapsedMs: 5 * MINUTE_MS });
  expect(fixture.emails).toHaveLength(1);
});

it('logs an error and discards an email after 8 failed attempts', async () => {
  const logError = jest.spyOn(logger, 'error').mockImplementation(noop);
  await storeEmails(1);
  const send = jest.spyOn(fixture.failingMailer, 'send');

  for (const dayIndex of range(9)) {
    await runJobs({ elapsedMs: dayIndex * DAY_MS, mailer: fixture.failingMailer });
  }

  expect(send).toHaveBeenCalledTimes(8);
  expect(logError.mock.calls).toEqual([[expect.stringContaining(fixture.agency.id)]]);
  expect(await fixture.readPendingEmails()).toEqual([]);
});
