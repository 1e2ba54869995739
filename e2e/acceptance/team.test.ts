import { expect, test } from '../support/fixtures';
import { seedPeople } from '../support/staffList';
import { openMember, submitInvite } from '../support/teamSteps';

const INVITEE = { name: 'Sam Lee', email: 'sam.lee@example.com' };

test('invites a worker and shares the emailed link', async ({ agency, openPhone, server }) => {
  const phone = await openPhone(agency.owner);
  await submitInvite(phone, INVITEE);
  await phone.pressButton('Share link');
  await phone.pressButton('Done');

  await expect(phone.getButton(/^Sam Lee.*Invited/)).toBeVisible();
  const [sharedText] = (await phone.getState()).sharedTexts;
  expect((await server.listDeliveries()).emails).toMatchObject([
    { to: INVITEE.email, text: expect.stringContaining(sharedText.match(/http\S+/)[0]) },
  ]);
});

test('acceptance check 11: invite 21 shows an upgrade prompt and creates no invite', async ({
  agency,
  openPhone,
}) => {
  await seedPeople(agency, 19);
  const phone = await openPhone(agency.owner);
  await submitInvite(phone, INVITEE);

  await expect(phone.getByRole('dialog', 'Upgrade for more seats')).toBeVisible();
  expect((await agency.rootCollections.invites.get()).size).toBe(0);

  await test.step('upgrading sends the invite', async () => {
    await phone.pressButton('Upgrade to Medium');
    await expect(phone.getByRole('dialog', 'Invite sent')).toBeVisible();
  });
});

test('saves a phone number and calls it', async ({ agency, openPhone }) => {
  const phone = await openPhone(agency.owner);
  await openMember(phone, 'Amara Obi');
  await phone.pressButton('Edit details');
  await phone.fillField('Phone (optional)', '07700 900123');
  await phone.pressButton('Save details');
  await expect(phone.getText('07700 900123')).toBeVisible();
  await phone.pressButton('Call Amara Obi');

  expect((await phone.getState()).openedUrls).toEqual(['tel:07700900123']);
});

for (const tabName of ['Dashboard', 'Staff']) {
  test(`a deactivated admin loses access at once on the ${tabName} tab`, async ({
    agency,
    openPhone,
  }) => {
    await agency.seedShift();
    const admin = await agency.seedAccount({ name: 'Marcus Hale', role: 'admin' });
    const phone = await openPhone(admin);
    await phone.openTab(tabName);
    await expect(phone.getText('Amara Obi')).toBeVisible();

    await agency.callAs(agency.owner, 'deactivateMember', { userId: admin.userId });

    await expect(phone.getText(/Ask your agency for an invite/)).toBeVisible();
  });
}

test('a deactivated worker loses access at once and regains it on reactivation', async ({
  agency,
  openPhone,
}) => {
  const workerPhone = await openPhone(agency.worker);
  await expect(workerPhone.getByRole('tab', /^Hours/)).toBeVisible();
  const phone = await openPhone(agency.owner);
  await openMember(phone, 'Amara Obi');

  await phone.pressButton('Deactivate');
  await phone.answerDialog('Deactivate');
  await expect(workerPhone.getText(/Ask your agency for an invite/)).toBeVisible();

  await phone.pressButton('Reactivate');
  await phone.answerDialog('Reactivate');
  await expect(workerPhone.getByRole('tab', /^Hours/)).toBeVisible();
});

test('promotes a worker and transfers ownership to them', async ({ agency, openPhone }) => {
  const phone = await openPhone(agency.owner);
  await openMember(phone, 'Amara Obi');
  await phone.pressButton('Make admin');
  await phone.answerDialog('Make admin');
  await phone.pressButton('Transfer ownership');
  await phone.answerDialog('Transfer ownership');

  await expect(phone.getText('Owner')).toBeVisible();
});

test('renames the agency', async ({ agency, openPhone }) => {
  const phone = await openPhone(agency.owner);
  await phone.openTab('Agency');
  await phone.pressButton(/^Settings/);
  await phone.fillField('Agency name', 'Harbour Home Care');
  await phone.pressButton('Save settings');

  await expect(phone.getText('Harbour Home Care')).toBeVisible();
});
