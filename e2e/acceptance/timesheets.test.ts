import { expect, test } from '../support/fixtures';
import {
  adjustLine,
  approveLines,
  readSharedRows,
  seedClosedShifts,
  selectPeriod,
} from '../support/timesheets';

let phone;
test.beforeEach(async ({ agency, openPhone }) => {
  phone = await openPhone(agency.owner);
  await phone.openTab('Timesheets');
});

test('acceptance check 9: 510 verified minutes, a required reason and the CSV line', async ({
  agency,
  server,
}) => {
  const shiftId = await agency.createShift();
  await server.setTime('2027-01-12T09:00');
  await agency.clockIn(shiftId);
  await server.setTime('2027-01-12T17:30');
  await agency.clockOut(shiftId);

  await expect(phone.getByRole('group', 'Verified 8h 30m')).toBeVisible();
  await phone.pressButton(/^Amara Obi/);
  await expect(phone.getText('510 verified minutes')).toBeVisible();

  await phone.pressButton('Add adjustment');
  await phone.getByRole('radio', 'Deduct time').click();
  await phone.getField('Minutes').pressSequentially('30');
  await phone.pressButton('Save adjustment');
  await expect(phone.getText('Enter a reason.')).toBeVisible();
  expect(await agency.readCollection('adjustments')).toEqual([]);

  await phone.fillField('Reason', 'Long lunch');
  await phone.pressButton('Save adjustment');
  await expect(phone.getByRole('dialog', 'Add adjustment')).toBeHidden();
  await phone.pressButton('Back');
  await phone.pressButton('Export');
  await phone.pressButton(/^Timesheet CSV/);
  expect(await readSharedRows(phone)).toEqual([
    'Amara Obi,Oak House,2027-01-12,2027-01-12 09:00,2027-01-12 17:30,2027-01-12 09:00,2027-01-12 17:30,8.50,-30,Long lunch,',
  ]);
});

test('keeps a deactivated worker in the filter, the total and the CSV', async ({ agency }) => {
  const member = await agency.seedMember({ name: 'Jon Park' });
  await seedClosedShifts(agency, [{ member }, { verifiedMin: 500 }]);
  await agency.callAs(agency.owner, 'deactivateMember', { userId: member.userId });

  await phone.pressButton('All staff');
  await phone.getByRole('radio', 'Jon Park Deactivated').click();
  await expect(phone.getByRole('group', 'Payable 8h')).toBeVisible();
  await phone.pressButton('Export');
  await phone.pressButton(/^Timesheet CSV/);

  expect(await readSharedRows(phone)).toEqual([expect.stringMatching(/^Jon Park,.*,8\.00,/)]);
});

test('does not approve a line that changes during the confirmation', async ({ agency }) => {
  const [lineId] = await seedClosedShifts(agency, [{}, { localStart: '2027-01-11T18:00' }]);
  await phone.pressButton('Approve 2 with no flags');
  await adjustLine(agency, { lineId, adjustmentMin: 120, reason: 'Overtime' });

  await phone.answerDialog('Approve');

  await expect(phone.getText(/^Skipped 1 line/)).toBeVisible();
  expect(await agency.readDocument('timesheetLines', lineId)).toMatchObject({ status: 'draft' });
});

test('adds a correction of a paid week to the current week', async ({ agency }) => {
  await approveLines(agency, await seedClosedShifts(agency, [{ localStart: '2027-01-05T09:00' }]));
  await phone.pressButton('Previous period');
  await phone.pressButton(/^Amara Obi/);

  await phone.pressButton('Add correction');
  await phone.fillField('Hours', '1');
  await phone.fillField('Reason', 'Training');
  await phone.pressButton('Save correction');
  await expect(phone.getByRole('dialog', 'Add correction')).toBeHidden();
  await phone.pressButton('Back');

  await expect(phone.getByRole('group', 'Payable 8h')).toBeVisible();
  await phone.pressButton('Next period');
  await expect(phone.getByRole('group', 'Payable 1h')).toBeVisible();
});

test('remembers a custom period after a restart', async () => {
  await selectPeriod(phone, 'Custom dates');
  await phone.pickDate('First day', '2027-01-07');
  await phone.pickDate('Last day', '2027-01-20');
  await phone.pressButton('Show period');
  await phone.page.waitForFunction(() => JSON.stringify(localStorage).includes('payPeriod'));

  await phone.restartApp();
  await phone.openTab('Timesheets');

  await expect(phone.getButton('Change period, 7 – 20 January')).toBeVisible();
});
