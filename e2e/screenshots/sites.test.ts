import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openSites } from '../support/siteSteps';

test('site list and edit form', async ({ agency, openPhone }) => {
  await agency.seedSite({ name: 'Elm Lodge', address: '3 Elm Grove, Bristol', radiusM: 200 });
  await agency.seedSite({
    name: 'St Bartholomew’s Residential and Nursing Care Home, East Wing',
    radiusM: 1000,
  });
  await agency.seedSite({
    name: 'Harbour View',
    address: '8 Harbour Road, Portishead',
    archived: true,
  });
  const phone = await openPhone(agency.owner);
  await openSites(phone);
  await expect(phone.getText('Elm Lodge')).toBeVisible();
  await captureScreen(phone, 'sites-list');

  await phone.setState({ isOnline: false });
  await captureScreen(phone, 'sites-stale');

  await phone.pressButton(/^Oak House/);
  await captureScreen(phone, 'sites-edit', { hasSmallVariant: true });

  await phone.pressButton('Archive');
  await captureScreen(phone, 'sites-archive-dialog');
});

test('read-only agency', async ({ agency, openPhone, server }) => {
  await server.setTime('2027-01-27T09:00');
  const phone = await openPhone(agency.owner);
  await openSites(phone);
  await expect(phone.getButton(/^Oak House/)).toBeVisible();
  await captureScreen(phone, 'sites-read-only');
});

test('first site', async ({ agency, openPhone }) => {
  await agency.collections.sites.doc(agency.site.id).delete();
  const phone = await openPhone(agency.owner);
  await openSites(phone);
  await expect(phone.getText('No sites yet')).toBeVisible();
  await captureScreen(phone, 'sites-empty');

  await phone.pressButton('Add a site');
  await phone.pressButton('Save site');
  await captureScreen(phone, 'sites-form-errors');

  await phone.fillField('Address', 'bristol');
  await captureScreen(phone, 'sites-address-matches');
});
