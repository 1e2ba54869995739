import { TEST_NOW } from '@dutymark/domain/testing';
import { sortBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { createTestAgency } from '../src/testing/createTestAgency';
import { commandArbitrary, COMMANDS } from './testing/agencyCommands';
import { getOutcome } from './testing/prepareScenario';
import {
  assertMinutesExportedOnce,
  assertSummariesUnchanged,
  exportNextSummary,
} from './testing/summaryInvariants';

const SEAT_LIMIT = 3;

async function assertChainsVerify({ callAs, owner }, events) {
  for (const staffUserId of new Set(events.map((event) => event.staffUserId))) {
    const eventCount = events.filter((event) => event.staffUserId === staffUserId).length;
    expect(await callAs(owner, 'verifyAuditChain', { staffUserId })).toMatchObject({
      isValid: true,
      eventCount,
    });
  }
}

function assertNoOverlap(shifts) {
  const assignedShifts = shifts.filter(
    ({ staffUserId, status }) => staffUserId && status !== 'cancelled',
  );
  for (const shift of assignedShifts) {
    const overlappingShifts = assignedShifts.filter(
      ({ staffUserId, startAt, endAt }) =>
        staffUserId === shift.staffUserId && startAt < shift.endAt && shift.startAt < endAt,
    );
    expect(overlappingShifts).toEqual([shift]);
  }
}

function assertSeatsWithinLimit(members) {
  const schedulableMembers = members.filter(
    ({ role, status }) => role === 'staff' && status !== 'deactivated',
  );
  expect(schedulableMembers.length).toBeLessThanOrEqual(SEAT_LIMIT);
}

function assertApprovedLinesUnchanged(previousLines, lines) {
  expect(lines).toEqual(
    expect.arrayContaining(previousLines.filter(({ status }) => status === 'approved')),
  );
}

function assertMinutesMatchRecords(lines, events, adjustments) {
  for (const line of lines) {
    const findEvent = (type) =>
      events.find((event) => event.shiftId === line.id && event.type === type);
    const elapsedMs = findEvent('out')
      ? findEvent('out').serverTime - findEvent('in').serverTime
      : 0;
    const lineAdjustments = adjustments.filter(({ lineId }) => lineId === line.id);
    const shiftLines = lines.filter(({ shiftId }) => shiftId === line.shiftId);

    expect(line.verifiedMin).toBe(Math.floor(elapsedMs / 60_000));
    expect(line.adjustmentMin).toBe(sumBy(lineAdjustments, ({ adjustmentMin }) => adjustmentMin));
    expect(
      sumBy(shiftLines, ({ verifiedMin, adjustmentMin }) => verifiedMin + adjustmentMin),
    ).toBeGreaterThanOrEqual(0);
  }
}

async function assertInvariants(model) {
  const collectionNames = ['shifts', 'timesheetLines', 'clockEvents', 'adjustments', 'memberships'];
  const [shifts, lines, events, adjustments, members] = await Promise.all(
    collectionNames.map(model.fixture.readCollection),
  );

  await assertChainsVerify(model.fixture, events);
  assertNoOverlap(shifts);
  assertSeatsWithinLimit(members);
  assertApprovedLinesUnchanged(model.lines, lines);
  assertMinutesMatchRecords(lines, events, adjustments);
  return { shifts, lines };
}

async function createModel() {
  const fixture = await createTestAgency({
    status: 'active',
    seatLimit: SEAT_LIMIT,
    nextActionAt: null,
  });
  const userIds = [fixture.worker.userId, (await fixture.seedMember()).userId];
  return { fixture, now: TEST_NOW, userIds, shiftIds: [], shifts: [], lines: [], summaries: [] };
}

it('keeps its invariants after each step of random command sequences', async () => {
  const acceptedCommandNames = new Set();
  const carriedLines = [];

  async function runSequence(commands, isClosedEarly) {
    const model = await createModel();
    // Few sequences would otherwise clock in on a closed date.
    if (isClosedEarly) {
      await exportNextSummary(model, 'exportPayrollSummary', 0);
    }
    for (const { name, ...parameters } of commands) {
      const outcome = await getOutcome(COMMANDS[name](model, parameters));
      expect(outcome).not.toMatch(/^internal/);
      if (outcome === 'accepted') {
        acceptedCommandNames.add(name);
      }
      // Ids are random, so creation order is what makes a seed reproducible.
      const { shifts, lines } = await assertInvariants(model);
      model.shifts = sortBy(shifts, [({ id }) => model.shiftIds.indexOf(id)]);
      model.lines = sortBy(lines, [
        ({ shiftId }) => model.shiftIds.indexOf(shiftId),
        'scheduledMin',
        'adjustmentMin',
      ]);
    }
    await assertSummariesUnchanged(model);
    await assertMinutesExportedOnce(model);
    await assertSummariesUnchanged(model);
    const finalLines = await model.fixture.readCollection('timesheetLines');
    carriedLines.push(...finalLines.filter(({ carriedToDate }) => carriedToDate));
  }

  const sequences = fc.array(commandArbitrary, { minLength: 60, maxLength: 60 });
  await fc.assert(fc.asyncProperty(sequences, fc.boolean(), runSequence), {
    seed: 1,
    numRuns: 6,
    unbiased: true,
    endOnFailure: true,
  });

  expect([...acceptedCommandNames].sort()).toEqual(Object.keys(COMMANDS).sort());
  expect(sumBy(carriedLines, ({ verifiedMin }) => verifiedMin)).toBeGreaterThan(0);
}, 300_000);
