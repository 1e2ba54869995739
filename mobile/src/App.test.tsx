import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@dutymark/domain';
import { TEST_DEVICE } from '@dutymark/domain/testing';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { createPhoneStore } from '../../dev/fakes/phone/phoneState';
import { SignInScreen } from './features/auth/SignInScreen';
import { AdminTabs } from './navigation/AdminTabs';
import { StaffTabs } from './navigation/StaffTabs';
import { registerTestAgency } from './testing/registerTestAgency';
import { pressButton, renderApp, signIn } from './testing/renderApp';

const TAB_ROLE = Platform.select({ ios: 'button', android: 'tab' });

async function expectScreenLoaded() {
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
  expect(screen.getAllByRole('heading')).not.toHaveLength(0);
  expect(screen.queryByRole('button', { name: /^(Try again|Reload)$/ })).not.toBeOnTheScreen();
}

async function openTabs(titles) {
  for (const title of titles) {
    const name = new RegExp(`^${title}(, \\d+ unread)?$`);
    fireEvent.press((await screen.findAllByRole(TAB_ROLE, { name })).at(-1));
    expect(screen.getByRole(TAB_ROLE, { name, selected: true })).toBeOnTheScreen();
    await expectScreenLoaded();
  }
}

/** Opens every route of the stack whose first screen is `FirstScreen`. */
async function openRoutes(FirstScreen, params) {
  const { navigation } = (await waitFor(() => screen.UNSAFE_getByType(FirstScreen))).props;
  for (const routeName of navigation.getState().routeNames.slice(1)) {
    await act(async () => navigation.navigate(routeName, params));
    await expectScreenLoaded();
    expect(navigation.getState().routes.at(-1).name).toBe(routeName);
    await act(async () => navigation.popToTop());
  }
}

test('every signed-out route renders', async () => {
  renderApp();
  await openRoutes(SignInScreen, { email: 'amara@example.com', isPasswordReset: false });
});

test('a worker signs in, clocks in and clocks out, and no location watch remains', async () => {
  const agency = await registerTestAgency();
  await agency.createShift(Date.now());
  const phone = renderApp();

  await signIn(agency.workerEmail);
  await pressButton('Clock in');
  await pressButton('Clock out');
  const dialog = within(await waitFor(() => screen.UNSAFE_getByType(Modal)));
  fireEvent.press(dialog.getByRole('button', { name: 'Clock out' }));
  await screen.findByRole('button', { name: 'Ask for a correction' });

  const auditChain = await agency.callAs(agency.adminEmail, 'verifyAuditChain', {
    staffUserId: agency.workerUserId,
  });
  expect(auditChain).toMatchObject({ isValid: true, eventCount: 2 });
  expect(phone.getState().locationWatchCount).toBe(0);
});

describe('with a completed, a missed and a future shift', () => {
  let agency;
  let routeParams;

  beforeAll(async () => {
    agency = await registerTestAgency();
    const [shiftId] = await Promise.all(
      [0, -3, 3].map((hourOffset) => agency.createShift(Date.now() + hourOffset * HOUR_MS)),
    );
    const callAsWorker = (name, data) =>
      agency.callAs(agency.workerEmail, name, { shiftId, deviceTime: Date.now(), ...data });
    const clockFields = { location: createPhoneStore().getState().location, device: TEST_DEVICE };
    await callAsWorker('clockIn', clockFields);
    await callAsWorker('addNote', { clientId: randomUUID(), text: 'Handover done.' });
    await callAsWorker('clockOut', clockFields);
    const { timeRequestId } = await callAsWorker('createTimeRequest', {
      idempotencyKey: randomUUID(),
      claimedMin: 120,
      reason: 'Clocked out by mistake.',
    });
    routeParams = {
      shiftId,
      timeRequestId,
      siteId: agency.siteId,
      userId: agency.workerUserId,
      weekStart: '2027-01-04',
    };
  });

  test('every admin tab and route renders', async () => {
    renderApp();
    await signIn(agency.adminEmail);
    await openTabs(['Dashboard', 'Shifts', 'Timesheets', 'Staff', 'Agency']);
    await openRoutes(AdminTabs, routeParams);
  });

  test('every staff tab and route renders', async () => {
    renderApp();
    await signIn(agency.workerEmail);
    await openTabs(['Shifts', 'Hours', 'Inbox', 'Account']);
    await openRoutes(StaffTabs, routeParams);
  });
});
