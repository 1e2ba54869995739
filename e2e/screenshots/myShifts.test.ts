import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { seedSchedule, seedShiftAt } from '../support/seedSchedule';

test('next shift, absence and running shift', async ({ agency, openPhone }) => {
  await seedSchedule(agency);
  const shiftId = await agency.createShift();
  const phone = await openPhone(agency.worker);
  await phone.pressButton('Close');
  await expect(phone.getButton(/^Claim/)).toBeVisible();
  await captureScreen(phone, 'my-shifts-next', { hasSmallVariant: true });

  await phone.pressButton(/^Claim/);
  await captureScreen(phone, 'my-shifts-claim-dialog');
  await phone.answerDialog('Not now');

  await phone.pressButton(/^Next shift: /);
  await expect(phone.getButton('I can’t make it')).toBeVisible();
  await captureScreen(phone, 'my-shifts-detail-actions', { hasSmallVariant: true });
  await phone.pressButton('I can’t make it');
  await captureScreen(phone, 'my-shifts-absence-sheet');
  await phone.pressButton('Close sheet');
  await phone.pressButton('Back');

  await agency.clockIn(shiftId);
  await expect(phone.getByRole('heading', 'On shift')).toBeVisible();
  await captureScreen(phone, 'my-shifts-running');
  await phone.setState({ isOnline: false });
  await captureScreen(phone, 'my-shifts-offline');
});

test('empty, long names and read-only', async ({ agency, openPhone, server }) => {
  const phone = await openPhone(agency.worker, { is24HourClock: false });
  await expect(phone.getText('No shifts assigned.')).toBeVisible();
  await captureScreen(phone, 'my-shifts-empty');

  const site = await agency.seedSite({
    name: 'St Bartholomew’s Residential and Nursing Care Home, East Wing',
    address: 'The Old Rectory, 148 Upper Cranbrook Road, Westbury-on-Trym, Bristol',
  });
  await seedShiftAt(agency, '2027-01-13T22:00', agency.worker, site);
  await seedShiftAt(agency, '2027-01-19T22:00', agency.worker, site, { hasAbsenceReport: true });
  await agency.createShift({
    staffUserId: null,
    isOffered: true,
    localStart: '2027-01-13T20:00',
    localEnd: '2027-01-14T08:00',
    weekCount: 5,
  });
  await expect(phone.getButton('Show all 5')).toBeVisible();
  await captureScreen(phone, 'my-shifts-long-names', { hasSmallVariant: true });

  await server.setTime('2027-02-02T19:00');
  await expect(phone.getText('No shifts assigned.')).toBeVisible();
  await captureScreen(phone, 'my-shifts-read-only');
});
