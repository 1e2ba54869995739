import { parseLink } from '@dutymark/domain';
import { UNASSIGNED_FIELDS } from '@dutymark/domain/testing';

import { createTestAgency } from '../testing/createTestAgency';

let fixture;
let invite;

const createInvite = (email) =>
  fixture.callAs(fixture.owner, 'createInvite', { email, name: 'Sam Lee' });
const revokeInvite = ({ userId }) => fixture.callAs(fixture.owner, 'revokeInvite', { userId });

beforeEach(async () => {
  fixture = await createTestAgency({ seatLimit: 2 });
  invite = await createInvite('sam@example.com');
});

it('invalidates the token, also when repeated', async () => {
  await revokeInvite(invite);
  await revokeInvite(invite);

  await expect(fixture.call('getInvite', parseLink(invite.inviteUrl))).toBeRefused(
    'invite_invalid',
  );
});

it('frees the seat', async () => {
  await revokeInvite(invite);

  await expect(createInvite('lee@example.com')).resolves.toMatchObject({ isEmailSent: true });
});

it('unassigns the shifts', async () => {
  const shift = await fixture.seedShift({ staffUserId: invite.userId });

  await revokeInvite(invite);

  expect(await fixture.readDocument('shifts', shift.id)).toMatchObject(UNASSIGNED_FIELDS);
});

it('refuses a member who has accepted', async () => {
  await expect(revokeInvite(fixture.worker)).toBeRefused('member_not_invited');
});
