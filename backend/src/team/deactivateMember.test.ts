import { HOUR_MS } from '@dutymark/domain';
import { TEST_NOW, UNASSIGNED_FIELDS } from '@dutymark/domain/testing';

import { createTestAgency } from '../testing/createTestAgency';

let fixture;
beforeEach(async () => {
  fixture = await createTestAgency();
});

function deactivateMember({ userId } = fixture.worker) {
  return fixture.callAs(fixture.owner, 'deactivateMember', { userId });
}

it('removes the access of an admin', async () => {
  const admin = await fixture.seedMember({ role: 'admin' });

  await deactivateMember(admin);

  await expect(fixture.callAs(admin, 'refreshPlan')).toBeRefused('permission_denied');
});

it.each(['scheduled', 'late'])('unassigns a %s shift once when repeated', async (status) => {
  const shift = await fixture.seedShift({ status });

  await deactivateMember();
  await deactivateMember();

  expect(await fixture.readDocument('shifts', shift.id)).toMatchObject({
    ...UNASSIGNED_FIELDS,
    status: 'scheduled',
    nextActionAt: null,
    revision: shift.revision + 1,
  });
});

it.each([
  ['is completed', { status: 'completed' }],
  ['has ended without a job run', { startAt: TEST_NOW - HOUR_MS, endAt: TEST_NOW }],
  ['has an attendance report', { hasAttendanceReport: true }],
])('keeps the assignee of a shift that %s', async (_description, overrides) => {
  const shift = await fixture.seedShift(overrides);

  await deactivateMember();

  expect(await fixture.readDocument('shifts', shift.id)).toEqual(shift);
});

it('refuses a member who is clocked in', async () => {
  await fixture.seedShift({ status: 'clocked_in' });

  await expect(deactivateMember()).toBeRefused('member_clocked_in');
});

it('refuses the owner', async () => {
  await expect(deactivateMember(fixture.owner)).toBeRefused('member_is_owner');
});

it('refuses an unknown userId', async () => {
  await expect(deactivateMember({ userId: 'unknown' })).toBeRefused('not_found');
});
