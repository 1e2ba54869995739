import { buildTestLocation, parseTestTime, TEST_NOW } from '@dutymark/domain/testing';

import { confirmClockOut, expectWatchCount, setDeviceTime } from '../support/clockScreen';
import { expect, test } from '../support/fixtures';

let shift;
test.beforeEach(async ({ agency }) => {
  shift = await agency.seedShift();
});

test('acceptance check 4: clock-in inside the geofence', async ({ agency, openPhone }) => {
  const adminPhone = await openPhone(agency.owner);
  const phone = await openPhone(agency.worker);
  await expect(phone.getText('80 m away')).toBeVisible();
  // A device clock that is 3 minutes slow must not affect the timer.
  await setDeviceTime(phone, '2027-01-12T08:47');

  await phone.pressButton('Clock in');

  await expect(phone.page.getByRole('timer').getByText('00:00')).toBeVisible();
  await expect(adminPhone.getByRole('heading', 'Clocked in · 1')).toBeVisible({ timeout: 15_000 });
  expect(await agency.readCollection('clockEvents')).toMatchObject([
    { type: 'in', serverTime: TEST_NOW, hash: expect.stringMatching(/^[0-9a-f]{64}$/) },
  ]);
});

test('acceptance check 5: clock-in outside the geofence', async ({ agency, openPhone }) => {
  const location = buildTestLocation(400);
  const phone = await openPhone(agency.worker, { location });

  await expect(phone.getText('400 m from the site')).toBeVisible();
  await expect(phone.getButton('Clock in')).toBeDisabled();
  await expect(agency.clockIn(shift.id, { location })).rejects.toThrow('outside_geofence');
});

test('acceptance check 6: mocked location', async ({ agency, openPhone }) => {
  const location = { ...buildTestLocation(80), isMocked: true };
  const phone = await openPhone(agency.worker, { location });

  await expect(phone.getText('Turn off any mock location app to clock in.')).toBeVisible();
  await expect(phone.getButton('Clock in')).toBeDisabled();
  await expect(agency.clockIn(shift.id, { location })).rejects.toThrow('location_mocked');
});

test('links to settings after a refused permission prompt', async ({ agency, openPhone }) => {
  const phone = await openPhone(agency.worker, {
    locationAccess: 'undetermined',
    promptResponse: 'denied',
  });
  await phone.pressButton('Use my location');
  await phone.pressButton('Open settings');

  await expect(phone.getButton('Clock in')).toBeDisabled();
  expect((await phone.getState()).openedUrls).toEqual(['settings:location']);

  await phone.setState({ locationAccess: 'granted' });
  await expect(phone.getButton('Clock in')).toBeEnabled();
});

test('discards an on-site fix when location is switched off', async ({ agency, openPhone }) => {
  const phone = await openPhone(agency.worker);
  await expect(phone.getButton('Clock in')).toBeEnabled();

  await phone.setState({ locationAccess: 'disabled' });

  await expect(phone.getText('Location is switched off')).toBeVisible();
  await expect(phone.getButton('Clock in')).toBeDisabled();
});

test('discards an on-site fix that is older than 30 s', async ({ agency, openPhone }) => {
  const phone = await openPhone(agency.worker);
  await setDeviceTime(phone, '2027-01-12T08:50');
  await expect(phone.getButton('Clock in')).toBeEnabled();

  await phone.setState({ location: null });
  await setDeviceTime(phone, '2027-01-12T08:51');

  await expect(phone.getText('Finding your location…')).toBeVisible();
  await expect(phone.getButton('Clock in')).toBeDisabled();
});

test('watches location only while a clock-in is imminent', async ({
  agency,
  openPhone,
  server,
}) => {
  await server.setTime('2027-01-12T08:00');
  const phone = await openPhone(agency.worker);
  await phone.pressButton('Open clock');
  await expect(phone.getText('Clock-in opens in 45m, at 08:45.')).toBeVisible();
  await expectWatchCount(phone, 0);

  const steps = [
    [() => server.setTime('2027-01-12T08:45'), 1],
    [() => phone.moveToBackground(), 0],
    [() => phone.returnToForeground(), 1],
    [() => phone.pressButton('Close'), 0],
    [() => phone.pressButton('Open clock'), 1],
    [() => phone.pressButton('Clock in'), 0],
  ];
  for (const [performStep, expectedCount] of steps) {
    await performStep();
    await expectWatchCount(phone, expectedCount);
  }
});

test('shows the running timer after an offline restart', async ({ agency, openPhone, server }) => {
  await agency.clockIn(shift.id);
  await server.setTime('2027-01-12T11:00');
  const phone = await openPhone(agency.worker);
  await expect(phone.getButton('Clock out')).toBeEnabled();
  await phone.page.waitForFunction(() => JSON.stringify(localStorage).includes('clocked_in'));

  await phone.setState({ isOnline: false });
  await phone.restartApp();

  await expect(phone.page.getByRole('timer')).toHaveText(/^2:10:\d\d$/);
  await expect(phone.getButton('Clock out')).toBeDisabled();
});

test('clocks out with no fix and ends on a summary', async ({ agency, openPhone, server }) => {
  await agency.collections.shifts.doc(shift.id).update({ unpaidBreakMin: 30 });
  await agency.clockIn(shift.id);
  await server.setTime('2027-01-12T17:30');
  const phone = await openPhone(agency.worker, { location: null });

  await confirmClockOut(phone);

  await expect(phone.getText('8h 40m verified, less 30m unpaid break')).toBeVisible();
  await expect(phone.getText('Unverified clock-out')).toBeVisible();
  await expectWatchCount(phone, 0);
});

test('leads from a clock-out to the next open shift', async ({ agency, openPhone, server }) => {
  await agency.seedShift({ startAt: shift.endAt, endAt: parseTestTime('2027-01-12T22:00') });
  await agency.clockIn(shift.id);
  await server.setTime('2027-01-12T17:30');
  const phone = await openPhone(agency.worker);

  await confirmClockOut(phone);
  await phone.pressButton('Clock in');

  await expect(phone.getText('Clocked in 17:30')).toBeVisible();
});
