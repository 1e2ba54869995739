import { createTestAgency } from '../testing/createTestAgency';

let fixture;
beforeEach(async () => {
  fixture = await createTestAgency();
});

function transferOwnership({ userId }) {
  return fixture.callAs(fixture.owner, 'transferOwnership', { userId });
}

async function readOwners() {
  return (await fixture.readCollection('memberships')).filter(({ isOwner }) => isOwner);
}

it('makes an admin the only owner', async () => {
  const admin = await fixture.seedMember({ role: 'admin' });

  await transferOwnership(admin);

  expect(await readOwners()).toMatchObject([{ userId: admin.userId }]);
});

it('leaves one owner after concurrent transfers', async () => {
  const firstAdmin = await fixture.seedMember({ role: 'admin' });
  const secondAdmin = await fixture.seedMember({ role: 'admin' });

  await Promise.allSettled([transferOwnership(firstAdmin), transferOwnership(secondAdmin)]);

  expect(await readOwners()).toHaveLength(1);
});

it.each([
  [{ role: 'staff' }, 'member_not_admin'],
  [{ role: 'admin', status: 'invited' }, 'member_not_active'],
  [{ role: 'admin', status: 'deactivated' }, 'member_not_active'],
])('refuses a member with %j as %s', async (overrides, reason) => {
  await expect(transferOwnership(await fixture.seedMember(overrides))).toBeRefused(reason);
});
