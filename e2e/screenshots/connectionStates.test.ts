import { SECOND_MS } from '@dutymark/domain';

import { captureScreen } from '../support/captureScreen';
import { LISTEN_URL, openAuditLog } from '../support/dashboard';
import { expect, test } from '../support/fixtures';
import { openSites } from '../support/siteSteps';
import { openBilling } from '../support/teamSteps';

const LISTENER_TIMEOUT_MS = 15 * SECOND_MS;

const OPENERS_BY_SCREEN_NAME = {
  audit: openAuditLog,
  billing: openBilling,
  dashboard: (phone) => phone.restartApp(),
  schedule: (phone) => phone.openTab('Shifts'),
  'shift-detail': (phone) => phone.pressButton(/^Amara Obi/),
  sites: openSites,
  'team-list': (phone) => phone.openTab('Staff'),
  timesheets: (phone) => phone.openTab('Timesheets'),
};

for (const [screenName, openScreen] of Object.entries(OPENERS_BY_SCREEN_NAME)) {
  test(`${screenName} without data`, async ({ agency, openPhone }) => {
    await agency.seedShift();
    const phone = await openPhone(agency.owner);
    await expect(phone.getText('Live')).toBeVisible();
    // The handler never responds, so no new listener receives a snapshot.
    await phone.page.route(LISTEN_URL, () => {});
    await phone.page.clock.install();

    await openScreen(phone);
    await expect(phone.getByRole('progressbar', 'Loading')).toBeVisible();
    await captureScreen(phone, `${screenName}-loading`);

    await phone.page.clock.fastForward(LISTENER_TIMEOUT_MS);
    await expect(phone.getByRole('heading', 'Couldn’t load this')).toBeVisible();
    await captureScreen(phone, `${screenName}-error`);

    await phone.setState({ isOnline: false });
    await expect(phone.getByRole('heading', 'You’re offline')).toBeVisible();
    await captureScreen(phone, `${screenName}-offline`);
  });
}
