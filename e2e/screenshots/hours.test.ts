import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  adjustLine,
  approveLines,
  createBackdatedLine,
  requestTime,
  seedClosedShifts,
  seedExportedWeek,
} from '../support/timesheets';

let phone;
test.beforeEach(async ({ agency, openPhone }) => {
  phone = await openPhone(agency.worker);
  await phone.openTab('Hours');
});

test('weeks and adjustments', async ({ agency }) => {
  await expect(phone.getText('No hours this week')).toBeVisible();
  await captureScreen(phone, 'hours-empty');

  const [elmLodge, riversideCourt] = await Promise.all(
    ['Elm Lodge', 'Riverside Court'].map((name) => agency.seedSite({ name })),
  );
  const lineIds = await seedClosedShifts(agency, [
    { localStart: '2027-01-04T09:00', scheduledMin: 510 },
    { localStart: '2027-01-05T09:00', verifiedMin: 452 },
    { localStart: '2027-01-07T07:00', scheduledMin: 440, site: elmLodge },
    { localStart: '2027-01-09T22:00', verifiedMin: 470, site: riversideCourt },
  ]);
  const [, shiftId] = lineIds;
  await adjustLine(agency, { lineId: shiftId, adjustmentMin: 30, reason: 'Handover' });
  await approveLines(agency, lineIds.slice(0, 3));
  await phone.pressButton('Previous week');
  await expect(phone.getText('3 of 4 approved')).toBeVisible();
  await captureScreen(phone, 'hours-week', { hasSmallVariant: true });

  const reason = 'I waited with a resident until the ambulance came, after I had clocked out.';
  const request = await requestTime(agency, { shiftId, claimedMin: 540, reason });
  const decision = { ...request, isApproved: true, reply: 'Thank you for staying.' };
  await agency.callAs(agency.owner, 'resolveTimeRequest', decision);
  await phone.pressButton('Next week');
  await expect(phone.getText('Correction for Tue 5 Jan')).toBeVisible();
  await captureScreen(phone, 'hours-correction');
  await phone.pressButton(/Correction for/);
  await phone.getText('Thank you for staying.').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'hours-shift-breakdown');
  await phone.pressButton('Back');

  await phone.setState({ isOnline: false });
  await captureScreen(phone, 'hours-stale');
  await phone.pressButton('Next week');
  await captureScreen(phone, 'hours-offline');
});

test('a line carried into the next payroll', async ({ agency }) => {
  await seedExportedWeek(agency);
  await approveLines(agency, [await createBackdatedLine(agency)]);
  await expect(phone.getText(/^Carried over/)).toBeVisible();
  await captureScreen(phone, 'hours-carried-in', { hasSmallVariant: true });
  await phone.pressButton('Previous week');
  await expect(phone.getText(/in the payroll that covers Mon 11 Jan/)).toBeVisible();
  await captureScreen(phone, 'hours-carried-out');
  await phone.pressButton(/No clock-in/);
  await phone.getByRole('group', 'Payable 3h').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'hours-carried-shift');
});

test('time request form', async ({ agency }) => {
  const site = await agency.seedSite({ name: 'St Bartholomew’s Residential and Nursing Home' });
  await seedClosedShifts(agency, [
    { localStart: '2027-01-05T22:00', flags: ['auto_clock_out'] },
    { localStart: '2027-01-08T09:00', scheduledMin: 1440, flags: ['missed'], site },
  ]);
  await phone.pressButton('Previous week');
  await phone.pressButton('Something wrong? Ask for a correction');
  await captureScreen(phone, 'hours-shift-choice');
  await phone.getByRole('radio', /Oak House/).click();
  await phone.fillField('Reason', 'My relief arrived 45 minutes late.');
  await phone.pressButton('Send request');
  await captureScreen(phone, 'hours-request-error');
  await phone.pickTime('Finished', '06:45');
  await captureScreen(phone, 'hours-request', { hasSmallVariant: true });
  await phone.pressButton('Send request');
  await expect(phone.getText('Request sent')).toBeVisible();
  await captureScreen(phone, 'hours-request-sent');

  await phone.pressButton('Something wrong? Ask for a correction');
  await phone.getByRole('radio', /Bartholomew/).click();
  await expect(phone.getButton('Finish day: Sat 9 Jan')).toBeVisible();
  await captureScreen(phone, 'hours-request-long-shift');
});
