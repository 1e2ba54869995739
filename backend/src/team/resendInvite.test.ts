import { DAY_MS, parseLink } from '@dutymark/domain';
import { TEST_NOW } from '@dutymark/domain/testing';

import { createTestAgency } from '../testing/createTestAgency';

let fixture;
let firstInvite;
beforeEach(async () => {
  fixture = await createTestAgency({ seatLimit: 2 });
  const request = { email: 'sam@example.com', name: 'Sam Lee' };
  firstInvite = await fixture.callAs(fixture.owner, 'createInvite', request);
});

const resendInvite = ({ userId }) => fixture.callAs(fixture.owner, 'resendInvite', { userId });
const getInvite = ({ inviteUrl }) => fixture.call('getInvite', parseLink(inviteUrl));

it('revokes the earlier token', async () => {
  await resendInvite(firstInvite);

  await expect(getInvite(firstInvite)).toBeRefused('invite_invalid');
});

it('renews an expired invite without another seat', async () => {
  fixture.setNow(TEST_NOW + 8 * DAY_MS);

  const secondInvite = await resendInvite(firstInvite);

  await expect(getInvite(secondInvite)).resolves.toMatchObject({ email: 'sam@example.com' });
  expect(fixture.emails[1].text).toContain(secondInvite.inviteUrl);
});

it('sets hasInviteEmailFailed until an invite email is sent, and stores no email', async () => {
  const readMember = () => fixture.readDocument('memberships', firstInvite.userId);
  jest
    .spyOn(fixture.dependencies.mailer, 'send')
    .mockRejectedValueOnce(new Error('451 Try later.'));

  await resendInvite(firstInvite);
  expect(await readMember()).toMatchObject({ hasInviteEmailFailed: true });
  expect((await fixture.rootCollections.pendingEmails.get()).empty).toBe(true);

  await resendInvite(firstInvite);
  expect(await readMember()).not.toHaveProperty('hasInviteEmailFailed');
});

it('refuses an active member', async () => {
  await expect(resendInvite(fixture.worker)).toBeRefused('member_not_invited');
});
