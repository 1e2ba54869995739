import { createTestAgency } from '../testing/createTestAgency';

let fixture;
let shift;
beforeEach(async () => {
  fixture = await createTestAgency();
  shift = await fixture.seedShift();
});

function reportAbsence({ member = fixture.worker, reason = 'I have a fever' } = {}) {
  return fixture.callAs(member, 'reportAbsence', { shiftId: shift.id, reason });
}

it('stores one report and one alert for concurrent repeats', async () => {
  await Promise.all([reportAbsence(), reportAbsence()]);

  expect(await fixture.readCollection('attendanceReports')).toMatchObject([
    { type: 'absence', staffUserId: fixture.worker.userId, reason: 'I have a fever' },
  ]);
  expect(await fixture.readCollection('messages')).toMatchObject([
    { toUserId: fixture.owner.userId, body: expect.stringContaining('I have a fever') },
  ]);
});

it('marks the shift without storing the reason on it', async () => {
  await reportAbsence();

  expect(await fixture.readDocument('shifts', shift.id)).toEqual({
    ...shift,
    hasAbsenceReport: true,
    revision: 2,
    writtenAt: expect.any(Number),
  });
});

it('refuses a worker who is not the assignee', async () => {
  await expect(reportAbsence({ member: await fixture.seedMember() })).toBeRefused(
    'permission_denied',
  );
});

it('refuses a blank reason', async () => {
  await expect(reportAbsence({ reason: ' ' })).toBeRefused('invalid_input', { field: 'reason' });
});

it('refuses a shift that has ended', async () => {
  fixture.setNow(shift.endAt);

  await expect(reportAbsence()).toBeRefused('shift_locked');
});
