import { HOUR_MS } from '@dutymark/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fetchIdToken } from '../../../../dev/emulatorApi';
import { TEST_PASSWORD } from '../../../../dev/seed/testLogins';
import { AdminTabs } from '../../navigation/AdminTabs';
import { StaffTabs } from '../../navigation/StaffTabs';
import { selectAgency } from '../../store/session';
import { registerTestAgency } from '../../testing/registerTestAgency';
import { findNavigation, pressButton, renderApp, signIn } from '../../testing/renderApp';

const TYPED_TEXT = 'Harbour Care South';
const UNKNOWN_TOKEN = '0'.repeat(64);

let agency;
let otherAgencyNotification;

beforeAll(async () => {
  agency = await registerTestAgency();
  const { agencyId } = await agency.callAs(agency.adminEmail, 'registerAgency', {
    agencyName: 'Summit Security',
    adminName: 'Priya Nair',
    email: agency.adminEmail,
    timezone: 'UTC',
  });
  otherAgencyNotification = {
    agencyId,
    toUserId: (await fetchIdToken(agency.adminEmail, TEST_PASSWORD)).localId,
    messageId: 'announcement',
    topic: 'announcement',
    shiftId: null,
  };
});

async function openAdminRoute(routeName) {
  const phone = renderApp();
  await signIn(agency.adminEmail);
  selectAgency(agency.agencyId);
  const navigation = await findNavigation(AdminTabs);
  await act(async () => navigation.navigate(routeName));
  return phone;
}

async function typeText(label) {
  fireEvent.changeText(await screen.findByLabelText(label), TYPED_TEXT);
}

const queryTypedText = () => screen.queryByDisplayValue(TYPED_TEXT);
const waitForFormRemoval = () => waitFor(() => expect(queryTypedText() === null).toBe(true));

test.each([
  ['an invite link', () => ({ incomingUrl: `dutymark://invite?token=${UNKNOWN_TOKEN}` })],
  ['a sign-in link', () => ({ incomingUrl: `dutymark://sign-in?token=${UNKNOWN_TOKEN}` })],
  ['another agency’s notification', () => ({ pressedNotification: otherAgencyNotification })],
])('%s removes an unsaved form only after a confirmation', async (_name, getPhoneState) => {
  const phone = await openAdminRoute('AgencySettings');
  await typeText('Agency name');

  phone.setState(getPhoneState());
  await pressButton('Keep editing');
  expect(await screen.findByDisplayValue(TYPED_TEXT)).toBeOnTheScreen();

  phone.setState(getPhoneState());
  await pressButton('Discard');
  await waitForFormRemoval();
});

test('switching agency asks about the text of a dismissed sheet', async () => {
  await openAdminRoute('Account');
  await pressButton(/Priya Nair/);
  await typeText('Name');
  await pressButton('Close sheet');

  await pressButton(/Switch$/);
  fireEvent.press(await screen.findByRole('radio', { name: /Summit Security/ }));

  expect(await screen.findByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
});

test('closing a screen asks about the text of its sheet', async () => {
  const shiftId = await agency.createShift(Date.now() + 3 * HOUR_MS);
  renderApp();
  await signIn(agency.workerEmail);
  const navigation = await findNavigation(StaffTabs);
  await act(async () => navigation.navigate('ShiftDetail', { shiftId }));
  await pressButton('I can’t make it');
  await typeText('Reason');

  await act(async () => navigation.popToTop());

  await pressButton('Keep editing');
  expect(queryTypedText()).toBeOnTheScreen();
});

test('a screen that is closed during a refused submission stays open', async () => {
  await openAdminRoute('InviteMember');
  await typeText('Name');
  fireEvent.changeText(screen.getByLabelText('Email'), agency.workerEmail);
  await pressButton('Send invite');

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText(/already/)).toBeOnTheScreen();
  expect(queryTypedText()).toBeOnTheScreen();
});

test('a saved form closes without a confirmation', async () => {
  await openAdminRoute('AgencySettings');
  await typeText('Agency name');

  await pressButton('Save settings');

  await waitForFormRemoval();
  expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen();
});
