import { createPayrollFixture } from '../testing/createPayrollFixture';

let fixture;
let timeRequestId;
beforeEach(async () => {
  fixture = await createPayrollFixture();
  ({ timeRequestId } = await fixture.requestTime(570));
});

function resolveRequest(overrides = {}) {
  const decision = { timeRequestId, isApproved: true, ...overrides };
  return fixture.callAs(fixture.owner, 'resolveTimeRequest', decision);
}

it('adds the difference between the claim and the current payable minutes', async () => {
  await fixture.addAdjustment(-30);

  await resolveRequest();

  expect(await fixture.readLine()).toMatchObject({ adjustmentMin: 60, status: 'draft' });
  expect(await fixture.readDocument('timeRequests', timeRequestId)).toMatchObject({
    status: 'approved',
    adjustmentMin: 90,
    resolvedByName: 'Priya Nair',
  });
});

it('writes the given adjustmentMin instead of the difference', async () => {
  await resolveRequest({ adjustmentMin: 20 });

  expect(await fixture.readCollection('adjustments')).toMatchObject([
    { adjustmentMin: 20, reason: 'Relief was late', source: 'time_request' },
  ]);
});

it('corrects an approved line with a new line, counting earlier corrections', async () => {
  await fixture.approveLines();
  await fixture.addCorrection(15);
  const approvedLine = await fixture.readLine();

  await resolveRequest();

  expect(await fixture.readLine()).toEqual(approvedLine);
  expect(await fixture.readCollection('timesheetLines')).toContainEqual(
    expect.objectContaining({ correctedLineId: approvedLine.id, adjustmentMin: 45 }),
  );
});

it.each([{ isApproved: false, adjustmentMin: 60 }, { adjustmentMin: 0 }])(
  'writes no adjustment for the decision %j',
  async (decision) => {
    await resolveRequest(decision);

    expect(await fixture.readCollection('adjustments')).toEqual([]);
  },
);

it.each([true, false])(
  'marks a draft line as reviewed when isApproved is %s',
  async (isApproved) => {
    await resolveRequest({ isApproved });

    expect(await fixture.readLine()).toMatchObject({ isReviewed: true });
  },
);

it.each([
  [{}, 'Your request was approved', 'pays 9h 30m.'],
  [{ adjustmentMin: 30 }, 'Your request was approved with a change', 'pays 9h.'],
  [
    { isApproved: false, reply: 'No' },
    'Your request was declined',
    'pays 8h 30m. Priya Nair: “No”',
  ],
])('tells the worker the outcome of the decision %j', async (decision, title, outcome) => {
  await resolveRequest(decision);

  expect(await fixture.readCollection('messages')).toContainEqual(
    expect.objectContaining({
      toUserId: fixture.worker.userId,
      topic: 'time_request_decision',
      title,
      body: `You asked for 9h 30m. Tue 12 Jan at Oak House ${outcome}`,
    }),
  );
});

it('applies concurrent repeats of a decision once', async () => {
  await Promise.all([1, 2].map(() => resolveRequest({ adjustmentMin: 20 })));

  expect(await fixture.readLine()).toMatchObject({ adjustmentMin: 20 });
});

it.each([{ isApproved: false }, { adjustmentMin: 5 }])(
  'refuses the decision %j after an approval',
  async (decision) => {
    await resolveRequest();

    await expect(resolveRequest(decision)).toBeRefused('request_resolved');
  },
);

it('refuses an adjustmentMin that takes the total below 0', async () => {
  await expect(resolveRequest({ adjustmentMin: -511 })).toBeRefused('negative_total');
});

it('refuses while the line is open', async () => {
  await fixture.seedLine({ id: fixture.shiftId, isOpen: true });

  await expect(resolveRequest()).toBeRefused('line_open');
});
