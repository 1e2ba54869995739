import { LIMITS } from '@dutymark/domain';

import { createPayrollFixture } from '../testing/createPayrollFixture';

let fixture;
beforeEach(async () => {
  fixture = await createPayrollFixture();
});
afterEach(() => jest.restoreAllMocks());

const exportTimesheet = (overrides = {}) => fixture.exportCsv('exportTimesheet', overrides);

async function listExportedNames(overrides = {}) {
  const { csv } = await exportTimesheet(overrides);
  const rows = csv.split('\r\n').slice(1, -1);
  return rows.map((row) => row.split(',')[0]);
}

it('exports a draft line in a file named after the period', async () => {
  await expect(exportTimesheet()).resolves.toEqual({
    fileName: 'timesheet-2027-01-11-to-2027-01-17.csv',
    csv: expect.stringContaining('2027-01-12 09:00,2027-01-12 17:30,8.50,0,,\r\n'),
  });
});

it('includes both end dates and orders by date', async () => {
  for (const workDate of ['2027-01-18', '2027-01-17', '2027-01-11', '2027-01-10']) {
    await fixture.seedLine({ workDate, staffName: workDate });
  }

  expect(await listExportedNames()).toEqual(['2027-01-11', 'Amara Obi', '2027-01-17']);
});

it('orders lines with the same start by name, then by id', async () => {
  await fixture.seedLine({ id: 'line-3', staffName: 'Abe', siteName: 'Ash' });
  await fixture.seedLine({ id: 'line-1', staffName: 'Zoe' });
  await fixture.seedLine({ id: 'line-2', staffName: 'Abe', siteName: 'Yew' });

  const { csv } = await exportTimesheet();

  expect(csv).toMatch(/Abe,Yew.*Abe,Ash.*Amara Obi.*Zoe/s);
});

it.each([
  [{ staffUserId: 'worker-2' }, ['Worker', 'Both']],
  [{ siteId: 'site-2' }, ['Site', 'Both']],
  [{ staffUserId: 'worker-2', siteId: 'site-2' }, ['Both']],
])('filters by %j', async (filter, expectedNames) => {
  const [staffUserId, siteId] = ['worker-2', 'site-2'];
  await fixture.seedLine({ staffUserId, staffName: 'Worker' });
  await fixture.seedLine({ siteId, staffName: 'Site' });
  await fixture.seedLine({ staffUserId, siteId, staffName: 'Both', workDate: '2027-01-13' });

  expect(await listExportedNames(filter)).toEqual(expectedNames);
});

it('keeps the lines of a deactivated worker', async () => {
  await fixture.callAs(fixture.owner, 'deactivateMember', { userId: fixture.worker.userId });

  expect(await listExportedNames()).toEqual(['Amara Obi']);
});

it('accepts 366 days', async () => {
  expect(await listExportedNames({ toDate: '2028-01-11' })).toEqual(['Amara Obi']);
});

it('refuses 367 days', async () => {
  await expect(exportTimesheet({ toDate: '2028-01-12' })).toBeRefused('export_too_large', {
    limit: 366,
  });
});

it('refuses more lines than exportLineCount', async () => {
  jest.replaceProperty(LIMITS, 'exportLineCount', 1);
  await fixture.seedLine();

  await expect(exportTimesheet()).toBeRefused('export_too_large', { limit: 1 });
});

it('refuses a toDate before fromDate', async () => {
  await expect(exportTimesheet({ toDate: '2027-01-10' })).toBeRefused('invalid_input', {
    field: 'toDate',
  });
});
