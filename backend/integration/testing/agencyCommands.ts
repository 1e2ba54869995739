import { randomUUID } from 'node:crypto';

import { getLocalDateTime, HOUR_MS, isShiftPending } from '@dutymark/domain';
import { buildTestLocation, TEST_DEVICE, TEST_TIMEZONE } from '@dutymark/domain/testing';
import fc from 'fast-check';

import { runScheduledJobs } from '../../src/jobs/runScheduledJobs';
import { exportNextSummary } from './summaryInvariants';

// A command is `(model, parameters) => Promise`. `model` holds the fixture, the current time, the
// ids in creation order, and the shifts and lines that were stored after the previous command.

function selectItem(items, index) {
  return items[index % items.length];
}

function callAsOwner({ fixture }, name, request) {
  return fixture.callAs(fixture.owner, name, { idempotencyKey: randomUUID(), ...request });
}

function buildTimes({ now }, { startOffsetHours, durationHours }) {
  const startAt = now + startOffsetHours * HOUR_MS;
  return {
    localStart: getLocalDateTime(startAt, TEST_TIMEZONE),
    localEnd: getLocalDateTime(startAt + durationHours * HOUR_MS, TEST_TIMEZONE),
  };
}

function recordClockEvent({ fixture, now }, name, shift) {
  const request = {
    shiftId: shift?.id,
    deviceTime: now,
    location: buildTestLocation(80),
    device: TEST_DEVICE,
  };
  return fixture.callAs({ userId: shift?.staffUserId ?? fixture.worker.userId }, name, request);
}

function adjustLine(model, name, lines, { index, adjustmentMin }) {
  return callAsOwner(model, name, {
    lineId: selectItem(lines, index)?.id,
    adjustmentMin,
    reason: 'Agreed',
  });
}

export const COMMANDS = {
  async advanceTime(model, { elapsedMs }) {
    model.now += elapsedMs;
    model.fixture.setNow(model.now);
  },
  async createShift(model, parameters) {
    const { shiftIds } = await callAsOwner(model, 'createShifts', {
      siteId: model.fixture.site.id,
      staffUserId: selectItem(model.userIds, parameters.userIndex),
      unpaidBreakMin: parameters.unpaidBreakMin,
      ...buildTimes(model, parameters),
    });
    model.shiftIds.push(...shiftIds);
  },
  updateShift(model, parameters) {
    // Most shifts are locked, so a pending one has priority.
    const pendingShift = model.shifts.find((shift) => isShiftPending(shift, model.now));
    return callAsOwner(model, 'updateShift', {
      shiftId: pendingShift?.id ?? selectItem(model.shiftIds, parameters.index),
      assignment: { staffUserId: selectItem(model.userIds, parameters.userIndex) },
      times: buildTimes(model, parameters),
    });
  },
  cancelShift: (model, { index }) =>
    callAsOwner(model, 'cancelShift', { shiftId: selectItem(model.shiftIds, index) }),
  clockIn(model, { index }) {
    const currentShifts = model.shifts.filter(
      ({ startAt, endAt }) => startAt <= model.now && model.now < endAt,
    );
    return recordClockEvent(model, 'clockIn', selectItem(currentShifts, index));
  },
  clockOut(model, { index }) {
    const startedShifts = model.shifts.filter(({ clockInAt }) => clockInAt !== null);
    return recordClockEvent(model, 'clockOut', selectItem(startedShifts, index));
  },
  runJobs: ({ fixture }) => runScheduledJobs(fixture.dependencies),
  async inviteMember(model) {
    const email = `invitee-${model.userIds.length}@example.com`;
    const { userId } = await callAsOwner(model, 'createInvite', { name: 'Invitee', email });
    model.userIds.push(userId);
  },
  deactivateMember: (model, { userIndex }) =>
    callAsOwner(model, 'deactivateMember', { userId: selectItem(model.userIds, userIndex) }),
  reactivateMember: (model, { userIndex }) =>
    callAsOwner(model, 'reactivateMember', { userId: selectItem(model.userIds, userIndex) }),
  addAdjustment: (model, parameters) => adjustLine(model, 'addAdjustment', model.lines, parameters),
  createCorrectionLine: (model, parameters) =>
    adjustLine(
      model,
      'createCorrectionLine',
      model.lines.filter(({ status }) => status === 'approved'),
      parameters,
    ),
  approveLine: (model, { index }) =>
    callAsOwner(model, 'approveTimesheetLines', { lineIds: [selectItem(model.lines, index)?.id] }),
  exportPayrollSummary: (model, { endOffsetDays }) =>
    exportNextSummary(model, 'exportPayrollSummary', endOffsetDays),
  exportSiteSummary: (model) => exportNextSummary(model, 'exportSiteSummary', -1),
};

export const commandArbitrary = fc.record({
  // The commands that create clock records are repeated, so that most sequences contain some.
  name: fc.oneof(
    fc.constantFrom(...Object.keys(COMMANDS)),
    fc.constantFrom('createShift', 'clockIn', 'advanceTime', 'clockOut'),
  ),
  index: fc.nat(100),
  userIndex: fc.nat(100),
  startOffsetHours: fc.constantFrom(-30, -9, -1, 0, 0, 1, 3),
  durationHours: fc.integer({ min: 1, max: 8 }),
  unpaidBreakMin: fc.constantFrom(0, 30),
  elapsedMs: fc.integer({ min: 1, max: 8 * HOUR_MS }),
  adjustmentMin: fc.integer({ min: -200, max: 200 }),
  endOffsetDays: fc.integer({ min: -2, max: 1 }),
});
