import { expect, test } from '../support/fixtures';
import { openSites } from '../support/siteSteps';

let phone;
test.beforeEach(async ({ agency, openPhone }) => {
  phone = await openPhone(agency.owner);
  await openSites(phone);
});

async function fillNewSite(address) {
  await phone.pressButton('New site');
  await phone.fillField('Name', 'Elm Lodge');
  await phone.fillField('Address', address);
}

test('adds a site from an address match', async ({ agency }) => {
  await fillNewSite('elm grove');
  await phone.pressButton(/^3 Elm Grove, Bristol/);
  await phone.pressButton('Save site');

  await expect(phone.getButton(/^Elm Lodge/)).toBeVisible();
  expect(await agency.readCollection('sites')).toContainEqual(
    expect.objectContaining({
      address: '3 Elm Grove, Bristol',
      lat: 51.4545,
      lng: -2.588,
      radiusM: 150,
    }),
  );
});

test('requires a pin and keeps the typed address', async () => {
  await fillNewSite('9 Unlisted Close');
  await phone.pressButton('Save site');

  await expect(phone.getText('Place the pin so staff can clock in here.')).toBeVisible();
  await expect(phone.getField('Address')).toHaveValue('9 Unlisted Close');
});

test('sets the pin from the current location and stops the watch', async () => {
  await fillNewSite('9 Unlisted Close');
  await phone.pressButton('Use my location');

  await expect(phone.getText('51.46282, −2.60180')).toBeVisible();
  await expect.poll(async () => (await phone.getState()).locationWatchCount).toBe(0);
});

test('asks before discarding unsaved changes', async () => {
  await fillNewSite('elm');
  await phone.pressButton('Close');
  await phone.answerDialog('Keep editing');

  await expect(phone.getField('Name')).toHaveValue('Elm Lodge');
});

test('keeps the form when saving offline', async () => {
  await phone.pressButton(/^Oak House/);
  await phone.fillField('Name', 'Oak Court');
  await phone.setState({ isOnline: false });
  await phone.pressButton('Save site');

  await expect(phone.getText('You’re offline. Connect and try again.')).toBeVisible();
  await expect(phone.getField('Name')).toHaveValue('Oak Court');
});

test('archives a site', async () => {
  await phone.pressButton(/^Oak House/);
  await phone.pressButton('Archive');
  await phone.answerDialog('Archive site');

  await expect(phone.getByRole('heading', 'Archived')).toBeVisible();
});
