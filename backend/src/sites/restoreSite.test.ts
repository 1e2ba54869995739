import { createTestAgency } from '../testing/createTestAgency';

it('restores an archived site', async () => {
  const fixture = await createTestAgency();
  const site = await fixture.seedSite({ archived: true });

  await fixture.callAs(fixture.owner, 'restoreSite', { siteId: site.id });

  expect(await fixture.readDocument('sites', site.id)).toMatchObject({ archived: false });
});
