import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import {
  createInvite,
  dropNextReply,
  INVITEE,
  NEW_PASSWORD,
  readSignInUrl,
  seedOtherAgency,
} from '../support/accounts';
import { expect, test } from '../support/fixtures';

async function submitNewPassword(phone) {
  await phone.fillField('Choose a password', NEW_PASSWORD);
  await phone.pressButton('Accept invite');
}

test('acceptance check 3: an invite link works once', async ({ agency, openPhone }) => {
  const { userId, inviteUrl } = await createInvite(agency);
  const phone = await openPhone(null, { incomingUrl: inviteUrl });
  await expect(phone.getByRole('heading', 'Join Harbour Care')).toBeVisible();
  await expect(phone.getText(INVITEE.email)).toBeVisible();
  await submitNewPassword(phone);

  await expect(phone.getByRole('tab', /^Account/)).toBeVisible();
  expect(await agency.readDocument('memberships', userId)).toMatchObject({ status: 'active' });

  await phone.setState({ incomingUrl: inviteUrl });
  await expect(phone.getText('This invite is no longer valid.')).toBeVisible();
});

test('accepts a pasted invite whose first reply is lost', async ({ agency, openPhone }) => {
  const { inviteUrl } = await createInvite(agency);
  const phone = await openPhone();
  await phone.pressButton('I have an invite link');
  await phone.fillField('Link', `Hi Sam, join us on Dutymark:\n${inviteUrl}\nSee you Monday!`);
  await phone.pressButton('Continue');
  await dropNextReply(phone, 'acceptInvite');
  await submitNewPassword(phone);
  await expect(phone.getText(/^We couldn’t reach Dutymark/)).toBeVisible();
  await phone.pressButton('Accept invite');

  await expect(phone.getByRole('tab', /^Account/)).toBeVisible();
});

test('completes an acceptance that failed after creating the account', async ({
  agency,
  openPhone,
}) => {
  const { userId, inviteUrl } = await createInvite(agency);
  const phone = await openPhone(null, { incomingUrl: inviteUrl });
  await expect(phone.getField('Choose a password')).toBeVisible();
  const { auth } = agency.dependencies;
  await auth.createUser({ uid: userId, email: INVITEE.email, password: NEW_PASSWORD });
  await submitNewPassword(phone);

  await expect(phone.getByRole('tab', /^Account/)).toBeVisible();
});

test('opens an invite from the background while someone else is signed in', async ({
  agency,
  openPhone,
}) => {
  const { inviteUrl } = await createInvite(agency);
  const phone = await openPhone(agency.worker);
  await phone.moveToBackground();
  await phone.setState({ incomingUrl: inviteUrl });
  await phone.returnToForeground();
  await phone.pressButton('Sign out and continue');
  await submitNewPassword(phone);

  await phone.openTab('Account');
  await expect(phone.getText(INVITEE.email)).toBeVisible();
});

test('joins a second agency with an existing account and switches back', async ({
  agency,
  openPhone,
}) => {
  const { inviteUrl } = await createInvite(await seedOtherAgency(), agency.worker);
  const phone = await openPhone(null, { incomingUrl: inviteUrl });
  await phone.fillField('Password', TEST_PASSWORD);
  await phone.pressButton('Sign in and accept');

  await phone.openTab('Account');
  await phone.pressButton(/^Northgate Security/);
  await phone.getByRole('radio', /^Harbour Care/).click();
  await phone.openTab('Account');
  await expect(phone.getButton(/^Harbour Care/)).toBeVisible();
});

test('returns to the invite after a password reset', async ({ agency, openPhone, server }) => {
  const { inviteUrl } = await createInvite(await seedOtherAgency(), agency.worker);
  const phone = await openPhone(null, { incomingUrl: inviteUrl });
  await phone.pressButton('Forgot password?');
  await phone.answerDialog('Send link');
  await phone.setState({ incomingUrl: await readSignInUrl(server) });
  await phone.fillField('New password', NEW_PASSWORD);
  await phone.pressButton('Save password');
  await phone.pressButton('Accept invite');

  await phone.openTab('Account');
  await expect(phone.getButton(/^Northgate Security/)).toBeVisible();
});
