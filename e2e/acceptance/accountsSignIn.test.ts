import { DAY_MS } from '@dutymark/domain';
import { TEST_NOW } from '@dutymark/domain/testing';

import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import {
  dropNextReply,
  fillRegistration,
  NEW_PASSWORD,
  readSignInUrl,
  submitSignIn,
} from '../support/accounts';
import { expect, test } from '../support/fixtures';

async function listRegisteredAgencies({ rootCollections }) {
  const { docs } = await rootCollections.agencies.where('name', '==', 'Lee Staffing').get();
  return docs.map((document) => document.data());
}

test('acceptance check 1: registering starts a trial and opens the checklist', async ({
  agency,
  openPhone,
}) => {
  const phone = await openPhone(null, { timezone: 'Europe/Dublin' });
  await fillRegistration(phone);
  await phone.pressButton('Start free trial');

  await expect(phone.getText('0 of 3 done')).toBeVisible();
  expect(await listRegisteredAgencies(agency)).toMatchObject([
    { status: 'trial', trialEndsAt: TEST_NOW + 14 * DAY_MS, timezone: 'Europe/Dublin' },
  ]);
});

test('registers once when the first reply is lost', async ({ agency, openPhone }) => {
  const phone = await openPhone();
  await fillRegistration(phone);
  await dropNextReply(phone, 'registerAgency');
  await phone.pressButton('Start free trial');
  await expect(phone.getText(/^We couldn’t reach Dutymark/)).toBeVisible();
  await phone.pressButton('Start free trial');

  await expect(phone.getText('0 of 3 done')).toBeVisible();
  expect(await listRegisteredAgencies(agency)).toHaveLength(1);
});

test('acceptance check 2: an unknown email is told to ask for an invite', async ({ openPhone }) => {
  const phone = await openPhone();
  await submitSignIn(phone, 'unknown@example.com', NEW_PASSWORD);

  await expect(phone.getText(/Ask your agency for an invite\.$/)).toBeVisible();
  await expect(phone.page.getByRole('button').filter({ hasText: /./ })).toHaveText([
    'Forgot?',
    'Sign in',
    'Email me a sign-in link',
    'I have an invite link',
    'Run an agency? Start a 14-day free trial',
  ]);
});

test('times out a slow sign-in after 15 s and retries', async ({ agency, openPhone }) => {
  const phone = await openPhone();
  await phone.page.clock.install();
  await phone.page.route('**/accounts:signInWithPassword*', () => {}, { times: 1 });
  await submitSignIn(phone, ` ${agency.worker.email.toUpperCase()}`, TEST_PASSWORD);
  await expect(phone.getButton('Sign in')).toBeDisabled();
  await phone.page.clock.fastForward(15_000);

  await expect(phone.getText(/^This is taking too long/)).toBeVisible();
  await phone.pressButton('Try again');
  await expect(phone.getByRole('tab', /^Account/)).toBeVisible();
});

test('signs in with an emailed link and ends the earlier session', async ({
  agency,
  openPhone,
  server,
}) => {
  const earlierPhone = await openPhone(agency.worker);
  const phone = await openPhone();
  await phone.fillField('Email', agency.worker.email);
  await phone.pressButton('Email me a sign-in link');
  await phone.setState({ incomingUrl: await readSignInUrl(server) });
  await phone.fillField('New password', NEW_PASSWORD);
  await phone.pressButton('Save password');

  await expect(phone.getByRole('tab', /^Account/)).toBeVisible();
  await submitSignIn(earlierPhone, agency.worker.email, TEST_PASSWORD);
  await expect(earlierPhone.getText(/^Email or password is incorrect/)).toBeVisible();
});

test('resets a forgotten password while signed in', async ({ agency, openPhone, server }) => {
  const phone = await openPhone(agency.worker);
  await phone.openTab('Account');
  await phone.pressButton('Change password');
  await phone.pressButton('Forgot password?');
  await phone.answerDialog('Send link');
  await phone.setState({ incomingUrl: await readSignInUrl(server) });
  await phone.pressButton('Continue');
  await phone.fillField('New password', NEW_PASSWORD);
  await phone.pressButton('Save password');

  // The rename reaches the phone only if the rules accept its new session.
  await agency.rootCollections.agencies.doc(agency.id).update({ name: 'Harbour Health' });
  await phone.openTab('Account');
  await expect(phone.getText('Harbour Health')).toBeVisible();
});
