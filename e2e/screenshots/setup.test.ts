import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('a new agency', async ({ agency, openPhone }) => {
  await agency.collections.memberships.doc(agency.worker.userId).delete();
  await agency.collections.sites.doc(agency.site.id).delete();
  const phone = await openPhone(agency.owner);
  await expect(phone.getText('0 of 3 done')).toBeVisible();
  await captureScreen(phone, 'setup-start');

  await agency.seedSite();
  await expect(phone.getText('1 of 3 done')).toBeVisible();
  await captureScreen(phone, 'setup-progress', { hasSmallVariant: true });

  await phone.openTab('Staff');
  await expect(phone.getText('No staff yet')).toBeVisible();
  await captureScreen(phone, 'team-empty');

  await phone.openTab('Agency');
  await expect(phone.getText('1 site')).toBeVisible();
  await captureScreen(phone, 'agency-menu', { hasSmallVariant: true });

  await phone.pressButton(/^Settings/);
  await captureScreen(phone, 'agency-settings');
});
