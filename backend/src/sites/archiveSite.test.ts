import { UNASSIGNED_FIELDS } from '@dutymark/domain/testing';

import { createTestAgency } from '../testing/createTestAgency';

let fixture;
beforeEach(async () => {
  fixture = await createTestAgency();
});

function archiveSite(siteId = fixture.site.id) {
  return fixture.callAs(fixture.owner, 'archiveSite', { siteId });
}

it('archives a site whose shifts are closed', async () => {
  await fixture.seedShift({ status: 'completed' });

  await archiveSite();

  expect(await fixture.readDocument('sites', fixture.site.id)).toMatchObject({ archived: true });
});

it('ignores an unassigned shift that has ended', async () => {
  const shift = await fixture.seedShift(UNASSIGNED_FIELDS);
  fixture.setNow(shift.endAt);

  await expect(archiveSite()).resolves.toEqual({});
});

it.each(['scheduled', 'late', 'clocked_in'])('refuses a site with a %s shift', async (status) => {
  await fixture.seedShift({ status });

  await expect(archiveSite()).toBeRefused('site_in_use');
});

it('refuses an unknown siteId', async () => {
  await expect(archiveSite('unknown')).toBeRefused('not_found');
});
