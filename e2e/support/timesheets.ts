import { randomUUID } from 'node:crypto';

import { addDays, buildTimesheetLine, MINUTE_MS } from '@dutymark/domain';
import { buildTestShift, parseTestTime } from '@dutymark/domain/testing';
import { expect } from '@playwright/test';
import { chunk } from 'es-toolkit';

import { addWriteTime } from '../../backend/src/platform/addWriteTime';

function buildClosedShift(
  agency,
  {
    member = agency.worker,
    site = agency.site,
    localStart = '2027-01-11T09:00',
    scheduledMin = 480,
    verifiedMin = scheduledMin,
    ...overrides
  },
) {
  const startAt = parseTestTime(localStart);
  const outcome = overrides.flags?.includes('missed')
    ? { status: 'missed' }
    : { status: 'completed', clockInAt: startAt, clockOutAt: startAt + verifiedMin * MINUTE_MS };
  return buildTestShift({
    id: randomUUID(),
    agencyId: agency.id,
    staffUserId: member.userId,
    staffName: member.name,
    siteId: site.id,
    siteName: site.name,
    assignedAt: 0,
    startAt,
    endAt: startAt + scheduledMin * MINUTE_MS,
    ...outcome,
    ...overrides,
  });
}

/**
 * Seeds a closed shift with its draft line for each entry and returns the shift ids.
 * By default: the worker at Oak House on Monday 11 January, 09:00 to 17:00.
 */
export async function seedClosedShifts(agency, entries) {
  const shifts = entries.map((entry) => buildClosedShift(agency, entry));
  for (const batchShifts of chunk(shifts, 250)) {
    const batch = agency.dependencies.firestore.batch();
    for (const shift of batchShifts) {
      batch.set(agency.collections.shifts.doc(shift.id), addWriteTime(shift));
      batch.set(
        agency.collections.timesheetLines.doc(shift.id),
        addWriteTime(buildTimesheetLine(shift)),
      );
    }
    await batch.commit();
  }
  return shifts.map(({ id }) => id);
}

/** Seeds 1,700 lines in December 2026: 20 days for each of 85 workers, one of whom is always late. */
export function seedLargeMonth(agency) {
  const entries = Array.from({ length: 1700 }, (_, index) => {
    const workerIndex = index % 85;
    return {
      member: { userId: `worker-${workerIndex}`, name: `Worker ${workerIndex + 10}` },
      localStart: `${addDays('2026-12-01', Math.floor(index / 85))}T09:00`,
      verifiedMin: 481,
      flags: workerIndex === 0 ? ['late'] : [],
    };
  });
  return seedClosedShifts(agency, entries);
}

export function approveLines(agency, lineIds) {
  return agency.callAs(agency.owner, 'approveTimesheetLines', { lineIds });
}

export function adjustLine(agency, request, callableName = 'addAdjustment') {
  return agency.callAs(agency.owner, callableName, { idempotencyKey: randomUUID(), ...request });
}

/** Enters a shift on 7 January, adjusts its draft line to 3 hours and returns the line's id. */
export async function createBackdatedLine(agency) {
  const lineId = await agency.createShift({
    localStart: '2027-01-07T18:00',
    localEnd: '2027-01-07T21:00',
  });
  await adjustLine(agency, { lineId, adjustmentMin: 180, reason: 'Cover arranged by phone' });
  return lineId;
}

/** Approves 8 hours in each of last week and this week, then exports last week's payroll. */
export async function seedExportedWeek(agency) {
  await approveLines(
    agency,
    await seedClosedShifts(agency, [{ localStart: '2027-01-05T09:00' }, {}]),
  );
  const period = { fromDate: '2027-01-04', toDate: '2027-01-10' };
  await agency.callAs(agency.owner, 'exportPayrollSummary', period);
}

export function requestTime(agency, request, member = agency.worker) {
  return agency.callAs(member, 'createTimeRequest', { idempotencyKey: randomUUID(), ...request });
}

export async function selectPeriod(phone, label) {
  const sheet = phone.getByRole('dialog', 'Period');
  await phone.pressButton(/^Change period/);
  await sheet.getByText(label, { exact: true }).click();
  await expect(sheet).toBeHidden();
}

/** Waits for the shared file at `fileIndex` and returns its rows without the header. */
export async function readSharedRows(phone, fileIndex = 0) {
  await expect.poll(async () => (await phone.getState()).sharedFiles).toHaveLength(fileIndex + 1);
  const { csv } = (await phone.getState()).sharedFiles[fileIndex];
  return csv.split('\r\n').slice(1, -1);
}
