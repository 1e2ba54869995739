import { createTestAgency } from '../testing/createTestAgency';

let fixture;
beforeEach(async () => {
  fixture = await createTestAgency({ seatLimit: 2 });
});

function reactivateMember({ userId }) {
  return fixture.callAs(fixture.owner, 'reactivateMember', { userId });
}

it('uses the last seat once when repeated', async () => {
  const member = await fixture.seedMember({ status: 'deactivated' });

  await reactivateMember(member);
  await reactivateMember(member);

  expect(await fixture.readDocument('memberships', member.id)).toMatchObject({ status: 'active' });
});

it('refuses when every seat is used', async () => {
  await fixture.seedMember();
  const member = await fixture.seedMember({ status: 'deactivated' });

  await expect(reactivateMember(member)).toBeRefused('seat_limit_reached');
});

it.each(['invited', 'deactivated'])('refuses an unaccepted %s membership', async (status) => {
  const member = await fixture.seedMember({ status, acceptedAt: null });

  await expect(reactivateMember(member)).toBeRefused('member_never_accepted');
});

it('refuses a member whose account was deleted', async () => {
  const member = await fixture.seedMember({ status: 'deactivated' });
  await fixture.rootCollections.users.doc(member.userId).delete();

  await expect(reactivateMember(member)).toBeRefused('member_never_accepted');
});
