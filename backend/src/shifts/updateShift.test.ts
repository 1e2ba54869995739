import { parseTestTime, UNASSIGNED_FIELDS } from '@dutymark/domain/testing';
import { sortBy } from 'es-toolkit';

import { buildTimes, createScheduleFixture } from './testing/createScheduleFixture';

let fixture;
let reassignment;
beforeEach(async () => {
  fixture = await createScheduleFixture();
  reassignment = { assignment: { staffUserId: fixture.colleague.userId } };
});

async function readShiftField(field) {
  return (await fixture.readShifts()).map((shift) => shift[field]);
}

it('edits only the selected shift by default', async () => {
  const [shiftId] = await fixture.createShifts({ weekCount: 2 });
  const site = await fixture.seedSite({ name: 'Elm Lodge' });

  await fixture.updateShift(shiftId, { siteId: site.id });

  expect(await readShiftField('siteName')).toEqual(['Elm Lodge', 'Oak House']);
});

it('moves the following shifts by the same days and keeps their wall time across DST', async () => {
  const [, shiftId] = await fixture.createShifts({ ...buildTimes('2027-03-18'), weekCount: 3 });

  await fixture.updateShift(shiftId, {
    seriesScope: 'following',
    times: buildTimes('2027-03-26', '10:00'),
  });

  expect(await readShiftField('startAt')).toEqual(
    ['2027-03-18T08:00', '2027-03-26T10:00', '2027-04-02T10:00'].map(parseTestTime),
  );
});

it('moves a series onto the intervals that it vacates', async () => {
  const [shiftId] = await fixture.createShifts({ weekdays: [4, 5] });

  await fixture.updateShift(shiftId, { seriesScope: 'following', times: buildTimes('2027-01-15') });

  expect(await readShiftField('workDate')).toEqual(['2027-01-15', '2027-01-16']);
});

it('keeps a following shift’s own assignee and skips a cancelled one', async () => {
  const [shiftId, reassignedId, cancelledId] = await fixture.createShifts({ weekCount: 3 });
  await fixture.updateShift(reassignedId, reassignment);
  await fixture.callAsOwner('cancelShift', { shiftId: cancelledId });

  await fixture.updateShift(shiftId, { seriesScope: 'following', unpaidBreakMin: 20 });

  expect(await fixture.readShifts()).toMatchObject([
    { staffName: 'Amara Obi', unpaidBreakMin: 20 },
    { staffName: 'Tom Reyes', unpaidBreakMin: 20 },
    { status: 'cancelled', unpaidBreakMin: 0 },
  ]);
});

it('sends each worker one message for a reassigned series', async () => {
  const [shiftId] = await fixture.createShifts({ weekCount: 3 });

  const messages = await fixture.captureMessages(() =>
    fixture.updateShift(shiftId, { ...reassignment, seriesScope: 'following' }),
  );

  expect(sortBy(messages, ['title'])).toMatchObject([
    { toUserId: fixture.colleague.userId, title: '3 new shifts', shiftId },
    { toUserId: fixture.worker.userId, title: '3 shifts removed', shiftId: null },
  ]);
});

it('sends an offer to everyone except the previous assignee', async () => {
  const [shiftId] = await fixture.createShifts();

  const messages = await fixture.captureMessages(() =>
    fixture.updateShift(shiftId, { assignment: { staffUserId: null, isOffered: true } }),
  );

  expect(sortBy(messages, ['topic'])).toMatchObject([
    { toUserId: fixture.worker.userId, topic: 'shift_change' },
    { toUserId: fixture.colleague.userId, topic: 'shift_offer' },
  ]);
});

it('applies concurrent identical updates once', async () => {
  const { id } = await fixture.seedShift();

  await Promise.all([fixture.updateShift(id, reassignment), fixture.updateShift(id, reassignment)]);

  expect(await readShiftField('revision')).toEqual([2]);
  expect(await fixture.readCollection('messages')).toHaveLength(2);
});

it('returns both workers of a reassignment within 24 hours of the start', async () => {
  const { id } = await fixture.seedShift();

  expect(await fixture.updateShift(id, reassignment)).toEqual({
    changedCount: 1,
    urgentUserIds: [fixture.worker.userId, fixture.colleague.userId],
  });
});

it('changes nothing if a following shift would overlap', async () => {
  const [shiftId] = await fixture.createShifts({ weekCount: 2 });
  await fixture.createShifts({ ...buildTimes('2027-01-21'), ...reassignment.assignment });

  const update = fixture.updateShift(shiftId, { ...reassignment, seriesScope: 'following' });

  await expect(update).toBeRefused('shift_overlap', { date: '2027-01-21' });
  expect(await readShiftField('revision')).toEqual([1, 1, 1]);
});

it.each(['clocked_in', 'completed', 'missed', 'cancelled'])(
  'refuses a %s shift',
  async (status) => {
    const { id } = await fixture.seedShift({ status });

    await expect(fixture.updateShift(id, { unpaidBreakMin: 20 })).toBeRefused('shift_locked');
  },
);

it('refuses to reassign a shift with an attendance report', async () => {
  const { id } = await fixture.seedShift({ hasAttendanceReport: true });

  await expect(fixture.updateShift(id, reassignment)).toBeRefused('shift_locked');
});

it('refuses to postpone a shift with an attendance report', async () => {
  const { id } = await fixture.seedShift({ hasAttendanceReport: true });

  await expect(fixture.updateShift(id, { times: buildTimes('2027-01-13') })).toBeRefused(
    'invalid_input',
    { field: 'localStart' },
  );
});

it('extends a shift with an attendance report', async () => {
  const { id } = await fixture.seedShift({ hasAttendanceReport: true });
  const times = buildTimes('2027-01-12', '09:00', '20:00');

  expect(await fixture.updateShift(id, { times })).toMatchObject({ changedCount: 1 });
});

describe('an unassigned shift that has ended', () => {
  let shift;
  beforeEach(async () => {
    shift = await fixture.seedShift(UNASSIGNED_FIELDS);
    fixture.setNow(shift.endAt);
  });

  it('becomes missed with a line when it is assigned', async () => {
    await fixture.updateShift(shift.id, reassignment);

    expect(await fixture.readShifts()).toMatchObject([{ status: 'missed', revision: 2 }]);
    expect(await fixture.readCollection('timesheetLines')).toMatchObject([
      { staffName: 'Tom Reyes', verifiedMin: 0 },
    ]);
  });

  it('cannot move to the future once its site is archived', async () => {
    await fixture.callAsOwner('archiveSite', { siteId: shift.siteId });

    await expect(fixture.updateShift(shift.id, { times: buildTimes('2027-01-20') })).toBeRefused(
      'site_archived',
    );
  });
});
