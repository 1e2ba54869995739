import { createTestAgency } from '../testing/createTestAgency';

const request = {
  siteId: 'site-2',
  name: 'Elm Lodge',
  address: '2 Elm Road',
  lat: 51.4779,
  lng: 0,
};

let fixture;
beforeEach(async () => {
  fixture = await createTestAgency();
});

function saveSite(overrides = {}) {
  return fixture.callAs(fixture.owner, 'saveSite', { ...request, ...overrides });
}

it('creates a site with the default radius', async () => {
  await saveSite();

  expect(await fixture.readDocument('sites', 'site-2')).toMatchObject({
    name: 'Elm Lodge',
    lng: 0,
    radiusM: 150,
    archived: false,
  });
});

it('keeps the stored radius when an update omits radiusM', async () => {
  await saveSite({ radiusM: 400 });
  await saveSite({ name: 'Elm Court' });

  expect(await fixture.readDocument('sites', 'site-2')).toMatchObject({
    name: 'Elm Court',
    radiusM: 400,
  });
});

it('renames the site on its scheduled shifts', async () => {
  const shift = await fixture.seedShift();

  await saveSite({ siteId: fixture.site.id });

  expect(await fixture.readDocument('shifts', shift.id)).toMatchObject({
    siteName: 'Elm Lodge',
    revision: 2,
  });
});

it('renames the site on more shifts than fit in one page', async () => {
  await Promise.all(Array.from({ length: 201 }, () => fixture.seedShift()));

  await saveSite({ siteId: fixture.site.id });

  const shifts = await fixture.readCollection('shifts');
  expect(shifts.map(({ siteName }) => siteName)).toEqual(Array(201).fill('Elm Lodge'));
});

it('keeps the site name on a completed shift', async () => {
  const shift = await fixture.seedShift({ status: 'completed' });

  await saveSite({ siteId: fixture.site.id });

  expect(await fixture.readDocument('shifts', shift.id)).toEqual(shift);
});

it.each([
  ['radiusM', 49],
  ['radiusM', 1001],
  ['lat', null],
  ['lng', 181],
  ['name', '  '],
  ['name', 'Oak \uD800'],
  ['address', 'a'.repeat(301)],
  ['siteId', '../other'],
])('refuses an invalid %s (case %#)', async (field, value) => {
  await expect(saveSite({ [field]: value })).toBeRefused('invalid_input', { field });
});
