import { parseTestTime } from '@dutymark/domain/testing';

import { createScheduleFixture } from './testing/createScheduleFixture';

let fixture;
let shiftId;
beforeEach(async () => {
  fixture = await createScheduleFixture();
  [shiftId] = await fixture.createShifts({ staffUserId: null, isOffered: true });
});

function claimShift(member = fixture.worker) {
  return fixture.callAs(member, 'claimShift', { shiftId });
}

it('assigns the shift, ends the offer and schedules reminders', async () => {
  await claimShift();

  expect(await fixture.readDocument('shifts', shiftId)).toMatchObject({
    staffUserId: fixture.worker.userId,
    isOffered: false,
    nextActionAt: parseTestTime('2027-01-14T07:00'),
  });
});

it('alerts the admins once for concurrent repeats', async () => {
  const messages = await fixture.captureMessages(() => Promise.all([claimShift(), claimShift()]));

  expect(messages).toMatchObject([{ toUserId: fixture.owner.userId, topic: 'claim_alert' }]);
});

it('refuses a claim that overlaps the worker’s own shift', async () => {
  await fixture.createShifts();

  await expect(claimShift()).toBeRefused('shift_overlap');
});

it.each([
  ['is cancelled', () => fixture.callAsOwner('cancelShift', { shiftId })],
  ['is not offered', () => fixture.updateShift(shiftId, { assignment: { staffUserId: null } })],
  ['has ended', () => fixture.setNow(parseTestTime('2027-01-14T14:00'))],
])('refuses a shift that %s', async (_, endOffer) => {
  await endOffer();

  await expect(claimShift()).toBeRefused('shift_unavailable');
});
