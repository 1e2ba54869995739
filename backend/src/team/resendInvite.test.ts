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

it('refuses an active member', async () => {
  await expect(resendInvite(fixture.worker)).toBeRefused('member_not_invited');
});
