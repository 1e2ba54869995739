import { randomUUID } from 'node:crypto';

import { parseTestTime } from '@dutymark/domain/testing';

import { buildTimes, createScheduleFixture } from './testing/createScheduleFixture';

let fixture;
beforeEach(async () => {
  fixture = await createScheduleFixture();
});

it('stores a shift with its names and first reminder', async () => {
  await fixture.createShifts({ instructions: ' Use the side gate ', unpaidBreakMin: 30 });

  expect(await fixture.readShifts()).toMatchObject([
    {
      siteName: 'Oak House',
      staffName: 'Amara Obi',
      status: 'scheduled',
      seriesId: null,
      instructions: 'Use the side gate',
      unpaidBreakMin: 30,
      nextActionAt: parseTestTime('2027-01-14T07:00'),
    },
  ]);
});

it('creates 12 weeks of weekdays in time order with one message', async () => {
  const shiftIds = await fixture.createShifts({ weekCount: 12, weekdays: [5, 4, 3, 2, 1] });

  expect(shiftIds).toHaveLength(60);
  expect((await fixture.readShifts()).map(({ id }) => id)).toEqual(shiftIds);
  expect(await fixture.readCollection('messages')).toMatchObject([
    { toUserId: fixture.worker.userId, title: '60 new shifts', shiftId: shiftIds[0] },
  ]);
});

it('applies concurrent calls with one idempotencyKey once', async () => {
  const request = { idempotencyKey: randomUUID(), staffUserId: null };

  const [firstIds, secondIds] = await Promise.all([request, request].map(fixture.createShifts));

  expect(secondIds).toEqual(firstIds);
  expect(await fixture.readShifts()).toHaveLength(1);
});

it('accepts an adjacent shift and refuses one that overlaps by a minute', async () => {
  await fixture.createShifts();

  await expect(fixture.createShifts(buildTimes('2027-01-14', '13:59', '20:00'))).toBeRefused(
    'shift_overlap',
  );
  expect(await fixture.createShifts(buildTimes('2027-01-14', '14:00', '20:00'))).toHaveLength(1);
});

it('detects an overlap with a 48-hour shift that starts in its last minute', async () => {
  await fixture.createShifts({ localStart: '2027-01-14T13:59', localEnd: '2027-01-16T13:59' });

  await expect(fixture.createShifts()).toBeRefused('shift_overlap');
});

it('creates no occurrence of a conflicting series and names the date', async () => {
  await fixture.createShifts(buildTimes('2027-01-28'));

  await expect(fixture.createShifts({ weekCount: 4 })).toBeRefused('shift_overlap', {
    date: '2027-01-28',
  });
  expect(await fixture.readShifts()).toHaveLength(1);
});

it('refuses a series whose occurrences overlap each other', async () => {
  const request = { localEnd: '2027-01-15T09:00', weekdays: [4, 5] };

  await expect(fixture.createShifts(request)).toBeRefused('shift_overlap', { date: '2027-01-15' });
});

it('stores an ended shift as missed, with a 0-minute line and no message', async () => {
  const [id] = await fixture.createShifts(buildTimes('2027-01-04'));

  expect(await fixture.readShifts()).toMatchObject([
    { status: 'missed', flags: ['missed'], nextActionAt: null },
  ]);
  expect(await fixture.readCollection('timesheetLines')).toMatchObject([
    { id, scheduledMin: 360, verifiedMin: 0, isOpen: false },
  ]);
  expect(await fixture.readCollection('messages')).toEqual([]);
});

it('sends an offer to each active worker once', async () => {
  await fixture.seedMember({ status: 'deactivated' });

  await fixture.createShifts({ staffUserId: null, isOffered: true, weekCount: 2 });

  const recipientIds = (await fixture.readCollection('messages')).map(({ toUserId }) => toUserId);
  expect(recipientIds.sort()).toEqual([fixture.worker.userId, fixture.colleague.userId].sort());
});

it('assigns an invited worker and ignores isOffered', async () => {
  const { userId } = await fixture.seedMember({ status: 'invited' });

  await fixture.createShifts({ staffUserId: userId, isOffered: true });

  expect(await fixture.readShifts()).toMatchObject([{ staffUserId: userId, isOffered: false }]);
});

it.each([{ status: 'deactivated' }, { role: 'admin' }])(
  'refuses a member with %o',
  async (fields) => {
    const { userId } = await fixture.seedMember(fields);

    await expect(fixture.createShifts({ staffUserId: userId })).toBeRefused('member_not_active');
  },
);

it('refuses an archived site', async () => {
  const site = await fixture.seedSite({ archived: true });

  await expect(fixture.createShifts({ siteId: site.id })).toBeRefused('site_archived');
});

it.each(['siteId', 'staffUserId'])('refuses an unknown %s', async (field) => {
  await expect(fixture.createShifts({ [field]: 'unknown' })).toBeRefused('not_found');
});

it.each([
  ['localStart', '2027-02-30T08:00'],
  ['localEnd', '2027-01-14T08:00'],
  ['weekCount', 13],
  ['weekdays', []],
  ['unpaidBreakMin', 360],
])('refuses %s = %j on that field', async (field, value) => {
  await expect(fixture.createShifts({ [field]: value })).toBeRefused('invalid_input', { field });
});

it('names the occurrence that DST extends beyond 48 hours', async () => {
  const request = { localStart: '2027-10-23T08:00', localEnd: '2027-10-25T08:00', weekCount: 2 };

  await expect(fixture.createShifts(request)).toBeRefused('invalid_input', {
    fieldMessage: 'Sat 30 Oct: A shift can last up to 48 hours.',
  });
});
