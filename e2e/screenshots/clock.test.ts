import { buildTestLocation, parseTestTime } from '@dutymark/domain/testing';

import { captureScreen } from '../support/captureScreen';
import { addNote, confirmClockOut, setDeviceTime } from '../support/clockScreen';
import { expect, test } from '../support/fixtures';

const NEAR_LOCATION = { lat: 51.46255, lng: -2.6009, accuracyM: 9, isMocked: false };
const FAR_LOCATION = { lat: 51.46395, lng: -2.59685, accuracyM: 12, isMocked: false };
const SMALL_VARIANT = { hasSmallVariant: true };

async function captureState(phone, expectedText, name, options = {}) {
  await expect(phone.getText(expectedText)).toBeVisible();
  await captureScreen(phone, `clock-${name}`, options);
}

async function setTime(server, phone, localTime) {
  await setDeviceTime(phone, `2027-01-12T${localTime}`);
  await server.setTime(`2027-01-12T${localTime}`);
}

test('location states', async ({ agency, openPhone }) => {
  await agency.seedShift();
  const phone = await openPhone(agency.worker, { locationAccess: 'undetermined' });
  const states = [
    [{}, 'Show you’re on site', 'permission-request', SMALL_VARIANT],
    [{ locationAccess: 'denied' }, 'Location isn’t allowed', 'permission-denied'],
    [{ locationAccess: 'approximate' }, 'Precise location is off', 'approximate'],
    [{ locationAccess: 'disabled' }, 'Location is switched off', 'location-off'],
    [{ locationAccess: 'granted', location: null }, 'Finding your location…', 'locating'],
    [{ location: FAR_LOCATION }, '400 m from the site', 'too-far', SMALL_VARIANT],
    [{ location: buildTestLocation(-12_400) }, '12.4 km from the site', 'distant'],
    [{ location: { ...NEAR_LOCATION, accuracyM: 180 } }, 'Weak location signal', 'poor-accuracy'],
    [{ location: { ...NEAR_LOCATION, isMocked: true } }, 'Simulated location', 'mocked'],
    [{ location: NEAR_LOCATION }, 'You’re on site', 'ready', SMALL_VARIANT],
    [{ isOnline: false }, 'Connect to clock in.', 'offline'],
  ];
  for (const [phoneState, ...captureArguments] of states) {
    await phone.setState(phoneState);
    await captureState(phone, ...captureArguments);
  }
});

test('no open window', async ({ agency, openPhone }) => {
  const phone = await openPhone(agency.worker, { is24HourClock: false, timezone: 'Europe/Paris' });
  await phone.pressButton('Open clock');
  await captureState(phone, 'No shift to clock in to', 'no-shift');

  const site = await agency.seedSite({
    name: 'St Bartholomew’s Residential and Nursing Care Home, East Wing',
    radiusM: 1000,
  });
  await agency.seedShift({
    siteId: site.id,
    siteName: site.name,
    startAt: parseTestTime('2027-01-12T22:00'),
    endAt: parseTestTime('2027-01-13T06:00'),
  });
  await captureState(phone, 'Too early to clock in', 'too-early', SMALL_VARIANT);

  await agency.rootCollections.agencies.doc(agency.id).update({ status: 'cancelled' });
  await captureState(phone, 'Clock-in is paused', 'read-only');
});

test('running shift and summary', async ({ agency, openPhone, server }) => {
  await agency.seedShift({ unpaidBreakMin: 30 });
  const phone = await openPhone(agency.worker);
  await setTime(server, phone, '08:56');
  await phone.pressButton('Clock in');
  await captureState(phone, 'Clocked in 08:56', 'started');

  await setTime(server, phone, '09:20');
  await expect(phone.getText(/8h 10m left/)).toBeVisible();
  await addNote(phone, 'Handover done. Room 4 needs a GP call before noon.');
  await expect(phone.getText('Sending…')).toBeHidden();
  await setTime(server, phone, '12:38');
  await phone.fillField('Note', 'Lunch served, everyone ate well');
  await captureState(phone, 'Draft saved', 'running', SMALL_VARIANT);

  await phone.setState({ isOnline: false });
  await phone.pressButton('Add note');
  await captureState(phone, 'Will send when you’re back online', 'running-offline', SMALL_VARIANT);

  await phone.setState({ isOnline: true, location: FAR_LOCATION });
  await setTime(server, phone, '17:42');
  await captureState(phone, /12m over/, 'overtime');

  await phone.pressButton('Clock out');
  await captureState(phone, 'Clock out now?', 'out-dialog');

  await phone.answerDialog('Clock out');
  await captureState(phone, 'Off-site clock-out', 'summary', SMALL_VARIANT);
});

test('next shift after a clock-out', async ({ agency, openPhone, server }) => {
  const firstShift = await agency.seedShift({ instructions: 'Use the side entrance after 17:00.' });
  await agency.seedShift({ startAt: firstShift.endAt, endAt: parseTestTime('2027-01-12T22:00') });
  await agency.clockIn(firstShift.id);
  await server.setTime('2027-01-12T17:28');
  const phone = await openPhone(agency.worker);
  await captureState(phone, 'Instructions', 'instructions');

  await confirmClockOut(phone);
  await captureState(phone, 'You’re on site', 'next-shift');
});
