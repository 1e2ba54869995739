import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { seedSchedule, seedShiftAt } from '../support/seedSchedule';
import { seedPeople } from '../support/staffList';

async function openSchedule(agency, openPhone, phoneState = {}) {
  const phone = await openPhone(agency.owner, phoneState);
  await phone.openTab('Shifts');
  return phone;
}

test('schedule, menus and week copy', async ({ agency, openPhone }) => {
  await seedSchedule(agency);
  const phone = await openSchedule(agency, openPhone);
  await expect(phone.getByRole('heading', 'Oak House')).toBeVisible();
  await captureScreen(phone, 'schedule-today');

  await phone.pressButton(/^Sami Haddad/);
  await captureScreen(phone, 'schedule-actions', { hasSmallVariant: true });
  await phone.pressButton('Cancel this and following');
  await captureScreen(phone, 'schedule-cancel-dialog');
  await phone.answerDialog('Keep shifts');
  await phone.pressButton('Reassign or offer');
  await expect(phone.getByRole('radio', /^Tom Reyes/)).toBeVisible();
  await captureScreen(phone, 'schedule-reassign', { hasSmallVariant: true });
  await phone.getByRole('radio', /^Tom Reyes/).click();
  await expect(phone.getButton('Call Tom Reyes')).toBeVisible();
  await captureScreen(phone, 'schedule-contact-prompt');
  await phone.pressButton('Done');

  await phone.getByRole('radio', /^Thursday/).click();
  await captureScreen(phone, 'schedule-day', { hasSmallVariant: true });
  await phone.pressButton(/^Assign/);
  await captureScreen(phone, 'schedule-assign');
  await phone.pressButton('Close sheet');

  await phone.pressButton('Copy week');
  await expect(phone.getButton('Copy 11 shifts')).toBeVisible();
  await captureScreen(phone, 'schedule-copy-preview', { hasSmallVariant: true });
  await phone.pressButton('Previous week to copy from');
  await expect(phone.getText('Nothing to copy')).toBeVisible();
  await captureScreen(phone, 'schedule-copy-empty');
  await phone.setState({ isOnline: false });
  await phone.pressButton('Next week to copy from');
  await captureScreen(phone, 'schedule-copy-offline');
  await phone.pressButton('Close');
  await captureScreen(phone, 'schedule-stale');
});

test('week copy in progress', async ({ agency, openPhone }) => {
  await seedSchedule(agency);
  const phone = await openSchedule(agency, openPhone);
  await phone.pressButton('Next week');
  await expect(phone.getText(/^Week: /)).toBeVisible();
  await phone.pressButton('Previous week');
  await phone.pressButton('Copy week');
  await expect(phone.getButton('Copy 11 shifts')).toBeVisible();
  // The handler never responds; the seeded shift simulates the first committed batch.
  await phone.page.route('**/copyWeek', () => {});
  await phone.pressButton('Copy 11 shifts');
  await seedShiftAt(agency, '2027-01-19T06:00', agency.worker, agency.site);
  await expect(phone.getText('1 of 11')).toBeVisible();
  await captureScreen(phone, 'schedule-copy-progress', { hasSmallVariant: true });
});

test('shift form', async ({ agency, openPhone }) => {
  await seedSchedule(agency);
  const phone = await openSchedule(agency, openPhone);
  await phone.pressButton(/^Sami Haddad/);
  await phone.pressButton('Edit shift');
  await expect(phone.getButton('Save changes')).toBeVisible();
  await captureScreen(phone, 'schedule-form-edit');
  await phone.pressButton('Close');

  await phone.pressButton('New shift');
  await captureScreen(phone, 'schedule-form-new', { hasSmallVariant: true });
  await phone.pressButton('Create shift');
  await captureScreen(phone, 'schedule-form-errors');

  await phone.pickOption('Site', 'Oak House');
  await phone.pickTime('Start', '22:00');
  await phone.pickTime('End', '06:00');
  await phone.pickOption('Staff member', 'Amara Obi');
  await phone.pickOption('Repeat', 'For 4 weeks');
  await phone.getByRole('checkbox', 'Fri').click();
  await captureScreen(phone, 'schedule-form-repeat', { hasSmallVariant: true });
  await phone.pressButton('Create 8 shifts');
  await expect(phone.getText(/^This overlaps/)).toBeVisible();
  await captureScreen(phone, 'schedule-form-overlap');
});

test('empty and read-only schedule', async ({ agency, openPhone, server }) => {
  await agency.collections.sites.doc(agency.site.id).delete();
  const phone = await openSchedule(agency, openPhone);
  await expect(phone.getText('No shifts on Tue 12 Jan')).toBeVisible();
  await captureScreen(phone, 'schedule-empty');
  await phone.pressButton('Add a shift');
  await captureScreen(phone, 'schedule-form-no-site');
  await phone.pressButton('Close');

  await server.setTime('2027-02-02T09:00');
  await expect(phone.getText('No shifts on Tue 2 Feb')).toBeVisible();
  await captureScreen(phone, 'schedule-read-only');
});

test('long names and 500 staff', async ({ agency, openPhone }) => {
  const site = await agency.seedSite({
    name: 'St Bartholomew’s Residential and Nursing Care Home, East Wing',
  });
  const member = await agency.seedMember({
    name: 'Alexandra Konstantina Papadopoulou-Featherstonehaugh',
    status: 'invited',
  });
  await seedPeople(agency, 498);
  await seedShiftAt(agency, '2027-01-12T22:00', member, site);
  await seedShiftAt(agency, '2027-01-12T22:30', null, site, { isOffered: true });
  const phone = await openSchedule(agency, openPhone, {
    is24HourClock: false,
    timezone: 'Europe/Madrid',
  });
  await expect(phone.getText('Invite pending')).toBeVisible();
  await captureScreen(phone, 'schedule-long-names', { hasSmallVariant: true });

  await phone.pressButton(/^Assign/);
  await expect(phone.getByRole('radio', /^Amara Obi/)).toBeVisible();
  await captureScreen(phone, 'schedule-assign-500-staff');
});
