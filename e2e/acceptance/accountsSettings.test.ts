import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { NEW_PASSWORD, submitSignIn } from '../support/accounts';
import { expect, test } from '../support/fixtures';

let phone;
let readUser;
test.beforeEach(async ({ agency, openPhone }) => {
  readUser = async () => (await agency.rootCollections.users.doc(agency.worker.id).get()).data();
  phone = await openPhone(agency.worker, { pushToken: 'shared-phone' });
  await phone.openTab('Account');
});

async function signOut() {
  await phone.pressButton('Sign out');
  await phone.answerDialog('Sign out');
  await expect(phone.getByRole('heading', 'Sign in to Dutymark')).toBeVisible();
}

async function deleteAccount() {
  await phone.pressButton('Delete account');
  await phone.fillField('Your password', TEST_PASSWORD);
  await phone.pressButton('Delete my account');
  await phone.answerDialog('Delete account');
}

test('requests the location permission', async () => {
  await phone.setState({ locationAccess: 'undetermined' });
  await phone.returnToForeground();
  await phone.pressButton(/^Precise location.*Off$/);

  await expect(phone.getButton(/^Precise location.*On$/)).toBeVisible();
});

test('changes the name', async () => {
  await phone.pressButton(/^Amara Obi/);
  await phone.fillField('Name', ' Amara  Obi-Hall ');
  await phone.pressButton('Save name');

  await expect(phone.getText('Name saved')).toBeVisible();
  expect(await readUser()).toMatchObject({ name: 'Amara Obi-Hall' });
});

test('changes the password', async ({ agency }) => {
  await phone.pressButton('Change password');
  await phone.fillField('Current password', TEST_PASSWORD);
  await phone.fillField('New password', NEW_PASSWORD);
  await phone.pressButton('Save password');
  await expect(phone.getText('Password changed')).toBeVisible();
  await signOut();
  await submitSignIn(phone, agency.worker.email, NEW_PASSWORD);

  await expect(phone.getByRole('tab', /^Account/)).toBeVisible();
});

test('starts another agency', async () => {
  await phone.pressButton('Start a new agency');
  await phone.fillField('Agency name', 'Obi Nursing');
  await phone.pressButton('Start free trial');

  await expect(phone.getText('0 of 3 done')).toBeVisible();
});

test('an offline sign-out removes cached data and stops notifications', async () => {
  const readPushToken = async () => (await readUser()).pushToken;
  await expect.poll(readPushToken).toBe('shared-phone');
  await phone.setState({ isOnline: false, notifications: [{ title: 'Shift in 1 hour' }] });
  await signOut();

  expect(await phone.getState()).toMatchObject({ notifications: [], reminders: [] });
  await phone.restartApp();
  expect(await phone.page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/amara/i);
  await phone.setState({ isOnline: true });
  await expect.poll(readPushToken).toBeNull();
});

test('refuses to delete the account while clocked in', async ({ agency }) => {
  await agency.clockIn(await agency.createShift());
  await deleteAccount();

  await expect(phone.getText('You’re still clocked in. Clock out first.')).toBeVisible();
});

test('deletes the account', async ({ agency }) => {
  await deleteAccount();

  await expect(phone.getText('Your account has been deleted')).toBeVisible();
  await submitSignIn(phone, agency.worker.email, TEST_PASSWORD);
  await expect(phone.getText(/^Email or password is incorrect/)).toBeVisible();
});
