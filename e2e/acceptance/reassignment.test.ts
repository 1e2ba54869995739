import { expect, test } from '../support/fixtures';

const AFTERNOON_TIMES = { localStart: '2027-01-12T14:00', localEnd: '2027-01-12T22:00' };

test('reassigns a reported absence in two taps from the dashboard', async ({
  agency,
  openPhone,
}) => {
  const colleague = await agency.seedMember({ name: 'Tom Reyes', phone: '07700 900456' });
  const shiftId = await agency.createShift(AFTERNOON_TIMES);
  const workerPhone = await openPhone(agency.worker);
  await workerPhone.pressButton(/^Next shift: /);
  await workerPhone.pressButton('I can’t make it');
  await workerPhone.fillField('Reason', 'I have a fever');
  await workerPhone.pressButton('Tell my agency');
  const adminPhone = await openPhone(agency.owner);

  await adminPhone.pressButton('Find cover for Amara Obi');
  await adminPhone.getByRole('radio', /^Tom Reyes/).click();

  await expect(workerPhone.getText('Shift no longer available')).toBeVisible();
  expect(await agency.readDocument('shifts', shiftId)).toMatchObject({
    staffUserId: colleague.userId,
    hasAbsenceReport: false,
  });
  await adminPhone.pressButton('Call Tom Reyes');
  expect((await adminPhone.getState()).openedUrls).toEqual(['tel:07700900456']);
});

test('offers a shift to all staff, and a colleague claims it', async ({ agency, openPhone }) => {
  const colleague = await agency.seedAccount({ name: 'Tom Reyes' });
  await agency.createShift(AFTERNOON_TIMES);
  const adminPhone = await openPhone(agency.owner);
  await adminPhone.openTab('Shifts');
  await adminPhone.pressButton(/^Amara Obi/);
  await adminPhone.pressButton('Reassign or offer');
  await adminPhone.getByRole('radio', /^Offer to all staff/).click();
  await adminPhone.pressButton('Done');

  const colleaguePhone = await openPhone(colleague);
  await colleaguePhone.pressButton(/^Claim Tue 12 Jan/);
  await colleaguePhone.answerDialog('Claim shift');

  await expect(colleaguePhone.getButton(/^Next shift: Tue 12 Jan, 14:00/)).toBeVisible();
  await expect(adminPhone.getButton(/^Tom Reyes/)).toBeVisible();
});

test('returns to the contact prompt from the message composer', async ({ agency, openPhone }) => {
  await agency.createShift(AFTERNOON_TIMES);
  const phone = await openPhone(agency.owner);
  const prompt = phone.getByRole('dialog', 'Shift updated');
  await phone.openTab('Shifts');
  await phone.pressButton(/^Amara Obi/);
  await phone.pressButton('View details');
  await expect(phone.getButton('View details')).toBeHidden();
  await phone.pressButton('Shift actions');
  await phone.pressButton('Edit shift');
  await phone.pickTime('Start', '13:00');
  await phone.pressButton('Save changes');

  await prompt.getByRole('button', { name: 'Message Amara Obi' }).click();
  await expect(prompt).toBeHidden();
  await phone.pressButton('Close');

  await expect(prompt).toBeVisible();
});
