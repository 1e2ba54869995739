import { HOUR_MS } from '@dutymark/domain';
import { buildTestMembership, buildTestShift } from '@dutymark/domain/testing';
import { chunk, range } from 'es-toolkit';

import { buildTimes, createScheduleFixture } from './testing/createScheduleFixture';

let fixture;
beforeEach(async () => {
  fixture = await createScheduleFixture();
});
afterEach(() => jest.restoreAllMocks());

/** Seeds `workerCount` workers, each with `shiftCount` consecutive one-hour shifts. */
async function seedFullWeek(workerCount, shiftCount) {
  const { collections, dependencies, site } = fixture;
  const { startAt } = buildTestShift();
  const userIds = range(workerCount).map((index) => `worker-${index}`);
  for (const batchUserIds of chunk(userIds, 80)) {
    const batch = dependencies.firestore.batch();
    for (const userId of batchUserIds) {
      batch.set(collections.memberships.doc(userId), buildTestMembership({ userId }));
      for (const shiftIndex of range(shiftCount)) {
        const shift = buildTestShift({
          id: `${userId}-${shiftIndex}`,
          siteId: site.id,
          staffUserId: userId,
          startAt: startAt + (shiftIndex - 1) * HOUR_MS,
          endAt: startAt + shiftIndex * HOUR_MS,
        });
        batch.set(collections.shifts.doc(shift.id), shift);
      }
    }
    await batch.commit();
  }
}

async function countDocuments(collectionName) {
  return (await fixture.collections[collectionName].count().get()).data().count;
}

it('previews what the copy then does, without writing', async () => {
  await fixture.createShifts({ weekdays: [4, 5] });
  await fixture.createShifts(buildTimes('2027-01-22', '12:00', '20:00'));

  const preview = await fixture.copyWeek({ isDryRun: true });

  expect(preview).toMatchObject({
    copiedCount: 2,
    scheduledMin: 720,
    days: [
      { date: '2027-01-21', unassignedCount: 0 },
      { date: '2027-01-22', unassignedCount: 1 },
    ],
    conflicts: [{ staffName: 'Amara Obi', workDate: '2027-01-22', reason: 'overlap' }],
  });
  expect(await countDocuments('shifts')).toBe(3);
  expect(await fixture.copyWeek()).toEqual(preview);
});

it('adds nothing on a repeat, although the first copy is unassigned', async () => {
  await fixture.createShifts();
  await fixture.createShifts(buildTimes('2027-01-21', '12:00', '20:00'));
  await fixture.copyWeek();

  expect(await fixture.copyWeek()).toMatchObject({
    copiedCount: 0,
    skippedCounts: { duplicate: 1 },
  });
});

it('applies concurrent calls once', async () => {
  await fixture.createShifts();
  await fixture.createShifts({ staffUserId: null });

  await Promise.all([fixture.copyWeek(), fixture.copyWeek()]);

  expect(await countDocuments('shifts')).toBe(4);
});

it('does not overwrite an earlier copy that was moved to another week', async () => {
  await fixture.createShifts({ staffUserId: null });
  await fixture.copyWeek();
  const [, copy] = await fixture.readShifts();
  await fixture.updateShift(copy.id, { times: buildTimes('2027-02-10') });

  await fixture.copyWeek();

  expect(await fixture.readShifts()).toMatchObject([
    { workDate: '2027-01-14' },
    { workDate: '2027-02-10' },
  ]);
});

it('skips a series occurrence that was moved to another weekday', async () => {
  const [, shiftId] = await fixture.createShifts({ weekCount: 2 });
  await fixture.updateShift(shiftId, { times: buildTimes('2027-01-23') });

  expect(await fixture.copyWeek()).toMatchObject({ copiedCount: 0 });
});

it('detects an overlap with a shift in the week after the target week', async () => {
  await fixture.createShifts({ localStart: '2027-01-17T22:00', localEnd: '2027-01-18T09:00' });
  await fixture.createShifts(buildTimes('2027-01-25'));

  expect(await fixture.copyWeek()).toMatchObject({ conflicts: [{ reason: 'overlap' }] });
});

it.each(['2027-01-11', '2027-01-19', 'soon'])(
  'refuses targetWeekStart %s',
  async (targetWeekStart) => {
    await expect(fixture.copyWeek({ targetWeekStart })).toBeRefused('invalid_input', {
      field: 'targetWeekStart',
    });
  },
);

it.each([
  { workerCount: 80, shiftCount: 5, expectedCommitCount: 1 },
  { workerCount: 40, shiftCount: 28, expectedCommitCount: 3 },
  { workerCount: 1000, shiftCount: 5, expectedCommitCount: 10 },
])(
  'copies $shiftCount shifts each for $workerCount workers, 500 at most in a commit, with one message each',
  async ({ workerCount, shiftCount, expectedCommitCount }) => {
    await seedFullWeek(workerCount, shiftCount);
    const runTransaction = jest.spyOn(fixture.dependencies.firestore, 'runTransaction');

    const summary = await fixture.copyWeek();

    expect(summary).toMatchObject({ copiedCount: shiftCount * workerCount, unassignedCount: 0 });
    expect(await countDocuments('shifts')).toBe(2 * shiftCount * workerCount);
    expect(await countDocuments('messages')).toBe(workerCount);
    expect(runTransaction).toHaveBeenCalledTimes(expectedCommitCount);
  },
);

it('emails each worker once when a failed batch is completed by a repeat', async () => {
  await seedFullWeek(20, 28);
  const { firestore } = fixture.dependencies;
  const runTransaction = firestore.runTransaction.bind(firestore);
  jest
    .spyOn(firestore, 'runTransaction')
    .mockImplementationOnce(runTransaction)
    .mockRejectedValueOnce(new Error('Unavailable.'));

  await expect(fixture.copyWeek()).rejects.toThrow('Unavailable.');
  await fixture.copyWeek();

  expect(fixture.emails).toHaveLength(20);
});
