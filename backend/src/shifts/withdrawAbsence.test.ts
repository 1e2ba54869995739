import { TEST_NOW } from '@dutymark/domain/testing';

import { createTestAgency } from '../testing/createTestAgency';

let fixture;
let shift;
beforeEach(async () => {
  fixture = await createTestAgency();
  shift = await fixture.seedShift({ hasAbsenceReport: true });
});

function withdrawAbsence(member = fixture.worker) {
  return fixture.callAs(member, 'withdrawAbsence', { shiftId: shift.id });
}

it('clears hasAbsenceReport and alerts the admins once for concurrent repeats', async () => {
  await Promise.all([withdrawAbsence(), withdrawAbsence()]);

  expect(await fixture.readDocument('shifts', shift.id)).toMatchObject({ hasAbsenceReport: false });
  expect(await fixture.readCollection('messages')).toMatchObject([
    { toUserId: fixture.owner.userId, title: 'Amara Obi can make it after all' },
  ]);
});

it('sets withdrawnAt on the report', async () => {
  shift = await fixture.seedShift();
  await fixture.callAs(fixture.worker, 'reportAbsence', { shiftId: shift.id, reason: 'No bus' });

  await withdrawAbsence();

  expect(await fixture.readCollection('attendanceReports')).toMatchObject([
    { reason: 'No bus', withdrawnAt: TEST_NOW },
  ]);
});

describe('after a first withdrawal and 3 repeated ones in a day', () => {
  function reportAbsence() {
    return fixture.callAs(fixture.worker, 'reportAbsence', { shiftId: shift.id, reason: 'No bus' });
  }

  beforeEach(async () => {
    shift = await fixture.seedShift();
    for (let withdrawalCount = 0; withdrawalCount < 4; withdrawalCount += 1) {
      await reportAbsence();
      await withdrawAbsence();
    }
  });

  it('accepts another report and refuses its withdrawal', async () => {
    await reportAbsence();

    await expect(withdrawAbsence()).toBeRefused('rate_limited', { limit: 3 });
    expect(fixture.emails).toHaveLength(9);
  });

  it('accepts the first withdrawal for another shift', async () => {
    shift = await fixture.seedShift();
    await reportAbsence();

    await expect(withdrawAbsence()).resolves.toEqual({});
  });
});

it('refuses a worker who is not the assignee', async () => {
  await expect(withdrawAbsence(await fixture.seedMember())).toBeRefused('permission_denied');
});
