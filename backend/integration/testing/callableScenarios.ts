import { randomUUID } from 'node:crypto';

import {
  buildTestLocation,
  TEST_DEVICE,
  TEST_NOW,
  UNASSIGNED_FIELDS,
} from '@dutymark/domain/testing';

const OWNER = ['owner'];
const ADMINS = ['owner', 'admin'];
const ASSIGNEE = ['worker'];
const PERIOD = { fromDate: '2027-01-11', toDate: '2027-01-17' };

async function buildShiftRequest(fixture, shiftOverrides) {
  return { shiftId: (await fixture.seedShift(shiftOverrides)).id };
}

async function buildClockRequest(fixture) {
  const reading = { deviceTime: TEST_NOW, location: buildTestLocation(80), device: TEST_DEVICE };
  return { ...(await buildShiftRequest(fixture)), ...reading };
}

async function buildRequestAfterClockIn(fixture) {
  const request = await buildClockRequest(fixture);
  await fixture.callAs(fixture.worker, 'clockIn', request);
  return request;
}

async function buildReportRequest(fixture) {
  const report = { clientId: randomUUID(), type: 'in', cause: 'no_fix', deviceTime: TEST_NOW };
  return { ...(await buildShiftRequest(fixture)), ...report, location: buildTestLocation(400) };
}

async function buildAdjustmentRequest(fixture, lineOverrides) {
  const { id } = await fixture.seedLine(lineOverrides);
  return { idempotencyKey: randomUUID(), lineId: id, adjustmentMin: -30, reason: 'Left early' };
}

async function buildTimeRequest(fixture) {
  const { id } = await fixture.seedShift({ status: 'completed' });
  await fixture.seedLine({ id });
  return { idempotencyKey: randomUUID(), shiftId: id, claimedMin: 540, reason: 'Stayed late' };
}

async function buildMemberRequest(fixture, memberOverrides) {
  return { userId: (await fixture.seedMember(memberOverrides)).userId };
}

/** Each entry is `[callers, buildRequest]`: who may call, and a request that succeeds. */
const BLOCKED_WHEN_READ_ONLY = {
  addAdjustment: [ADMINS, buildAdjustmentRequest],
  approveTimesheetLines: [
    ADMINS,
    async (fixture) => {
      const { id, revision } = await fixture.seedLine();
      return { lineIds: [id], expectedRevisions: { [id]: revision } };
    },
  ],
  archiveSite: [ADMINS, ({ site }) => ({ siteId: site.id })],
  cancelShift: [ADMINS, buildShiftRequest],
  changeMemberRole: [ADMINS, ({ worker }) => ({ userId: worker.userId, role: 'admin' })],
  claimShift: [
    ['worker', 'colleague'],
    (fixture) => buildShiftRequest(fixture, { ...UNASSIGNED_FIELDS, isOffered: true }),
  ],
  clockIn: [ASSIGNEE, buildClockRequest],
  copyWeek: [
    ADMINS,
    async (fixture) => {
      await fixture.seedShift();
      return { sourceWeekStart: '2027-01-11', targetWeekStart: '2027-01-18', isDryRun: false };
    },
  ],
  createCorrectionLine: [
    ADMINS,
    (fixture) => buildAdjustmentRequest(fixture, { status: 'approved' }),
  ],
  createInvite: [
    ADMINS,
    () => ({ email: 'ana@example.com', name: 'Ana', role: 'staff', phone: '', payrollId: '' }),
  ],
  createShifts: [
    ADMINS,
    ({ site, worker }) => ({
      idempotencyKey: randomUUID(),
      siteId: site.id,
      staffUserId: worker.userId,
      localStart: '2027-01-13T09:00',
      localEnd: '2027-01-13T17:00',
      weekCount: 2,
      weekdays: [3],
      instructions: 'Side door',
      unpaidBreakMin: 30,
    }),
  ],
  createTimeRequest: [ASSIGNEE, buildTimeRequest],
  importStaff: [ADMINS, () => ({ text: 'Ana Sousa,ana@example.com', isDryRun: false })],
  reactivateMember: [ADMINS, (fixture) => buildMemberRequest(fixture, { status: 'deactivated' })],
  rejectAttendanceReport: [
    ADMINS,
    async (fixture) => {
      const request = await buildReportRequest(fixture);
      const { report } = await fixture.callAs(fixture.worker, 'createAttendanceReport', request);
      return { reportId: report.id, reason: 'Not on site' };
    },
  ],
  reportAbsence: [
    ASSIGNEE,
    async (fixture) => ({ ...(await buildShiftRequest(fixture)), reason: 'Unwell' }),
  ],
  resendInvite: [ADMINS, (fixture) => buildMemberRequest(fixture, { status: 'invited' })],
  resolveTimeRequest: [
    ADMINS,
    async (fixture) => {
      const request = await buildTimeRequest(fixture);
      const { timeRequestId } = await fixture.callAs(fixture.worker, 'createTimeRequest', request);
      return { timeRequestId, isApproved: true, adjustmentMin: 20, reply: 'Agreed' };
    },
  ],
  restoreSite: [
    ADMINS,
    async ({ seedSite }) => ({ siteId: (await seedSite({ archived: true })).id }),
  ],
  saveSite: [
    ADMINS,
    () => ({ siteId: 'site-2', name: 'Elm', address: '3 Elm Grove', lat: 51, lng: 0, radiusM: 90 }),
  ],
  sendMessage: [
    ADMINS,
    () => ({ idempotencyKey: randomUUID(), audience: 'all_staff', body: 'Hello' }),
  ],
  updateAgency: [ADMINS, () => ({ name: 'Harbour Health' })],
  updateMember: [
    ADMINS,
    ({ worker }) => ({ userId: worker.userId, name: 'Amara O.', phone: '', payrollId: '7' }),
  ],
  updateShift: [
    ADMINS,
    async (fixture) => ({
      ...(await buildShiftRequest(fixture)),
      idempotencyKey: randomUUID(),
      assignment: { staffUserId: fixture.colleague.userId },
      times: { localStart: '2027-01-12T10:00', localEnd: '2027-01-12T18:00' },
    }),
  ],
  withdrawAbsence: [ASSIGNEE, (fixture) => buildShiftRequest(fixture, { hasAbsenceReport: true })],
};

const ALLOWED_WHEN_READ_ONLY = {
  addNote: [
    ASSIGNEE,
    async (fixture) => {
      const { shiftId, deviceTime } = await buildRequestAfterClockIn(fixture);
      return { shiftId, deviceTime, clientId: randomUUID(), text: 'Handover done' };
    },
  ],
  changeTrialTier: [OWNER, () => ({ tier: 'enterprise' })],
  clockOut: [ASSIGNEE, buildRequestAfterClockIn],
  createAttendanceReport: [ASSIGNEE, buildReportRequest],
  deactivateMember: [ADMINS, buildMemberRequest],
  exportAuditLog: [ADMINS, ({ worker }) => ({ ...PERIOD, staffUserId: worker.userId })],
  exportPayrollSummary: [ADMINS, () => ({ ...PERIOD, isFinal: true })],
  exportSiteSummary: [ADMINS, () => PERIOD],
  exportTimesheet: [ADMINS, ({ site }) => ({ ...PERIOD, siteId: site.id })],
  getManageUrl: [OWNER, () => ({})],
  refreshPlan: [ADMINS, () => ({})],
  revokeInvite: [ADMINS, (fixture) => buildMemberRequest(fixture, { status: 'invited' })],
  setAlertEmail: [ADMINS, () => ({ isEnabled: false })],
  startSubscription: [OWNER, () => ({ tier: 'enterprise' })],
  transferOwnership: [OWNER, ({ admin }) => ({ userId: admin.userId })],
  verifyAuditChain: [[...ADMINS, 'worker'], ({ worker }) => ({ staffUserId: worker.userId })],
};

export const CALLABLE_SCENARIOS = Object.entries({
  ...BLOCKED_WHEN_READ_ONLY,
  ...ALLOWED_WHEN_READ_ONLY,
}).map(([name, [callers, buildRequest]]) => ({
  name,
  callers,
  buildRequest,
  isAllowedWhenReadOnly: name in ALLOWED_WHEN_READ_ONLY,
}));
