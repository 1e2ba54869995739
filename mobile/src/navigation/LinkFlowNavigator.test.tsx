import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { postCallable } from '../../../dev/emulatorApi';
import { TEST_PASSWORD } from '../../../dev/seed/testLogins';
import { registerTestAgency } from '../testing/registerTestAgency';
import { pressButton, renderApp } from '../testing/renderApp';

const UNKNOWN_TOKEN = '0'.repeat(64);

let agency;

beforeAll(async () => {
  agency = await registerTestAgency();
});

async function requestPasswordResetUrl(email) {
  await postCallable('requestSignInLink', { email, isPasswordReset: true });
  return waitFor(async () => {
    const { emails } = await postCallable('listDevDeliveries');
    const urls = emails
      .filter(({ to }) => to.includes(email))
      .flatMap(({ text }) => text.match(/\S+\/sign-in\?\S+/) ?? []);
    expect(urls).toHaveLength(1);
    return urls[0];
  });
}

test('an invite link that launches the app leads to the staff tabs', async () => {
  const { inviteUrl } = await agency.callAs(agency.adminEmail, 'createInvite', {
    email: `invitee-${randomUUID()}@example.com`,
    name: 'Sam Lee',
  });
  renderApp({ incomingUrl: inviteUrl });

  fireEvent.changeText(await screen.findByLabelText('Choose a password'), TEST_PASSWORD);
  await pressButton('Accept invite');

  expect(await screen.findByRole('button', { name: 'Open clock' })).toBeOnTheScreen();
});

test('a password reset link that launches the app leads to the password form', async () => {
  renderApp({ incomingUrl: await requestPasswordResetUrl(agency.workerEmail) });

  expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
});

test.each(['invite', 'sign-in'])('an unknown %s link is reported as invalid', async (path) => {
  renderApp({ incomingUrl: `dutymark://${path}?token=${UNKNOWN_TOKEN}` });

  expect(await screen.findByRole('heading', { name: /is no longer valid/ })).toBeOnTheScreen();
});
