import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@dutymark/domain';
import { TEST_DEVICE } from '@dutymark/domain/testing';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Modal, Platform } from 'react-native';

import { createPhoneStore } from '../../dev/fakes/phone/phoneState';
import { SignInScreen } from './features/auth/SignInScreen';
import { AdminTabs } from './navigation/AdminTabs';
import { StaffTabs } from './navigation/StaffTabs';
import { registerTestAgency } from './testing/registerTestAgency';
import { findNavigation, pressButton, renderApp, signIn } from './testing/renderApp';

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

async function pressOption(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

async function expectSheetOpen(title) {
  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
}

/** Presses each button on its route, and expects it to open the sheet named `title`. */
async function openSheets(FirstScreen, sheets) {
  const navigation = await findNavigation(FirstScreen);
  for (const [routeName, params, buttonName, title] of sheets) {
    await act(async () => navigation.navigate(routeName, params));
    await pressButton(buttonName);
    await expectSheetOpen(title);
    fireEvent.press(screen.getAllByRole('button', { name: 'Close sheet' }).at(-1));
  }
}

/** Opens every route of the stack whose first screen is `FirstScreen`. */
async function openRoutes(FirstScreen, params) {
  const navigation = await findNavigation(FirstScreen);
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

test('a deactivated worker is asked for an invite', async () => {
  const agency = await registerTestAgency();
  await agency.callAs(agency.adminEmail, 'deactivateMember', { userId: agency.workerUserId });
  renderApp();

  await signIn(agency.workerEmail);

  expect(
    await screen.findByRole('heading', { name: 'Ask your agency for an invite.' }),
  ).toBeOnTheScreen();
});

describe('with a completed, a missed and a future shift', () => {
  let agency;
  let routeParams;
  let futureShiftId;

  beforeAll(async () => {
    agency = await registerTestAgency();
    const shiftIds = await Promise.all(
      [0, -3, 3].map((hourOffset) => agency.createShift(Date.now() + hourOffset * HOUR_MS)),
    );
    const shiftId = shiftIds[0];
    futureShiftId = shiftIds[2];
    const callAsWorker = (name, data) =>
      agency.callAs(agency.workerEmail, name, { shiftId, deviceTime: Date.now(), ...data });
    const clockFields = { location: createPhoneStore().getState().location, device: TEST_DEVICE };
    await callAsWorker('createAttendanceReport', {
      clientId: randomUUID(),
      type: 'in',
      cause: 'offline',
    });
    await callAsWorker('clockIn', clockFields);
    await callAsWorker('addNote', { clientId: randomUUID(), text: 'Handover done.' });
    await callAsWorker('clockOut', clockFields);
    const { timeRequestId } = await callAsWorker('createTimeRequest', {
      idempotencyKey: randomUUID(),
      claimedMin: 120,
      reason: 'Clocked out by mistake.',
    });
    await agency.callAs(agency.adminEmail, 'sendMessage', {
      idempotencyKey: randomUUID(),
      audience: 'all_staff',
      body: 'The office is closed on Friday.',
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

  test('the admin sheets render', async () => {
    renderApp();
    await signIn(agency.adminEmail);
    await openSheets(AdminTabs, [
      ['AdminTabs', { screen: 'TimesheetsTab' }, 'Export', 'Export'],
      ['AdminTabs', { screen: 'TimesheetsTab' }, /^Change period/, 'Period'],
      ['AdminTabs', { screen: 'TimesheetsTab' }, 'All staff', 'Staff member'],
      ['RegisterAgency', {}, /^Time zone/, 'Time zone'],
      ['Member', routeParams, 'Edit details', 'Edit details'],
      ['ShiftDetail', routeParams, 'Add adjustment', 'Add adjustment'],
      ['ShiftDetail', routeParams, /Clocked in/, 'Clocked in'],
      ['ShiftDetail', routeParams, 'Reject', 'Reject this report?'],
      ['ReviewTimeRequest', routeParams, 'Decline', 'Decline request'],
      ['ReviewTimeRequest', routeParams, 'Change hours', 'Change hours'],
    ]);
  });

  test('the admin sheets that follow another step render', async () => {
    const shiftId = await agency.createShift(Date.now() + 6 * HOUR_MS);
    const staffList = range(30).map((index) => `Sam Lee, sam${index}@example.com`);
    renderApp();
    await signIn(agency.adminEmail);
    const navigation = await findNavigation(AdminTabs);

    await openTabs(['Timesheets']);
    await pressButton(/^Change period/);
    await pressOption(/^Custom dates/);
    await expectSheetOpen('Custom dates');

    await act(async () => navigation.navigate('InviteMember'));
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Sam Lee');
    fireEvent.changeText(screen.getByLabelText('Email'), `invitee-${randomUUID()}@example.com`);
    await pressButton('Send invite');
    await expectSheetOpen('Invite sent');

    await act(async () => navigation.navigate('ImportStaff'));
    fireEvent.changeText(await screen.findByLabelText('Staff list'), staffList.join('\n'));
    await pressButton('Preview');
    await pressButton('Get more seats');
    await expectSheetOpen('Upgrade for more seats');

    await act(async () => navigation.navigate('ShiftDetail', { shiftId }));
    await pressButton('Shift actions');
    await pressButton('Reassign or offer');
    await pressOption(/^Offer to all staff/);
    await expectSheetOpen('Shift offered to all staff');
  });

  test('the staff sheets render', async () => {
    renderApp();
    await signIn(agency.workerEmail);
    await openSheets(StaffTabs, [
      ['StaffTabs', { screen: 'HoursTab' }, /Ask for a correction$/, 'Which shift?'],
      ['StaffTabs', { screen: 'InboxTab' }, /closed on Friday/, /Priya Nair/],
      ['StaffTabs', { screen: 'AccountTab' }, /Amara Obi/, 'Your name'],
      ['StaffTabs', { screen: 'AccountTab' }, 'Change password', 'Change password'],
      ['StaffTabs', { screen: 'AccountTab' }, 'Join with an invite link', 'Paste your link'],
      ['ShiftDetail', { shiftId: futureShiftId }, 'I can’t make it', 'Can’t make it?'],
    ]);
  });

  test('a worker without the exact alarm permission can open its settings', async () => {
    const openAlarmSettings = jest.fn();
    renderApp({}, { canScheduleExactReminders: async () => false, openAlarmSettings });
    await signIn(agency.workerEmail);
    await openTabs(['Account']);

    await pressButton(/Reminders may be late/);

    await waitFor(() => expect(openAlarmSettings).toHaveBeenCalledTimes(1));
  });
});
