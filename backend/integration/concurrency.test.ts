// Different calls that compete for one resource. repetition.test.ts covers identical calls.
import {
  buildTestLocation,
  TEST_DEVICE,
  TEST_NOW,
  UNASSIGNED_FIELDS,
} from '@dutymark/domain/testing';
import { countBy, range } from 'es-toolkit';

import { buildTimes, createScheduleFixture } from '../src/shifts/testing/createScheduleFixture';
import { createPayrollFixture } from '../src/testing/createPayrollFixture';
import { createTestAgency } from '../src/testing/createTestAgency';

const CALL_COUNT = 10;
const OFFERED_FIELDS = { ...UNASSIGNED_FIELDS, isOffered: true };

function runConcurrently(operation, count = CALL_COUNT) {
  return Promise.all(range(count).map((index) => operation(index)));
}

/** Sends `CALL_COUNT` concurrent calls and counts them by refusal reason, or as `accepted`. */
async function countOutcomes(sendCall) {
  const outcomes = await runConcurrently((index) =>
    sendCall(index).then(
      () => 'accepted',
      (error) => error.details?.reason ?? String(error),
    ),
  );
  return countBy(outcomes, (outcome) => outcome);
}

it.concurrent.each([
  [3, { accepted: 3, seat_limit_reached: 7 }],
  [10, { accepted: 10 }],
])('fills %i free seats from concurrent invites', async (freeSeatCount, expectedCounts) => {
  const { callAs, owner } = await createTestAgency({ seatLimit: freeSeatCount + 1 });

  const counts = await countOutcomes((index) =>
    callAs(owner, 'createInvite', { name: 'Sam Lee', email: `sam${index}@example.com` }),
  );

  expect(counts).toEqual(expectedCounts);
});

it.concurrent('creates one of several overlapping shifts', async () => {
  const { createShifts } = await createScheduleFixture();

  const counts = await countOutcomes((index) =>
    createShifts(buildTimes('2027-01-14', `08:0${index}`)),
  );

  expect(counts).toEqual({ accepted: 1, shift_overlap: 9 });
});

it.concurrent('creates all shifts of a worker that do not overlap', async () => {
  const { createShifts } = await createScheduleFixture();

  const counts = await countOutcomes((index) => createShifts(buildTimes(`2027-01-2${index}`)));

  expect(counts).toEqual({ accepted: 10 });
});

it.concurrent('assigns an offered shift to one claimant', async () => {
  const { callAs, seedMember, seedShift } = await createTestAgency();
  const shift = await seedShift(OFFERED_FIELDS);
  const workers = await runConcurrently(() => seedMember());

  const counts = await countOutcomes((index) =>
    callAs(workers[index], 'claimShift', { shiftId: shift.id }),
  );

  expect(counts).toEqual({ accepted: 1, shift_unavailable: 9 });
});

it.concurrent('lets a worker claim one of several overlapping offers', async () => {
  const { callAs, seedShift, worker } = await createTestAgency();
  const shifts = await runConcurrently(() => seedShift(OFFERED_FIELDS));

  const counts = await countOutcomes((index) =>
    callAs(worker, 'claimShift', { shiftId: shifts[index].id }),
  );

  expect(counts).toEqual({ accepted: 1, shift_overlap: 9 });
});

it.concurrent('clocks a worker in to one shift', async () => {
  const { callAs, seedShift, worker } = await createTestAgency();
  const shifts = await runConcurrently(() => seedShift());
  const reading = { deviceTime: TEST_NOW, location: buildTestLocation(80), device: TEST_DEVICE };

  const counts = await countOutcomes((index) =>
    callAs(worker, 'clockIn', { ...reading, shiftId: shifts[index].id }),
  );

  expect(counts).toEqual({ accepted: 1, already_clocked_in: 9 });
});

it.concurrent.each([
  [-100, { accepted: 5, negative_total: 5 }],
  [5, { accepted: 10 }],
])(
  'serializes adjustments of %i minutes to a 510-minute line',
  async (adjustmentMin, expectedCounts) => {
    const { addAdjustment, readLine } = await createPayrollFixture();

    const counts = await countOutcomes(() => addAdjustment(adjustmentMin));

    expect(counts).toEqual(expectedCounts);
    expect(await readLine()).toMatchObject({ adjustmentMin: counts.accepted * adjustmentMin });
  },
);

it.concurrent('stores one pending time request for a shift', async () => {
  const { requestTime } = await createPayrollFixture();

  expect(await countOutcomes(() => requestTime(540))).toEqual({ accepted: 1, request_pending: 9 });
});
