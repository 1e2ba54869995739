import { buildTestLocation, parseTestTime } from '@dutymark/domain/testing';

import { addNote, confirmClockOut } from '../support/clockScreen';
import { expect, test } from '../support/fixtures';

test('an admin rejects a report of poor accuracy', async ({ agency, openPhone }) => {
  await agency.seedShift();
  const phone = await openPhone(agency.worker, {
    location: { ...buildTestLocation(60), accuracyM: 180 },
  });
  await expect(phone.getText('Weak location signal')).toBeVisible();
  await phone.pressButton('I’m here but can’t clock in');
  await expect(phone.getText('Report sent to your agency')).toBeVisible();

  const adminPhone = await openPhone(agency.owner);
  await adminPhone.pressButton(/^Amara Obi/);
  await expect(adminPhone.getText('Last location: 60 m from the site, ±180 m')).toBeVisible();
  await adminPhone.pressButton('Reject');
  await adminPhone.fillField('Reason', 'Nobody arrived.');
  await adminPhone.pressButton('Reject report');

  await expect(adminPhone.getText('Rejected by Priya Nair')).toBeVisible();
  await expect(phone.getText('Report sent to your agency')).toBeHidden();
});

test('an offline report and its note arrive after the shift is missed', async ({
  agency,
  openPhone,
  server,
}) => {
  await agency.seedShift();
  const phone = await openPhone(agency.worker);
  await expect(phone.getButton('Clock in')).toBeEnabled();
  await phone.setState({ isOnline: false });
  await expect(phone.getText('Connect to clock in.')).toBeVisible();
  await phone.pressButton('I’m here but can’t clock in');
  await phone.pressButton(/^Shift notes/);
  await addNote(phone, 'No signal in the building.');

  await server.setTime('2027-01-12T18:00');
  await server.runJobs();
  await phone.setState({ isOnline: true });

  await expect.poll(() => agency.readCollection('shiftNotes')).toHaveLength(1);
  expect(await agency.readCollection('attendanceReports')).toMatchObject([
    { type: 'in', cause: 'offline' },
  ]);
  expect(await agency.readCollection('timesheetLines')).toMatchObject([{ verifiedMin: 0 }]);
});

test('offers a report when a clock-out cannot reach the server', async ({ agency, openPhone }) => {
  await agency.clockIn((await agency.seedShift()).id);
  const phone = await openPhone(agency.worker);
  await phone.page.route('**/clockOut', (route) => route.abort());
  await confirmClockOut(phone);

  await phone.pressButton('I’ve finished but can’t clock out');

  await expect(phone.getText('Report sent to your agency')).toBeVisible();
  expect(await agency.readCollection('attendanceReports')).toMatchObject([
    { type: 'out', distanceM: expect.closeTo(80) },
  ]);
});

test('reports the next shift while the previous one cannot close', async ({
  agency,
  openPhone,
  server,
}) => {
  const firstShift = await agency.seedShift();
  const nextShift = await agency.seedShift({
    startAt: firstShift.endAt,
    endAt: parseTestTime('2027-01-13T06:00'),
  });
  await agency.clockIn(firstShift.id);
  await server.setTime('2027-01-12T17:30');
  const phone = await openPhone(agency.worker);
  await phone.page.waitForFunction(() => JSON.stringify(localStorage).includes('radiusM'));

  await phone.setState({ isOnline: false });
  await phone.restartApp();
  await phone.pressButton('I’ve finished but can’t clock out');
  await phone.pressButton('I’m here but can’t clock in');
  await phone.setState({ isOnline: true });

  await expect(phone.getButton('Clock out')).toBeEnabled();
  await expect
    .poll(() => agency.readDocument('shifts', nextShift.id))
    .toMatchObject({ hasAttendanceReport: true });
});
