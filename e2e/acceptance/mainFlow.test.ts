import { confirmClockOut, setDeviceTime } from '../support/clockScreen';
import { expect, test } from '../support/fixtures';

const PASSWORD = 'a-long-password';

async function registerAgency(phone) {
  await phone.pressButton(/^Run an agency/);
  await phone.fillField('Agency name', 'Harbour Care');
  await phone.fillField('Your name', 'Priya Nair');
  await phone.fillField('Email', 'priya@example.com');
  await phone.fillField('Password', PASSWORD);
  await phone.pressButton('Start free trial');
}

async function addSite(phone) {
  await phone.pressButton('Add a site');
  await phone.fillField('Name', 'Oak House');
  await phone.fillField('Address', 'mill lane');
  await phone.pressButton(/^14 Mill Lane/);
  await phone.pressButton('Save site');
}

async function createUnassignedShift(phone) {
  await phone.pressButton('Create a shift');
  await phone.pickTime('Start', '09:00');
  await phone.pickTime('End', '17:30');
  await phone.pressButton('Create shift');
}

async function inviteWorker(phone) {
  await phone.pressButton('Invite staff');
  await phone.fillField('Name', 'Şule Öztürk');
  await phone.fillField('Email', 'Sule@Example.com ');
  await phone.pressButton('Send invite');
  await phone.pressButton('Share link');
  await phone.pressButton('Done');
  return (await phone.getState()).sharedTexts[0].match(/http\S+/)[0];
}

test('runs from registration to an exported timesheet through the UI alone', async ({
  openPhone,
  server,
}) => {
  const adminPhone = await openPhone();
  await registerAgency(adminPhone);
  await addSite(adminPhone);
  await createUnassignedShift(adminPhone);
  const inviteUrl = await inviteWorker(adminPhone);
  await adminPhone.pressButton(/^Assign /);
  await adminPhone.getByRole('radio', /^Şule Öztürk/).click();
  await adminPhone.pressButton('Done');

  const workerPhone = await openPhone(null, { incomingUrl: inviteUrl });
  await workerPhone.fillField('Choose a password', PASSWORD);
  await workerPhone.pressButton('Accept invite');
  await setDeviceTime(workerPhone, '2027-01-12T09:00');
  await server.setTime('2027-01-12T09:00');
  await workerPhone.pressButton('Clock in');
  await expect(adminPhone.getByRole('heading', 'Clocked in · 1')).toBeVisible();

  await setDeviceTime(workerPhone, '2027-01-12T17:30');
  await server.setTime('2027-01-12T17:30');
  await confirmClockOut(workerPhone);
  await expect(adminPhone.getByRole('heading', 'Completed · 1')).toBeVisible();

  await adminPhone.openTab('Timesheets');
  await adminPhone.pressButton('Export');
  await adminPhone.pressButton(/^Timesheet CSV/);
  await expect
    .poll(async () => (await adminPhone.getState()).sharedFiles[0]?.csv)
    .toBe(
      '\uFEFFStaff,Site,Date,Scheduled start,Scheduled end,Clock-in,Clock-out,Verified hours,Adjustment (min),Reason,Flags\r\n' +
        'Şule Öztürk,Oak House,2027-01-12,2027-01-12 09:00,2027-01-12 17:30,2027-01-12 09:00,2027-01-12 17:30,8.50,0,,\r\n',
    );
});
