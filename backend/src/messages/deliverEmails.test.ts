import { createEmailFixture } from './testing/createEmailFixture';

let fixture;
beforeEach(async () => {
  fixture = await createEmailFixture();
});
afterEach(() => jest.restoreAllMocks());

it.each([
  [200, 200],
  [201, 0],
])('of %i emails, sends %i at once and stores the rest', async (emailCount, expectedSentCount) => {
  await fixture.deliverEmails(emailCount);

  expect(fixture.emails).toHaveLength(expectedSentCount);
  expect(await fixture.readPendingEmails()).toHaveLength(emailCount - expectedSentCount);
});

it('stores the emails that it cannot start within 4 s', async () => {
  const emails = await fixture.deliverEmails(30, fixture.createSlowMailer(200));

  expect(fixture.emails).toEqual(emails.slice(0, 20));
  expect(new Set(await fixture.readPendingEmails())).toEqual(new Set(emails.slice(20)));
});

it('stores only the email that failed', async () => {
  const send = jest.fn().mockResolvedValue().mockRejectedValueOnce(new Error('451 Try later.'));

  const emails = await fixture.deliverEmails(12, { send });

  expect(await fixture.readPendingEmails()).toEqual([emails[0]]);
});
