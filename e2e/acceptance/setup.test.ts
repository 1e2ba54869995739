import { UNASSIGNED_FIELDS } from '@dutymark/domain/testing';

import { expect, test } from '../support/fixtures';

/** The app writes its cache to storage after a short delay. */
function waitForStoredDismissal({ page }) {
  return page.waitForFunction(() => JSON.stringify(localStorage).includes('isSetupDismissed'));
}

test('ticks each item that has a record, then shows the dashboard', async ({
  agency,
  openPhone,
}) => {
  await agency.collections.memberships.doc(agency.worker.userId).delete();
  const phone = await openPhone(agency.owner);
  await expect(phone.getText('1 of 3 done')).toBeVisible();

  await phone.pressButton('Invite staff');
  await phone.fillField('Name', 'Sam Lee');
  await phone.fillField('Email', 'sam.lee@example.com');
  await phone.pressButton('Send invite');
  await phone.pressButton('Done');
  await expect(phone.getByRole('group', 'Invite staff, done')).toBeVisible();

  await agency.seedShift(UNASSIGNED_FIELDS);
  await expect(phone.getByRole('heading', 'Today')).toBeVisible();
});

test('remembers a skip after a restart', async ({ agency, openPhone }) => {
  const phone = await openPhone(agency.owner);
  await phone.pressButton('Skip for now');
  await waitForStoredDismissal(phone);
  await phone.restartApp();

  await expect(phone.getText(/^No shifts today/)).toBeVisible();
  await expect(phone.getButton('Skip for now')).toBeHidden();
});

test('shows the dashboard of a set-up agency on an offline start', async ({
  agency,
  openPhone,
}) => {
  await agency.seedShift();
  const phone = await openPhone(agency.owner);
  await waitForStoredDismissal(phone);
  await phone.setState({ isOnline: false });
  await phone.restartApp();

  await expect(phone.getByRole('heading', 'Today')).toBeVisible();
});
