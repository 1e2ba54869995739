import { parseTestTime, UNASSIGNED_FIELDS } from '@dutymark/domain/testing';

import { createJobFixture } from '../testing/createJobFixture';

let fixture;

describe('in an agency with full access', () => {
  beforeEach(async () => {
    fixture = await createJobFixture();
  });

  it.each([
    ['07:59', []],
    ['08:00', ['reminder_60']],
    ['08:49', ['reminder_60']],
    ['08:50', ['reminder_10']],
    ['09:05', ['late']],
    ['17:30', []],
  ])('a first run at %s sends the reminders %j', async (time, expectedTypes) => {
    const { shift, worker } = fixture;

    await fixture.runJobsAt(`2027-01-12T${time}`);

    expect((await fixture.listMessages(worker)).map(({ id }) => id)).toEqual(
      expectedTypes.map((type) => `${shift.id}_${worker.userId}_${shift.startAt}_${type}`),
    );
  });

  it.each([
    ['09:04', 'scheduled'],
    ['09:05', 'late'],
    ['17:29', 'late'],
    ['17:30', 'missed'],
  ])('a run at %s stores the status %s', async (time, status) => {
    await fixture.runJobsAt(`2027-01-12T${time}`);

    expect(await fixture.readShift()).toMatchObject({ status });
  });

  it('sends each reminder and alert of an unattended shift in order', async () => {
    for (const time of ['08:00', '08:01', '08:50', '09:05', '09:06', '17:30', '17:31']) {
      await fixture.runJobsAt(`2027-01-12T${time}`);
    }

    expect(await fixture.listTopics(fixture.worker)).toEqual([
      'shift_reminder',
      'shift_reminder',
      'shift_late',
    ]);
    expect(await fixture.listTopics(fixture.owner)).toEqual(['late_alert', 'missed_alert']);
  });

  it('reminds a clocked-in worker to clock out 15 minutes after the end', async () => {
    await fixture.clockInAt('2027-01-12T09:00');

    await fixture.runJobsAt('2027-01-12T17:44');
    await fixture.runJobsAt('2027-01-12T17:45');

    expect(await fixture.listMessages(fixture.worker)).toMatchObject([
      { topic: 'clock_out_reminder', sentAt: parseTestTime('2027-01-12T17:45') },
    ]);
  });

  it('marks a shift missed two days late with one alert and a 0-minute line', async () => {
    await fixture.runJobsAt('2027-01-14T17:30');

    expect(await fixture.readCollection('messages')).toMatchObject([{ topic: 'missed_alert' }]);
    expect(await fixture.readCollection('timesheetLines')).toMatchObject([
      { verifiedMin: 0, flags: ['missed'], isOpen: false },
    ]);
  });

  it('clocks a shift out at its scheduled end two days late and tells the worker', async () => {
    await fixture.clockInAt('2027-01-12T09:00');

    await fixture.runJobsAt('2027-01-14T17:30');

    expect(await fixture.readCollection('timesheetLines')).toMatchObject([
      { clockOutAt: fixture.shift.endAt, verifiedMin: 510, flags: ['auto_clock_out'] },
    ]);
    expect(await fixture.listTopics(fixture.worker)).toEqual(['auto_clock_out']);
  });

  it.each([
    ['unassigned', UNASSIGNED_FIELDS],
    ['cancelled', { status: 'cancelled' }],
  ])('does not change a shift that is %s', async (_, overrides) => {
    const shift = await fixture.seedShift(overrides);

    await fixture.runJobsAt('2027-01-14T17:30');

    expect(await fixture.readDocument('shifts', shift.id)).toEqual(shift);
  });
});

describe('in a read-only agency', () => {
  beforeEach(async () => {
    fixture = await createJobFixture({ status: 'cancelled', nextActionAt: null });
  });

  it.each([
    ['08:00', 'scheduled'],
    ['09:05', 'late'],
    ['17:30', 'missed'],
  ])('a run at %s stores the status %s and sends nothing', async (time, status) => {
    await fixture.runJobsAt(`2027-01-12T${time}`);

    expect(await fixture.readShift()).toMatchObject({ status, revision: 2 });
    expect(await fixture.readCollection('messages')).toEqual([]);
  });
});
