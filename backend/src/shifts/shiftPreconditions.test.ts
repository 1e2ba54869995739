import { buildTimes, createScheduleFixture } from './testing/createScheduleFixture';

const TARGET_TIMES = buildTimes('2027-01-21');

let fixture;
beforeEach(async () => {
  fixture = await createScheduleFixture();
});

// Each entry seeds its data and returns a call that gives the worker a shift at `TARGET_TIMES`.
const CALL_FACTORIES = {
  createShifts: async () => () => fixture.createShifts(TARGET_TIMES),
  async updateShift() {
    const otherSite = await fixture.seedSite();
    const [shiftId] = await fixture.createShifts({
      ...TARGET_TIMES,
      siteId: otherSite.id,
      staffUserId: null,
    });
    const assignment = { staffUserId: fixture.worker.userId };
    return () => fixture.updateShift(shiftId, { siteId: fixture.site.id, assignment });
  },
  async claimShift() {
    const [shiftId] = await fixture.createShifts({
      ...TARGET_TIMES,
      staffUserId: null,
      isOffered: true,
    });
    return () => fixture.callAs(fixture.worker, 'claimShift', { shiftId });
  },
  async copyWeek() {
    await fixture.createShifts(buildTimes('2027-01-07'));
    return () => fixture.copyWeek({ sourceWeekStart: '2027-01-04' });
  },
};

/** Runs `calls` concurrently and asserts that each one succeeds or is refused with a reason. */
async function runConcurrently(calls) {
  const results = await Promise.allSettled(calls.map((call) => call()));
  expect(results.filter(({ reason }) => reason && !reason.details?.reason)).toEqual([]);
}

async function listScheduledShifts(field, value) {
  const shifts = await fixture.readShifts();
  return shifts.filter((shift) => shift.status === 'scheduled' && shift[field] === value);
}

it.each([
  [['createShifts', 'createShifts']],
  [['updateShift', 'updateShift']],
  [['claimShift', 'claimShift']],
  [['createShifts', 'updateShift', 'claimShift', 'copyWeek']],
])('assigns one shift when %j compete for one interval', async (names) => {
  const calls = [];
  for (const name of names) {
    calls.push(await CALL_FACTORIES[name]());
  }

  await runConcurrently(calls);

  expect(await listScheduledShifts('staffUserId', fixture.worker.userId)).toHaveLength(1);
});

it.each(Object.keys(CALL_FACTORIES))(
  '%s leaves no shift with a concurrently deactivated worker',
  async (name) => {
    const { userId } = fixture.worker;
    const call = await CALL_FACTORIES[name]();

    await runConcurrently([call, () => fixture.callAsOwner('deactivateMember', { userId })]);

    expect(await fixture.readDocument('memberships', userId)).toMatchObject({
      status: 'deactivated',
    });
    expect(await listScheduledShifts('staffUserId', userId)).toEqual([]);
  },
);

it.each(['createShifts', 'updateShift', 'copyWeek'])(
  '%s leaves no shift at a concurrently archived site',
  async (name) => {
    const siteId = fixture.site.id;
    const call = await CALL_FACTORIES[name]();

    await runConcurrently([call, () => fixture.callAsOwner('archiveSite', { siteId })]);

    const { archived } = await fixture.readDocument('sites', siteId);
    expect(await listScheduledShifts('siteId', siteId)).toHaveLength(archived ? 0 : 1);
  },
);
