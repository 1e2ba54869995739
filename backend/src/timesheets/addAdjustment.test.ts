import { randomUUID } from 'node:crypto';

import { createPayrollFixture } from '../testing/createPayrollFixture';

let fixture;
beforeEach(async () => {
  fixture = await createPayrollFixture();
});

it('sums the minutes and joins the reasons on the line', async () => {
  await fixture.addAdjustment(45);
  await fixture.addAdjustment(-15, { reason: ' Long lunch ' });

  expect(await fixture.readLine()).toMatchObject({
    verifiedMin: 510,
    adjustmentMin: 30,
    adjustmentReason: 'Handover; Long lunch',
    revision: 3,
  });
});

it('records the author of the adjustment', async () => {
  await fixture.addAdjustment(45);

  expect(await fixture.readCollection('adjustments')).toMatchObject([
    {
      adjustmentMin: 45,
      authorId: fixture.owner.userId,
      authorName: 'Priya Nair',
      source: 'admin',
    },
  ]);
});

it('tells the worker the change, the total and the reason', async () => {
  await fixture.addAdjustment(-30);

  expect(await fixture.readCollection('messages')).toMatchObject([
    {
      toUserId: fixture.worker.userId,
      topic: 'adjustment',
      title: 'Your hours changed by −30 min',
      body: 'Tue 12 Jan at Oak House now pays 8h. Priya Nair: “Handover”',
    },
  ]);
});

it('applies concurrent calls with one idempotencyKey once', async () => {
  const request = { idempotencyKey: randomUUID() };

  await Promise.all([fixture.addAdjustment(45, request), fixture.addAdjustment(45, request)]);

  expect(await fixture.readLine()).toMatchObject({ adjustmentMin: 45 });
});

it('deducts down to 0 payable minutes and no further', async () => {
  await fixture.addAdjustment(-510);

  await expect(fixture.addAdjustment(-1)).toBeRefused('negative_total');
});

it('refuses an approved line and leaves it unchanged', async () => {
  await fixture.approveLines();
  const approvedLine = await fixture.readLine();

  await expect(fixture.addAdjustment(30)).toBeRefused('line_locked');
  expect(await fixture.readLine()).toEqual(approvedLine);
});

it('refuses an open line', async () => {
  const { id: lineId } = await fixture.seedLine({ isOpen: true });

  await expect(fixture.addAdjustment(30, { lineId })).toBeRefused('line_open');
});

it.each([
  ['reason', ' \n'],
  ['adjustmentMin', 0],
  ['adjustmentMin', 1.5],
  ['adjustmentMin', 3601],
])('refuses %s %j', async (field, value) => {
  await expect(fixture.addAdjustment(30, { [field]: value })).toBeRefused('invalid_input', {
    field,
  });
});
