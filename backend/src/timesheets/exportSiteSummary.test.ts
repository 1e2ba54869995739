import { createPayrollFixture } from '../testing/createPayrollFixture';

let fixture;
beforeEach(async () => {
  fixture = await createPayrollFixture();
});

it('lists the totals of an archived site', async () => {
  await fixture.seedLine({ staffUserId: 'worker-2', adjustmentMin: 15, status: 'approved' });
  await fixture.approveLines();
  await fixture.callAs(fixture.owner, 'archiveSite', { siteId: fixture.site.id });

  const { csv } = await fixture.exportCsv('exportSiteSummary');

  expect(csv.split('\r\n')).toEqual([
    '\uFEFFSite,Scheduled (min),Verified (min),Adjustment (min),Payable (min),Payable hours',
    'Oak House,1020,1020,15,1035,17.25',
    '',
  ]);
});

it('refuses a period with a draft line', async () => {
  await expect(fixture.exportCsv('exportSiteSummary')).toBeRefused('period_has_drafts');
});
