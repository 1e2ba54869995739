import { randomUUID } from 'node:crypto';

import { sumLines } from '@dutymark/domain';

import { createPayrollFixture } from '../testing/createPayrollFixture';

let fixture;
beforeEach(async () => {
  fixture = await createPayrollFixture();
  await fixture.approveLines();
});

it('creates a draft line dated today with only the adjustment', async () => {
  const { lineId } = await fixture.addCorrection(-30);

  expect(await fixture.readLine(lineId)).toMatchObject({
    shiftId: fixture.shiftId,
    correctedLineId: fixture.shiftId,
    workDate: '2027-01-20',
    periodStart: '2027-01-18',
    scheduledMin: 0,
    verifiedMin: 0,
    adjustmentMin: -30,
    adjustmentReason: 'Handover',
    status: 'draft',
    approvedBy: null,
  });
});

it.each(['exportTimesheet', 'exportPayrollSummary', 'exportSiteSummary'])(
  'does not change the result of %s for the approved period',
  async (callableName) => {
    const paidExport = await fixture.exportCsv(callableName);

    await fixture.addCorrection(60);

    expect(await fixture.exportCsv(callableName)).toEqual(paidExport);
  },
);

it('creates one line for concurrent calls with one idempotencyKey', async () => {
  const request = { idempotencyKey: randomUUID() };

  await Promise.all([fixture.addCorrection(30, request), fixture.addCorrection(30, request)]);

  expect(await fixture.readCollection('timesheetLines')).toHaveLength(2);
});

it('applies one of two concurrent deductions that together exceed the total', async () => {
  await Promise.allSettled([fixture.addCorrection(-300), fixture.addCorrection(-300)]);

  expect(sumLines(await fixture.readCollection('timesheetLines')).payableMin).toBe(210);
});

it('limits an adjustment of a correction line by the total of the shift', async () => {
  const { lineId } = await fixture.addCorrection(-500);
  await fixture.addAdjustment(-10, { lineId });

  await expect(fixture.addAdjustment(-1, { lineId })).toBeRefused('negative_total');
});

it('refuses a draft line', async () => {
  const { id: lineId } = await fixture.seedLine();

  await expect(fixture.addCorrection(30, { lineId })).toBeRefused('line_not_approved');
});
