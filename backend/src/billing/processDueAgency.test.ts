import { DAY_MS } from '@dutymark/domain';
import { sortBy } from 'es-toolkit';

import { createTestAgency } from '../testing/createTestAgency';
import { processDueAgency } from './processDueAgency';

let fixture;

function processAgencyAt(now) {
  const { agency, collections, dependencies } = fixture;
  return processDueAgency({ ...dependencies, agency, collections, now });
}

/** Processes every `nextActionAt` and returns each alert as `[days after trialEndsAt, title]`. */
async function listAllAlerts() {
  let { nextActionAt } = fixture.agency;
  while (nextActionAt !== null) {
    await processAgencyAt(nextActionAt);
    ({ nextActionAt } = await fixture.readAgency());
  }
  const messages = sortBy(await fixture.readCollection('messages'), ['sentAt']);
  return messages.map(({ sentAt, title }) => [
    (sentAt - fixture.agency.trialEndsAt) / DAY_MS,
    title,
  ]);
}

it('alerts 3 days and 1 day before the trial ends, and at its end', async () => {
  fixture = await createTestAgency();

  expect(await listAllAlerts()).toEqual([
    [-3, 'Your free trial ends soon'],
    [-1, 'Your free trial ends soon'],
    [0, 'Your free trial has ended'],
  ]);
});

it('alerts at the start, the last day and the end of a grace period', async () => {
  fixture = await createTestAgency({ requestedTier: 'medium' });

  expect(await listAllAlerts()).toEqual([
    [0, 'Payment is due'],
    [6, 'Payment is due'],
    [7, 'Payment is overdue'],
  ]);
});

it('dates past_due from the trial end when it runs 2 days late', async () => {
  fixture = await createTestAgency({ requestedTier: 'medium' });
  const { trialEndsAt } = fixture.agency;

  await processAgencyAt(trialEndsAt + 2 * DAY_MS);

  expect(await fixture.readAgency()).toMatchObject({ status: 'past_due', pastDueAt: trialEndsAt });
});

it('writes only the latest alert, once, when late runs overlap', async () => {
  fixture = await createTestAgency();
  const now = fixture.agency.trialEndsAt + 2 * DAY_MS;

  await Promise.all([processAgencyAt(now), processAgencyAt(now)]);

  expect(await fixture.readCollection('messages')).toMatchObject([
    { topic: 'billing_alert', toUserId: fixture.owner.userId, title: 'Your free trial has ended' },
  ]);
});

it('gives another admin the local deadline and refers them to the owner', async () => {
  fixture = await createTestAgency({ timezone: 'Australia/Brisbane' });
  const admin = await fixture.seedMember({ role: 'admin' });

  const alerts = await processAgencyAt(fixture.agency.nextActionAt);

  expect(alerts.find(({ message }) => message.toUserId === admin.userId).message.body).toBe(
    'Staff can’t clock in after Tue 26 Jan at 18:50. For full access, ask the billing owner to choose a plan.',
  );
});
