import { randomUUID } from 'node:crypto';

import { UNASSIGNED_FIELDS } from '@dutymark/domain/testing';

import { openShiftDetail, seedNamedShift } from '../support/dashboard';
import { expect, test } from '../support/fixtures';

test('shows a completed shift’s times, markers, trail and full records', async ({
  agency,
  openPhone,
  server,
}) => {
  const { id: shiftId } = await agency.seedShift();
  const { clockEvent } = await agency.clockIn(shiftId);
  await server.setTime('2027-01-12T10:31');
  const note = { shiftId, clientId: randomUUID(), text: 'Side gate is stiff.', deviceTime: 0 };
  await agency.callAs(agency.worker, 'addNote', note);
  await server.setTime('2027-01-12T17:30');
  await agency.clockOut(shiftId, { distanceM: 302 });
  const phone = await openPhone(agency.owner);

  await openShiftDetail(phone);

  await expect(phone.getByRole('group', 'Verified 8h 40m')).toBeVisible();
  await expect(phone.page.getByText(/^(In|Out)$/)).toHaveCount(2);
  await expect(phone.getText('Records intact')).toBeVisible();
  await expect(phone.getText(/from site|Side gate/)).toHaveText([
    '80 m from site · ±9 m · Pixel 8 51.46282, −2.60180',
    'Side gate is stiff.',
    '302 m from site · ±9 m · Pixel 8 51.46482, −2.60180',
  ]);
  await phone.pressButton(/^Clocked in/);
  await expect(phone.getByRole('dialog', 'Clocked in')).toContainText(clockEvent.hash);
});

for (const [change, alterEvent] of Object.entries({
  edited: (reference) => reference.update({ distanceM: 1 }),
  removed: (reference) => reference.delete(),
})) {
  test(`reports an event that was ${change} in the database`, async ({ agency, openPhone }) => {
    const { clockEvent } = await agency.clockIn((await agency.seedShift()).id);
    const phone = await openPhone(agency.owner);
    await openShiftDetail(phone);
    await expect(phone.getText('Records intact')).toBeVisible();

    await alterEvent(agency.collections.clockEvents.doc(clockEvent.id));

    await expect(phone.getText('Records changed')).toBeVisible();
  });
}

test('shows a worker the instructions of a stored shift offline', async ({ agency, openPhone }) => {
  await seedNamedShift(agency, 'Amara Obi', '14T09:00', '14T17:00', {
    instructions: 'Use the side gate.',
  });
  const phone = await openPhone(agency.worker);
  await expect(phone.getButton(/Oak House/).first()).toBeVisible();
  await phone.setState({ isOnline: false });

  await openShiftDetail(phone, /Oak House/);

  await expect(phone.getText('Use the side gate.')).toBeVisible();
  await expect(phone.getButton('Shift actions')).toBeHidden();
});

test('tells a worker when the open shift stops being theirs', async ({ agency, openPhone }) => {
  const shift = await seedNamedShift(agency, 'Amara Obi', '14T09:00', '14T17:00');
  const phone = await openPhone(agency.worker);
  await openShiftDetail(phone, /Oak House/);

  await agency.collections.shifts.doc(shift.id).update(UNASSIGNED_FIELDS);

  await expect(phone.getText('Shift no longer available')).toBeVisible();
});

test('offers a call and a reassignment for a late shift', async ({ agency, openPhone }) => {
  await seedNamedShift(agency, 'Amara Obi', '08:00', '16:00');
  const phone = await openPhone(agency.owner);

  await openShiftDetail(phone);

  await expect(phone.getButton('Call Amara Obi')).toBeVisible();
  await expect(phone.getButton('Find cover')).toBeVisible();
});

test('links to the notes of a shift whose report was rejected', async ({ agency, openPhone }) => {
  const { id: shiftId } = await agency.seedShift({ hasAttendanceReport: true });
  const note = { shiftId, clientId: randomUUID(), text: 'Handover done.', deviceTime: 0 };
  await agency.callAs(agency.worker, 'addNote', note);
  await agency.collections.shifts.doc(shiftId).update({ hasAttendanceReport: false });
  const phone = await openPhone(agency.owner);

  await openShiftDetail(phone);

  await expect(phone.getButton('Notes')).toBeVisible();
});

test('states that a missed shift pays nothing before its approval', async ({
  agency,
  openPhone,
  server,
}) => {
  await agency.seedShift();
  await server.setTime('2027-01-12T17:31');
  await server.runJobs();
  const phone = await openPhone(agency.owner);

  await openShiftDetail(phone);

  await expect(phone.getByRole('group', 'Verified 0h')).toBeVisible();
  await expect(phone.getButton('Approve 0h')).toBeVisible();
});

test('marks a withdrawn absence report', async ({ agency, openPhone }) => {
  const { id: shiftId } = await agency.seedShift();
  await agency.callAs(agency.worker, 'reportAbsence', { shiftId, reason: 'No transport' });
  await agency.callAs(agency.worker, 'withdrawAbsence', { shiftId });
  const phone = await openPhone(agency.owner);

  await openShiftDetail(phone);

  await expect(phone.getText('Withdrawn')).toBeVisible();
});
