import { postCallable } from '../../dev/emulatorApi';
import { expect, test } from '../support/fixtures';
import { openBilling } from '../support/teamSteps';

async function subscribeToMedium(phone) {
  await phone.getByRole('radio', /^Medium/).click();
  await phone.pressButton('Subscribe to Medium');
  await phone.answerDialog('Subscribe');
}

test('acceptance check 12: an ended trial blocks clock-in and still allows export', async ({
  agency,
  openPhone,
  server,
}) => {
  await agency.seedLine({ workDate: '2027-01-25', periodStart: '2027-01-25' });
  const shiftId = await agency.createShift({
    localStart: '2027-01-26T09:00',
    localEnd: '2027-01-26T17:00',
  });
  await server.setTime('2027-01-26T08:55');

  const workerPhone = await openPhone(agency.worker);
  await expect(workerPhone.getButton('Clock in')).toBeDisabled();
  await expect(workerPhone.getText('Your agency’s plan has ended')).toBeVisible();
  await expect(agency.clockIn(shiftId)).rejects.toThrow('agency_read_only');

  const phone = await openPhone(agency.owner);
  await phone.openTab('Timesheets');
  await phone.pressButton('Export');
  await phone.pressButton(/^Timesheet/);
  await expect
    .poll(async () => (await phone.getState()).sharedFiles)
    .toMatchObject([{ csv: expect.stringContaining('Amara Obi,Oak House,2027-01-25') }]);
});

test('warns before the trial ends, and a subscription restores access', async ({
  agency,
  openPhone,
  server,
}) => {
  await server.setTime('2027-01-24T09:00');
  const phone = await openPhone(agency.owner);
  await expect(phone.getText('Your free trial ends soon')).toBeVisible();
  await server.setTime('2027-01-27T09:00');
  await expect(phone.getText('Your free trial has ended')).toBeVisible();

  await phone.pressButton('Plans');
  await subscribeToMedium(phone);

  await expect(phone.getText('1 of 50 seats used')).toBeVisible();
  await expect(phone.getText('Your free trial has ended')).toBeHidden();
});

test('a slow refusal shows a spinner and leaves the plan unchanged', async ({
  agency,
  openPhone,
}) => {
  await postCallable('setDevBilling', { delayMs: 2000, outcome: 'refused' });
  const phone = await openPhone(agency.owner);
  await openBilling(phone);
  await subscribeToMedium(phone);

  await expect(phone.getButton('Subscribe to Medium')).toHaveAttribute('aria-busy', 'true');
  await expect(phone.getText(/^We couldn’t change your plan/)).toBeVisible();
  expect(await agency.readAgency()).toEqual(agency.agency);
});

test('shows a cancellation made on the hosted billing page', async ({
  agency,
  openPhone,
  page,
}) => {
  await postCallable('setDevSubscription', {
    agencyId: agency.id,
    status: 'active',
    tier: 'large',
  });
  const phone = await openPhone(agency.owner);
  await openBilling(phone);
  await phone.pressButton('Manage subscription');
  await expect.poll(async () => (await phone.getState()).openedUrls).toHaveLength(1);

  await page.goto((await phone.getState()).openedUrls[0]);
  await page.getByRole('button', { name: 'Cancel subscription' }).click();
  await expect(page.getByText('cancelled')).toBeVisible();
  await phone.returnToForeground();

  await expect(phone.getText('Your subscription has ended')).toBeVisible();
});

test('another admin sees the plan but cannot change it', async ({ agency, openPhone }) => {
  const phone = await openPhone(await agency.seedAccount({ name: 'Dan Webb', role: 'admin' }));
  await openBilling(phone);

  await expect(phone.getText(/^Only Priya Nair, the billing owner/)).toBeVisible();
  await expect(phone.getText('14 trial days left')).toBeVisible();
  await expect(phone.getButton(/^(Subscribe|Manage)/)).toHaveCount(0);
});
