import { TEST_NOW } from '@dutymark/domain/testing';

import { createClockFixture } from './testing/createClockFixture';

let fixture;
let report;
beforeEach(async () => {
  fixture = await createClockFixture();
  ({ report } = await fixture.createReport());
});

it('keeps the report with its rejection and unlocks the shift', async () => {
  await fixture.rejectReport(report.id);

  expect(await fixture.readDocument('attendanceReports', report.id)).toEqual({
    ...report,
    rejection: { reason: 'Nobody arrived.', authorName: 'Priya Nair', rejectedAt: TEST_NOW },
  });
  expect(await fixture.readShift()).toMatchObject({ hasAttendanceReport: false });
});

it('tells the worker once for concurrent calls', async () => {
  await Promise.all([fixture.rejectReport(report.id), fixture.rejectReport(report.id)]);

  const messages = await fixture.readCollection('messages');
  expect(messages.filter(({ topic }) => topic === 'report_rejection')).toMatchObject([
    { toUserId: fixture.worker.userId, body: expect.stringContaining('Nobody arrived.') },
  ]);
});

it('keeps the shift locked while another report is unrejected', async () => {
  await fixture.createReport({ type: 'out' });

  await fixture.rejectReport(report.id);

  expect(await fixture.readShift()).toMatchObject({ hasAttendanceReport: true });
});

it('requires a reason', async () => {
  await expect(fixture.rejectReport(report.id, ' ')).toBeRefused('invalid_input', {
    field: 'reason',
  });
});

it('refuses an absence report', async () => {
  await fixture.collections.attendanceReports.doc(report.id).update({ type: 'absence' });

  await expect(fixture.rejectReport(report.id)).toBeRefused('invalid_input', { field: 'reportId' });
});
