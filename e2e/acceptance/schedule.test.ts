import { getIsoWeekday } from '@dutymark/domain';
import { parseTestTime } from '@dutymark/domain/testing';
import { countBy, sortBy } from 'es-toolkit';

import { expect, test } from '../support/fixtures';

const THURSDAY_TIMES = { localStart: '2027-01-14T09:00', localEnd: '2027-01-14T17:00' };

let phone;
test.beforeEach(async ({ agency, openPhone }) => {
  phone = await openPhone(agency.owner);
  await phone.openTab('Shifts');
});

async function readShifts(agency) {
  return sortBy(await agency.readCollection('shifts'), ['startAt']);
}

async function openThursdayShiftMenu() {
  await phone.getByRole('radio', /^Thursday/).click();
  await phone.pressButton(/^Amara Obi/);
}

test('creates Monday to Friday for 12 weeks from one form', async ({ agency }) => {
  await phone.pressButton('New shift');
  await phone.pickDate('Date', '2027-01-18');
  await phone.pickOption('Staff member', 'Amara Obi');
  await phone.pickOption('Repeat', 'For 12 weeks');
  for (const weekday of ['Tue', 'Wed', 'Thu', 'Fri']) {
    await phone.getByRole('checkbox', weekday).click();
  }
  await phone.pressButton('Create 60 shifts');

  await expect(phone.getText('Week: 5 shifts · 40h')).toBeVisible();
  const countsByWeekday = countBy(await readShifts(agency), (shift) =>
    getIsoWeekday(shift.workDate),
  );
  expect(countsByWeekday).toEqual({ 1: 12, 2: 12, 3: 12, 4: 12, 5: 12 });
});

test('names the date of an overlap and keeps the form for a correction', async ({ agency }) => {
  await agency.createShift({ ...THURSDAY_TIMES, unpaidBreakMin: 30 });
  await openThursdayShiftMenu();
  await phone.pressButton('Duplicate');
  await phone.fillField('Instructions', 'Use the side gate');
  await phone.pressButton('Create shift');
  await expect(phone.getText(/overlaps another shift .* on Thu 14 Jan/)).toBeVisible();

  await phone.pickTime('Start', '22:00');
  await phone.pickTime('End', '06:00');
  await expect(phone.getText('Ends next day, Fri 15 Jan')).toBeVisible();
  await phone.pressButton('Create shift');

  await expect(phone.getText('22:00 – 06:00 Fri')).toBeVisible();
  expect((await readShifts(agency))[1]).toMatchObject({
    endAt: parseTestTime('2027-01-15T06:00'),
    unpaidBreakMin: 30,
    instructions: 'Use the side gate',
  });
});

test('fills next week in two taps, and a second copy adds nothing', async ({ agency }) => {
  await agency.createShift({ ...THURSDAY_TIMES, weekdays: [4, 5, 6] });
  await expect(phone.getText('Week: 3 shifts · 24h')).toBeVisible();

  await phone.pressButton('Copy week');
  await phone.pressButton('Copy 3 shifts');

  await expect(phone.getByRole('radio', 'Thursday 21 January')).toBeChecked();
  await expect(phone.getText('Week: 3 shifts · 24h')).toBeVisible();

  await phone.pressButton('Previous week');
  await phone.pressButton('Copy week');
  await expect(phone.getText('Already in that week')).toBeVisible();
  await expect(phone.getButton('Copy shifts')).toBeDisabled();
});

test('edits a shift and the following ones', async ({ agency }) => {
  await agency.createShift({ ...THURSDAY_TIMES, weekCount: 3 });
  await phone.pressButton('Next week');
  await openThursdayShiftMenu();
  await phone.pressButton('Edit shift');
  await phone.getByRole('radio', 'This and following').click();
  await phone.pickTime('Start', '10:00');
  await phone.pressButton('Save changes');

  await expect(phone.getText('10:00 – 17:00')).toBeVisible();
  expect((await readShifts(agency)).map(({ startAt }) => startAt)).toEqual(
    ['2027-01-14T09:00', '2027-01-21T10:00', '2027-01-28T10:00'].map(parseTestTime),
  );
});

test('cancels one shift of a series', async ({ agency }) => {
  await agency.createShift({ ...THURSDAY_TIMES, weekCount: 2 });
  await openThursdayShiftMenu();
  await phone.pressButton('Cancel shift');
  await phone.answerDialog('Cancel shift');

  await expect(phone.getByRole('heading', 'Cancelled · 1')).toBeVisible();
  expect((await readShifts(agency)).map(({ status }) => status)).toEqual([
    'cancelled',
    'scheduled',
  ]);
});

test('filters the totals by staff member and by site', async ({ agency }) => {
  const site = await agency.seedSite({ name: 'Elm Lodge' });
  await agency.createShift();
  await agency.createShift({ siteId: site.id, staffUserId: null });
  await expect(phone.getText('Week: 2 shifts · 17h')).toBeVisible();

  await phone.pressButton('All staff');
  await phone.getByRole('radio', 'Amara Obi').click();
  await expect(phone.getText('Week: 1 shift · 8h 30m')).toBeVisible();

  await phone.pressButton('All sites');
  await phone.getByRole('radio', 'Elm Lodge').click();
  await expect(phone.getText('No matching shifts')).toBeVisible();
});

test('leads through adding the first site to the shift form', async ({ agency }) => {
  await agency.collections.sites.doc(agency.site.id).delete();
  await phone.pressButton('New shift');
  await phone.pressButton('Add a site');
  await phone.fillField('Name', 'Elm Lodge');
  await phone.fillField('Address', 'elm grove');
  await phone.pressButton(/^3 Elm Grove, Bristol/);
  await phone.pressButton('Save site');

  await expect(phone.getButton('Site: Elm Lodge')).toBeVisible();
});

test('starts a new shift at the site of the filter', async ({ agency }) => {
  await agency.seedSite({ name: 'Elm Lodge' });
  await phone.pressButton('All sites');
  await phone.getByRole('radio', 'Elm Lodge').click();

  await phone.pressButton('New shift');

  await expect(phone.getButton('Site: Elm Lodge')).toBeVisible();
});

test('gives each day a 44 pt target in a 320 pt window', async () => {
  await phone.page.setViewportSize({ width: 320, height: 568 });

  const getDayWidth = async () => (await phone.getByRole('radio', /^Monday/).boundingBox())?.width;
  await expect.poll(getDayWidth).toBeGreaterThanOrEqual(44);
});
