import { randomUUID } from 'node:crypto';

import { parseTestTime } from '@dutymark/domain/testing';

import { createTestAgency } from './createTestAgency';

const SHIFT_WEEK = { fromDate: '2027-01-11', toDate: '2027-01-17' };

/** Seeds a completed 510-minute shift on 12 January 2027 and sets the clock to 20 January. */
export async function createPayrollFixture() {
  const fixture = await createTestAgency();
  const { callAs, owner, worker } = fixture;
  const { id: shiftId } = await fixture.seedShift({ status: 'completed' });
  await fixture.seedLine({ id: shiftId });
  fixture.setNow(parseTestTime('2027-01-20T10:00'));

  const buildAdjustment = (adjustmentMin, overrides) => ({
    idempotencyKey: randomUUID(),
    lineId: shiftId,
    adjustmentMin,
    reason: 'Handover',
    ...overrides,
  });

  return {
    ...fixture,
    shiftId,
    readLine: (lineId = shiftId) => fixture.readDocument('timesheetLines', lineId),
    approveLines: (overrides = {}) =>
      callAs(owner, 'approveTimesheetLines', { lineIds: [shiftId], ...overrides }),
    addAdjustment: (adjustmentMin, overrides = {}) =>
      callAs(owner, 'addAdjustment', buildAdjustment(adjustmentMin, overrides)),
    addCorrection: (adjustmentMin, overrides = {}) =>
      callAs(owner, 'createCorrectionLine', buildAdjustment(adjustmentMin, overrides)),
    requestTime: (claimedMin, overrides = {}, member = worker) =>
      callAs(member, 'createTimeRequest', {
        idempotencyKey: randomUUID(),
        shiftId,
        claimedMin,
        reason: 'Relief was late',
        ...overrides,
      }),
    exportCsv: (callableName, overrides = {}) =>
      callAs(owner, callableName, { ...SHIFT_WEEK, ...overrides }),
  };
}
