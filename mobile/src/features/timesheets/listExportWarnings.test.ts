import { listExportWarnings } from './listExportWarnings';

const PERIOD = { fromDate: '2027-01-11', toDate: '2027-01-17' };

function buildExport(fromDay, toDay, type = 'payroll') {
  return { type, fromDate: `2027-01-${fromDay}`, toDate: `2027-01-${toDay}` };
}

function listPayrollWarnings(summaryExports, counts = {}) {
  return listExportWarnings('payroll', PERIOD, {
    summaryExports,
    periodLineCount: 5,
    periodCarriedOutCount: 0,
    ...counts,
  });
}

it.each([
  ['the first export', []],
  ['a consecutive period', [buildExport('04', '10'), buildExport('05', '06')]],
  ['a repeat', [buildExport('11', '17'), buildExport('01', '31')]],
  ['an overlap with the other summary type', [buildExport('01', '31', 'site')]],
])('has no warning for %s', (_, summaryExports) => {
  expect(listPayrollWarnings(summaryExports)).toEqual([]);
});

it.each([
  ['an overlap', [buildExport('04', '11')], {}, 'already exported for 4 – 11 January'],
  ['a gap', [buildExport('01', '07')], {}, 'No payroll summary covers 8 – 10 January'],
  [
    'lines added since the first export',
    [buildExport('11', '17')],
    { periodCarriedOutCount: 2 },
    'leaves out 2 lines',
  ],
  ['closing an empty period', [], { periodLineCount: 0 }, 'closes it for good'],
])('warns of %s', (_, summaryExports, counts, expectedText) => {
  expect(listPayrollWarnings(summaryExports, counts)).toEqual([
    expect.stringContaining(expectedText),
  ]);
});
