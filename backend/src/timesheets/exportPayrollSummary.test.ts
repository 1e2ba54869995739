import { createPayrollFixture } from '../testing/createPayrollFixture';

let fixture;
beforeEach(async () => {
  fixture = await createPayrollFixture();
});

const exportSummary = (period = {}) => fixture.exportCsv('exportPayrollSummary', period);

it('lists each worker’s payroll ID and totals', async () => {
  const { userId: staffUserId } = await fixture.seedMember({ payrollId: 'P-007' });
  await fixture.seedLine({ staffUserId, staffName: 'Bo Chen', status: 'approved' });
  await fixture.addAdjustment(-30);
  await fixture.approveLines();

  const { csv } = await exportSummary();

  expect(csv.split('\r\n')).toEqual([
    '\uFEFFStaff,Payroll ID,Verified (min),Adjustment (min),Payable (min),Payable hours',
    'Amara Obi,,510,-30,480,8.00',
    'Bo Chen,P-007,510,0,510,8.50',
    '',
  ]);
});

it('counts a negative correction in the period in which it was made', async () => {
  await fixture.approveLines();
  const { lineId } = await fixture.addCorrection(-30);
  await fixture.approveLines({ lineIds: [lineId] });

  const { csv } = await exportSummary({ fromDate: '2027-01-18', toDate: '2027-01-24' });

  expect(csv).toContain('\r\nAmara Obi,,0,-30,-30,-0.50\r\n');
});

it('refuses a period with a draft line', async () => {
  await expect(exportSummary()).toBeRefused('period_has_drafts');
});
