import { buildTestLocation } from '@dutymark/domain/testing';

import { expect, test } from '../support/fixtures';
import { requestTime, seedClosedShifts } from '../support/timesheets';

async function openRequest(agency, openPhone) {
  const adminPhone = await openPhone(agency.owner);
  await adminPhone.openTab('Timesheets');
  await adminPhone.pressButton(/^Amara Obi.*Asks for/);
  return adminPhone;
}

test('pays a worker blocked by poor accuracy after one request and one approval', async ({
  agency,
  openPhone,
  server,
}) => {
  await agency.createShift();
  await server.setTime('2027-01-12T08:55');
  const phone = await openPhone(agency.worker, {
    location: { ...buildTestLocation(40), accuracyM: 350 },
  });
  await expect(phone.getText(/±350 m/).first()).toBeVisible();
  await phone.pressButton(/^I’m here but can’t clock in/);
  await expect.poll(() => agency.readCollection('attendanceReports')).toHaveLength(1);
  await phone.pressButton('Close');
  await server.setTime('2027-01-12T17:40');
  await server.runJobs();

  await phone.openTab('Hours');
  await phone.pressButton('Something wrong? Ask for a correction');
  await phone.getByRole('radio', /Oak House/).click();
  await expect(phone.getButton('Started: 08:55')).toBeVisible();
  await expect(phone.getField('Reason')).toHaveValue(/wasn’t accurate enough/);
  await phone.pressButton('Send request');
  const adminPhone = await openRequest(agency, openPhone);
  await adminPhone.pressButton('Approve 8h 35m');

  await expect(adminPhone.getButton('Approve 1 ready line')).toBeVisible();
  await expect(adminPhone.getByRole('group', 'Payable 8h 35m')).toBeVisible();
  await expect(
    phone.getButton(/\+8h 35m · Approved by Priya Nair I couldn’t clock in/),
  ).toBeVisible();
});

test('lets a worker contest an unpaid break and an admin change the hours', async ({
  agency,
  openPhone,
  server,
}) => {
  const shiftId = await agency.createShift({ unpaidBreakMin: 30 });
  await server.setTime('2027-01-12T09:00');
  await agency.clockIn(shiftId);
  await server.setTime('2027-01-12T17:30');
  await agency.clockOut(shiftId);
  const phone = await openPhone(agency.worker);
  await phone.openTab('Hours');

  await phone.pressButton(/−30 min · Unpaid break/);
  await phone.pressButton('Ask for a correction');
  await phone.fillField('Unpaid break (minutes)', '0');
  await phone.fillField('Reason', 'I worked through my break');
  await expect(phone.getByRole('group', 'You’re asking for 8h 30m')).toBeVisible();
  await phone.pressButton('Send request');
  const adminPhone = await openRequest(agency, openPhone);
  await adminPhone.pressButton('Change hours');
  await adminPhone.fillField('Minutes', '20');
  await adminPhone.fillField('Reply', 'You had ten minutes');
  await adminPhone.pressButton('Approve these hours');

  await expect(phone.getByRole('group', 'Payable 8h 20m')).toBeVisible();
  await expect(phone.getText('You had ten minutes')).toBeVisible();
});

test('requires a reply to decline and sends it to the worker', async ({ agency, openPhone }) => {
  const [shiftId] = await seedClosedShifts(agency, [{ flags: ['missed'] }]);
  await requestTime(agency, { shiftId, claimedMin: 480, reason: 'My phone was dead' });
  const adminPhone = await openRequest(agency, openPhone);

  await adminPhone.pressButton('Decline');
  await adminPhone.pressButton('Decline request');
  await expect(adminPhone.getText('Tell them why.')).toBeVisible();
  await adminPhone.fillField('Reply', 'Jon covered this shift');
  await adminPhone.pressButton('Decline request');

  const phone = await openPhone(agency.worker);
  await phone.openTab('Inbox');
  await expect(phone.getText(/pays 0h\. Priya Nair: “Jon covered this shift”/)).toBeVisible();
});
