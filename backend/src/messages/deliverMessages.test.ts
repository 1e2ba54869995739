import { TEST_NOW } from '@dutymark/domain/testing';
import { noop } from 'es-toolkit';
import { logger } from 'firebase-functions/logger';

import { runTransaction } from '../platform/transactions';
import { createTestAgency } from '../testing/createTestAgency';

let fixture;
beforeEach(async () => {
  fixture = await createTestAgency();
});
afterEach(() => jest.restoreAllMocks());

function sendTestMessage({ userId }, overrides = {}) {
  const { agency, collections, dependencies } = fixture;
  const content = { topic: 'announcement', title: 'Parking', body: 'Use gate 2.', shiftId: null };
  return runTransaction(
    { ...dependencies, agency, collections, now: TEST_NOW },
    async (_, queueMessage) =>
      queueMessage({ ...content, id: 'message-1', toUserId: userId, ...overrides }),
  );
}

it('pushes to a worker with a push token and sends no email', async () => {
  const worker = await fixture.seedMember({ pushToken: 'token-1' });

  await sendTestMessage(worker);

  expect(fixture.pushes).toMatchObject([
    { token: 'token-1', payload: { messageId: 'message-1', toUserId: worker.userId } },
  ]);
  expect(fixture.emails).toEqual([]);
});

it('emails a worker with no push token', async () => {
  await sendTestMessage(fixture.worker);

  expect(fixture.emails).toMatchObject([
    {
      to: fixture.worker.email,
      subject: 'Harbour Care: Parking',
      text: expect.stringContaining('Use gate 2.'),
    },
  ]);
});

it('gives the local time of the message in the email', async () => {
  await sendTestMessage(fixture.worker);

  expect(fixture.emails[0].text).toContain('on Tue 12 Jan at 08:50');
});

it('emails a worker with a push token when there is no push sender', async () => {
  fixture.dependencies.pushSender = null;

  await sendTestMessage(await fixture.seedMember({ pushToken: 'token-1' }));

  expect(fixture.emails).toHaveLength(1);
});

it('reads no recipient for a reminder when there is no push sender', async () => {
  fixture.dependencies.pushSender = null;
  const getAll = jest.spyOn(fixture.dependencies.firestore, 'getAll');

  await sendTestMessage(fixture.worker, { topic: 'shift_reminder' });

  expect(getAll).not.toHaveBeenCalled();
});

it('escapes the body in the HTML email', async () => {
  await sendTestMessage(fixture.worker, { body: '<b>Tea</b> & cake' });

  expect(fixture.emails[0].html).toContain('&lt;b&gt;Tea&lt;/b&gt; &amp; cake');
});

it.each(['invited', 'deactivated'])('sends nothing to a member who is %s', async (status) => {
  const admin = await fixture.seedMember({ role: 'admin', status, pushToken: 'token-1' });

  await sendTestMessage(admin, { topic: 'late_alert' });

  expect([...fixture.pushes, ...fixture.emails]).toEqual([]);
});

describe.each([
  ['fails', () => Promise.reject(new Error('Connection refused.'))],
  ['hangs', () => new Promise(noop)],
])('when a sender %s', (_, send) => {
  it.each([
    ['mailer', 'pushes'],
    ['pushSender', 'emails'],
  ])('as the %s, the inbox and %s still get the message', async (senderName, deliveryName) => {
    jest.spyOn(logger, 'warn').mockImplementation(noop);
    fixture.dependencies[senderName] = { send };
    const admin = await fixture.seedMember({ role: 'admin', pushToken: 'token-1' });

    await sendTestMessage(admin, { topic: 'late_alert' });

    expect(await fixture.readCollection('messages')).toHaveLength(1);
    expect(fixture[deliveryName]).toHaveLength(1);
  });
});

it('keeps the inbox message when the recipients cannot be read', async () => {
  jest.spyOn(logger, 'error').mockImplementation(noop);
  jest.spyOn(fixture.dependencies.firestore, 'getAll').mockRejectedValue(new Error('Unavailable.'));

  await sendTestMessage(fixture.worker);

  expect(await fixture.readCollection('messages')).toHaveLength(1);
});
