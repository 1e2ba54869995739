import { UNASSIGNED_FIELDS } from '@dutymark/domain/testing';

import { createTestAgency } from '../testing/createTestAgency';

let fixture;
beforeEach(async () => {
  fixture = await createTestAgency({ seatLimit: 1 });
});

function changeMemberRole({ userId }, role) {
  return fixture.callAs(fixture.owner, 'changeMemberRole', { userId, role });
}

it('promotes a worker and unassigns their shifts', async () => {
  const { worker } = fixture;
  const shift = await fixture.seedShift();

  await changeMemberRole(worker, 'admin');

  expect(await fixture.readDocument('memberships', worker.id)).toMatchObject({ role: 'admin' });
  expect(await fixture.readDocument('shifts', shift.id)).toMatchObject(UNASSIGNED_FIELDS);
});

it('accepts the current role without another seat', async () => {
  await expect(changeMemberRole(fixture.worker, 'staff')).resolves.toEqual({});
});

it('refuses to promote a worker who is clocked in', async () => {
  await fixture.seedShift({ status: 'clocked_in' });

  await expect(changeMemberRole(fixture.worker, 'admin')).toBeRefused('member_clocked_in');
});

it.each([
  [{}, 'seat_limit_reached'],
  [{ isOwner: true }, 'member_is_owner'],
  [{ status: 'deactivated' }, 'member_not_active'],
])('refuses to demote an admin with %j as %s', async (overrides, reason) => {
  const admin = await fixture.seedMember({ role: 'admin', ...overrides });

  await expect(changeMemberRole(admin, 'staff')).toBeRefused(reason);
});
