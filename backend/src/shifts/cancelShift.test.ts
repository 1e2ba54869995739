import { createScheduleFixture } from './testing/createScheduleFixture';

let fixture;
beforeEach(async () => {
  fixture = await createScheduleFixture();
});

function cancelShift(shiftId, seriesScope = null) {
  return fixture.callAsOwner('cancelShift', { shiftId, seriesScope });
}

it('applies concurrent calls once and stops the reminders', async () => {
  const { id } = await fixture.seedShift();

  await Promise.all([cancelShift(id), cancelShift(id)]);

  expect(await fixture.readShifts()).toMatchObject([
    { status: 'cancelled', nextActionAt: null, revision: 2 },
  ]);
  expect(await fixture.readCollection('messages')).toMatchObject([{ title: 'Shift cancelled' }]);
});

it('cancels a shift and the following ones with one message', async () => {
  const [, shiftId] = await fixture.createShifts({ weekCount: 3 });

  const messages = await fixture.captureMessages(() => cancelShift(shiftId, 'following'));

  const statuses = (await fixture.readShifts()).map(({ status }) => status);
  expect(statuses).toEqual(['scheduled', 'cancelled', 'cancelled']);
  expect(messages).toMatchObject([{ title: '2 shifts cancelled' }]);
});

it('frees the interval for another shift', async () => {
  const [shiftId] = await fixture.createShifts();

  await cancelShift(shiftId);

  expect(await fixture.createShifts()).toHaveLength(1);
});

it.each([{ status: 'clocked_in' }, { status: 'completed' }, { hasAttendanceReport: true }])(
  'refuses a shift with %o',
  async (overrides) => {
    const { id } = await fixture.seedShift(overrides);

    await expect(cancelShift(id)).toBeRefused('shift_locked');
  },
);

it('refuses an ended shift that the job has not marked as missed', async () => {
  const { id, endAt } = await fixture.seedShift();
  fixture.setNow(endAt);

  await expect(cancelShift(id)).toBeRefused('shift_locked');
});
