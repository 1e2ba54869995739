import { buildPushPayload } from '@dutymark/domain';
import { parseTestTime } from '@dutymark/domain/testing';

import { seedOtherAgencyShift, setDeviceTime } from '../support/clockScreen';
import { expect, test } from '../support/fixtures';
import { seedMessages } from '../support/seedMessages';

test('leads to an open shift in another agency', async ({ agency, openPhone }) => {
  await seedOtherAgencyShift(agency.worker);
  const phone = await openPhone(agency.worker);
  await expect(phone.getText('Clock-in is open at Dock Gate.')).toBeVisible();

  await phone.pressButton('Switch');

  await expect(phone.getByRole('heading', 'Dock Gate')).toBeVisible();
  await expect(phone.getButton('Clock in')).toBeEnabled();
});

test('opens the Clock screen when a window opened in the background', async ({
  agency,
  openPhone,
  server,
}) => {
  await agency.createShift({ localStart: '2027-01-12T22:00', localEnd: '2027-01-13T06:00' });
  const phone = await openPhone();
  await setDeviceTime(phone, '2027-01-12T08:50');
  await phone.signIn(agency.worker);
  await expect(phone.getButton('Go to clock')).toBeVisible();

  await phone.moveToBackground();
  await setDeviceTime(phone, '2027-01-12T21:50');
  await server.setTime('2027-01-12T21:50');

  await expect(phone.getButton('Clock in')).toBeEnabled();
});

test('prefers a launch notification to the Clock screen', async ({ agency, openPhone }) => {
  await agency.seedShift();
  await seedMessages(agency, agency.worker, [{}]);
  const { docs } = await agency.collections.messages.get();

  const phone = await openPhone(agency.worker, {
    pressedNotification: buildPushPayload(docs[0].data()),
  });

  await phone.pressButton(/^Unread: Message from Priya Nair/);
  await expect(phone.getButton('Close sheet')).toBeVisible();
  await expect(phone.getButton('Clock in')).toBeHidden();
});

test('follows an edit while the Clock screen is open', async ({ agency, openPhone }) => {
  const shift = await agency.seedShift();
  const phone = await openPhone(agency.worker);
  await expect(phone.getButton('Clock in')).toBeEnabled();

  await agency.collections.shifts
    .doc(shift.id)
    .update({ startAt: parseTestTime('2027-01-12T11:00'), instructions: 'Use the side gate.' });

  await expect(phone.getButton('Clock in')).toBeDisabled();
  await expect(phone.getText('Use the side gate.')).toBeVisible();
});
