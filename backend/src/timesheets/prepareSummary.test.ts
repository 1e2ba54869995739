import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import { buildTestLocation, parseTestTime, TEST_DEVICE } from '@dutymark/domain/testing';
import { delay } from 'es-toolkit';

import { runScheduledJobs } from '../jobs/runScheduledJobs';
import { createPayrollFixture } from '../testing/createPayrollFixture';
import { sumPayableColumn } from './testing/sumPayableColumn';

// Today is Wednesday of WEEK_2. WEEK_1 has one approved line of 510 minutes.
const WEEK_1 = { fromDate: '2027-01-11', toDate: '2027-01-17' };
const WEEK_2 = { fromDate: '2027-01-18', toDate: '2027-01-24' };
const WEEK_3 = { fromDate: '2027-01-25', toDate: '2027-01-31' };
const WEEK_1_TIMES = { localStart: '2027-01-14T09:00', localEnd: '2027-01-14T10:00' };

let fixture;
beforeEach(async () => {
  fixture = await createPayrollFixture();
  await fixture.approveLines();
});

const exportPayroll = (request) => fixture.exportCsv('exportPayrollSummary', request);
const exportPayableMin = async (request) => sumPayableColumn(await exportPayroll(request));
const callAsOwner = (name, request) =>
  fixture.callAs(fixture.owner, name, { idempotencyKey: randomUUID(), ...request });

async function createShift(times = WEEK_1_TIMES) {
  const assignment = { siteId: fixture.site.id, staffUserId: fixture.worker.userId };
  return (await callAsOwner('createShifts', { ...assignment, ...times })).shiftIds[0];
}

function createThursdayShift() {
  return createShift({ localStart: '2027-01-21T09:00', localEnd: '2027-01-21T10:00' });
}

async function approveOneHour(lineId) {
  await fixture.addAdjustment(60, { lineId });
  await fixture.approveLines({ lineIds: [lineId] });
}

async function completeThursdayShift(shiftId) {
  const request = { shiftId, deviceTime: 0, location: buildTestLocation(80), device: TEST_DEVICE };
  fixture.setNow(parseTestTime('2027-01-21T09:00'));
  await fixture.callAs(fixture.worker, 'clockIn', request);
  fixture.setNow(parseTestTime('2027-01-21T10:00'));
  await fixture.callAs(fixture.worker, 'clockOut', request);
  await fixture.approveLines({ lineIds: [shiftId] });
}

describe('a closed period', () => {
  async function moveShiftIntoWeek() {
    const shiftId = await createThursdayShift();
    await callAsOwner('updateShift', { shiftId, times: WEEK_1_TIMES });
    return shiftId;
  }

  async function processOverdueShift() {
    const { id } = await fixture.seedShift();
    await runScheduledJobs(fixture.dependencies);
    return id;
  }

  it.each([
    ['exportPayrollSummary', 'a backdated shift', () => createShift()],
    ['exportPayrollSummary', 'a shift moved into it', moveShiftIntoWeek],
    ['exportPayrollSummary', 'a shift that the job processes late', processOverdueShift],
    ['exportSiteSummary', 'a backdated shift', () => createShift()],
  ])('keeps the result of %s and carries %s forward', async (name, _, createLine) => {
    const firstResult = await fixture.exportCsv(name, WEEK_1);

    await approveOneHour(await createLine());

    expect(await fixture.exportCsv(name, WEEK_1)).toEqual(firstResult);
    expect(sumPayableColumn(await fixture.exportCsv(name, WEEK_2))).toBe(60);
  });

  it('exports again while a later line is a draft', async () => {
    const firstResult = await exportPayroll(WEEK_1);
    await fixture.seedLine();

    expect(await exportPayroll(WEEK_1)).toEqual(firstResult);
  });

  it('blocks the next summary until its later line is approved', async () => {
    await exportPayroll(WEEK_1);
    await createShift();

    await expect(exportPayroll(WEEK_2)).toBeRefused('period_has_drafts');
  });

  it('does not block a summary by a draft on an earlier open date', async () => {
    await exportPayroll({ fromDate: '2027-01-11', toDate: '2027-01-12' });
    await exportPayroll({ fromDate: '2027-01-16', toDate: '2027-01-17' });
    await createShift();

    expect(await exportPayableMin(WEEK_2)).toBe(0);
  });

  it('keeps a carried line on its workDate in the timesheet CSV', async () => {
    await exportPayroll(WEEK_1);
    await approveOneHour(await createShift());

    expect((await fixture.exportCsv('exportTimesheet', WEEK_1)).csv).toContain(',2027-01-14,');
  });

  it('counts a line once in a month that contains both of its dates', async () => {
    await fixture.exportCsv('exportSiteSummary', WEEK_1);
    const month = { fromDate: '2027-01-01', toDate: '2027-01-31' };
    const lineId = await createShift();
    await expect(exportPayroll(month)).toBeRefused('period_has_drafts');

    await approveOneHour(lineId);

    expect(await exportPayableMin(month)).toBe(570);
  });

  it('leaves an earlier period open', async () => {
    await exportPayroll({ fromDate: '2027-01-18', toDate: '2027-01-19' });

    await approveOneHour(await createShift());

    expect(await exportPayableMin(WEEK_1)).toBe(570);
  });

  it('keeps its first record and writes no line', async () => {
    const line = await fixture.readLine();
    await exportPayroll(WEEK_1);
    fixture.setNow(parseTestTime('2027-01-21T10:00'));

    await exportPayroll(WEEK_1);

    expect(await fixture.readCollection('summaryExports')).toMatchObject([
      { ...WEEK_1, type: 'payroll', exportedAt: parseTestTime('2027-01-20T10:00') },
    ]);
    expect(await fixture.readLine()).toEqual(line);
  });
});

describe('a period that has not ended', () => {
  it('gives a preview, after which the final export has every hour', async () => {
    const shiftId = await createThursdayShift();
    const { fileName } = await exportPayroll(WEEK_2);
    await completeThursdayShift(shiftId);
    fixture.setNow(parseTestTime('2027-01-25T00:00'));

    const finalResult = await exportPayroll(WEEK_2);

    expect(fileName).toBe('preview-payroll-summary-2027-01-18-to-2027-01-24.csv');
    expect(finalResult.fileName).toBe('payroll-summary-2027-01-18-to-2027-01-24.csv');
    expect(sumPayableColumn(finalResult)).toBe(60);
  });

  it('carries later work and corrections forward once closed early', async () => {
    const shiftId = await createThursdayShift();
    const firstResult = await exportPayroll({ ...WEEK_2, isFinal: true });

    await completeThursdayShift(shiftId);
    const { lineId } = await fixture.addCorrection(-15);
    await fixture.approveLines({ lineIds: [lineId] });

    expect(await exportPayroll(WEEK_2)).toEqual(firstResult);
    expect(await exportPayableMin(WEEK_3)).toBe(45);
  });

  it('cannot be closed by a site summary', async () => {
    await expect(fixture.exportCsv('exportSiteSummary', { ...WEEK_2, isFinal: true })).toBeRefused(
      'invalid_input',
    );
  });
});

it.each([
  ['period_has_drafts', WEEK_1],
  ['export_too_large', { fromDate: '2025-01-01', toDate: '2026-12-31' }],
  ['invalid_input', { ...WEEK_3, isFinal: true }],
])('closes nothing when it refuses with %s', async (reason, request) => {
  await fixture.seedLine();

  await expect(exportPayroll(request)).toBeRefused(reason);

  expect(await fixture.readCollection('summaryExports')).toEqual([]);
});

it.each([
  ['approved', 1020],
  ['draft', 510],
])('is repeatable when a new %s line arrives just before the close', async (status, total) => {
  const { firestore } = fixture.dependencies;
  jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async (body) => {
    await fixture.seedLine({ status });
    return firestore.runTransaction(body);
  });

  expect([await exportPayableMin(WEEK_1), await exportPayableMin(WEEK_1)]).toEqual([total, total]);
});

it('counts a line once when its period closes during the approval', async () => {
  const { firestore } = fixture.dependencies;
  const approvalEvents = new EventEmitter();
  let approval;
  jest
    .spyOn(firestore, 'runTransaction')
    .mockImplementationOnce(async (closePeriod) => {
      approval = fixture.approveLines({ lineIds: [(await fixture.seedLine()).id] });
      await once(approvalEvents, 'read');
      return firestore.runTransaction(closePeriod);
    })
    .mockImplementationOnce((approveLines) =>
      firestore.runTransaction(async (transaction) => {
        const result = await approveLines(transaction);
        approvalEvents.emit('read');
        // The export finishes before this commit only if the approval holds no lock against it.
        await delay(1000);
        return result;
      }),
    );

  const exportedMin = await exportPayableMin(WEEK_1);
  await approval;

  expect(exportedMin + (await exportPayableMin(WEEK_2))).toBe(1020);
});
