import { SECOND_MS } from '@dutymark/domain';

import { captureScreen } from '../support/captureScreen';
import { LISTEN_URL, openAuditLog, QUERY_URL, seedNamedShift } from '../support/dashboard';
import { expect, test } from '../support/fixtures';
import { openSites } from '../support/siteSteps';
import { openBilling } from '../support/teamSteps';

const LOAD_TIMEOUT_MS = 15 * SECOND_MS;

const OPENERS_BY_SCREEN_NAME = {
  audit: openAuditLog,
  billing: openBilling,
  dashboard: (phone) => phone.restartApp(),
  schedule: (phone) => phone.openTab('Shifts'),
  sites: openSites,
  'team-list': (phone) => phone.openTab('Staff'),
  timesheets: (phone) => phone.openTab('Timesheets'),
};

async function captureStatesWithoutData(phone, screenName, openScreen) {
  // The handlers never respond, so no new listener or query receives data.
  await phone.page.route(LISTEN_URL, () => {});
  await phone.page.route(QUERY_URL, () => {});
  await phone.page.clock.install();

  await openScreen(phone);
  await expect(phone.getByRole('progressbar', 'Loading')).toBeVisible();
  await captureScreen(phone, `${screenName}-loading`);

  await phone.page.clock.fastForward(LOAD_TIMEOUT_MS);
  await expect(phone.getByRole('heading', 'Couldn’t load this')).toBeVisible();
  await captureScreen(phone, `${screenName}-error`);

  await phone.setState({ isOnline: false });
  await expect(phone.getByRole('heading', 'You’re offline')).toBeVisible();
  await captureScreen(phone, `${screenName}-offline`);
}

for (const [screenName, openScreen] of Object.entries(OPENERS_BY_SCREEN_NAME)) {
  test(`${screenName} without data`, async ({ agency, openPhone }) => {
    await agency.seedShift();
    const phone = await openPhone(agency.owner);
    await expect(phone.getText('Live')).toBeVisible();

    await captureStatesWithoutData(phone, screenName, openScreen);
  });
}

test('shift-detail of a shift that is in no loaded list', async ({ agency, openPhone }) => {
  await seedNamedShift(agency, 'Amara Obi', '13T09:00', '13T17:00');
  const phone = await openPhone(agency.owner);
  await phone.openTab('Staff');
  await phone.pressButton(/^Amara Obi/);
  const shiftRow = phone.getButton(/09:00 – 17:00/);
  await shiftRow.waitFor();

  await captureStatesWithoutData(phone, 'shift-detail', () => shiftRow.click());
});
