import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import {
  createInvite,
  fillRegistration,
  NEW_PASSWORD,
  readSignInUrl,
  seedOtherAgency,
} from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const LONG_AGENCY_NAME = 'St Bartholomew’s Community Nursing and Home Care Services';
const WITH_SMALL_VARIANT = { hasSmallVariant: true };

/** Captures the screen once it displays `text`. */
async function captureState(phone, text, state, options) {
  await expect(phone.getText(text).first()).toBeVisible();
  await captureScreen(phone, `accounts-${state}`, options);
}

test('sign-in', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.fillField('Email', 'amara@example.com');
  await phone.fillField('Password', NEW_PASSWORD);
  await phone.getField('Password').blur();
  await captureState(phone, 'Sign in', 'sign-in', WITH_SMALL_VARIANT);

  await phone.pressButton('Sign in');
  await captureState(phone, /is incorrect/, 'sign-in-refused');

  await phone.pressButton('I have an invite link');
  await phone.fillField('Link', 'https://links.example.com/invite?token=3f9a');
  await phone.pressButton('Continue');
  await captureState(phone, /no complete Dutymark link/, 'paste-link');
});

test('password reset', async ({ agency, openPhone, server }) => {
  const phone = await openPhone();
  await phone.fillField('Email', agency.worker.email);
  await phone.pressButton('Forgot password?');
  await captureState(phone, 'Send link', 'link-request');

  await phone.pressButton('Send link');
  await captureState(phone, 'Check your email', 'link-sent', WITH_SMALL_VARIANT);

  const incomingUrl = await readSignInUrl(server);
  await phone.setState({ isOnline: false, incomingUrl });
  await captureState(phone, /offline/, 'link-offline');

  await phone.setState({ isOnline: true });
  await phone.pressButton('Try again');
  await captureState(phone, 'Save password', 'link-set-password');

  await phone.setState({ incomingUrl });
  await captureState(phone, 'Continue', 'link-while-signed-in');

  await phone.pressButton('Continue');
  await captureState(phone, /no longer valid/, 'link-used');
});

test('registration', async ({ agency, openPhone }) => {
  const phone = await openPhone();
  await fillRegistration(phone, agency.owner.email);
  await captureState(phone, 'London', 'register', WITH_SMALL_VARIANT);

  await phone.pressButton('Start free trial');
  await captureState(phone, /already has an account/, 'register-refused');

  await phone.pressButton(/^Time zone/);
  await phone.fillField('Search', 'australia');
  await captureState(phone, 'Brisbane', 'register-time-zone');
});

test('invite', async ({ agency, openPhone }) => {
  const { inviteUrl } = await createInvite(agency);
  const secondInvite = await createInvite(await seedOtherAgency(LONG_AGENCY_NAME), agency.worker);
  const phone = await openPhone();
  await phone.page.route('**/getInvite', () => {}, { times: 1 });
  await phone.setState({ incomingUrl: `dutymark://invite?token=${'a'.repeat(64)}` });
  await captureState(phone, 'Opening your invite', 'invite-loading');

  await phone.setState({ incomingUrl: `dutymark://invite?token=${'b'.repeat(64)}` });
  await captureState(phone, /no longer valid/, 'invite-invalid');

  await phone.setState({ incomingUrl: inviteUrl });
  await captureState(phone, 'Accept invite', 'invite', WITH_SMALL_VARIANT);

  await phone.setState({ incomingUrl: secondInvite.inviteUrl });
  await captureState(phone, 'Sign in and accept', 'invite-existing-account');

  await phone.signIn(agency.worker);
  await captureState(phone, 'Accept invite', 'invite-signed-in');

  await phone.setState({ incomingUrl: inviteUrl });
  await captureState(phone, 'Sign out and continue', 'invite-other-user');

  await phone.page.goto(inviteUrl);
  await captureState(phone, 'Open in Dutymark', 'invite-landing-page', WITH_SMALL_VARIANT);
});

test('worker account', async ({ agency, openPhone }) => {
  await (
    await seedOtherAgency(LONG_AGENCY_NAME)
  ).seedMember({
    userId: agency.worker.userId,
    email: agency.worker.email,
  });
  const phone = await openPhone(agency.worker);
  await phone.openTab('Account');
  await captureState(phone, 'Switch', 'account', WITH_SMALL_VARIANT);

  for (const [rowName, text, state] of [
    [/^Amara Obi/, 'Save name', 'account-name'],
    ['Change password', 'Save password', 'account-password'],
    [/Switch$/, 'Switch agency', 'account-switcher'],
  ]) {
    await phone.pressButton(rowName);
    await captureState(phone, text, state);
    await phone.pressButton('Close sheet');
  }

  await phone.pressButton('Sign out');
  await captureState(phone, 'Sign out?', 'account-sign-out');
  await phone.answerDialog('Cancel');

  await phone.pressButton('Privacy notice');
  await captureState(phone, 'Your location', 'privacy');
});

test('owner account', async ({ agency, openPhone }) => {
  const phone = await openPhone(agency.owner, { locationAccess: 'approximate' });
  await phone.openTab('Agency');
  await phone.pressButton(/Account/);
  await captureState(phone, 'Precise location', 'account-admin', WITH_SMALL_VARIANT);

  await phone.pressButton('Delete account');
  await phone.fillField('Your password', TEST_PASSWORD);
  await captureState(phone, 'Delete my account', 'delete', WITH_SMALL_VARIANT);

  await phone.pressButton('Delete my account');
  await phone.answerDialog('Delete account');
  await captureState(phone, /Transfer ownership first/, 'delete-refused');
});

test('no membership', async ({ agency, openPhone }) => {
  await agency.callAs(agency.owner, 'deactivateMember', { userId: agency.worker.userId });
  const phone = await openPhone(agency.worker);
  await captureState(phone, 'Ask your agency for an invite.', 'no-membership', WITH_SMALL_VARIANT);
});
