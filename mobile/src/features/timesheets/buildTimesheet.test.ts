import {
  formatPayrollSummaryCsv,
  formatSiteSummaryCsv,
  isLineInSummary,
  sumLinesByGroup,
} from '@dutymark/domain';
import { buildTestLine } from '@dutymark/domain/testing';
import fc from 'fast-check';
import Papa from 'papaparse';

import { EMPTY_FILTER } from '../../components/recordFilter';
import { buildTimesheet } from './buildTimesheet';
import { listSections } from './timesheetViews';

const PERIOD = { fromDate: '2027-01-11', toDate: '2027-01-17' };
const CARRIED_IN = { status: 'approved', workDate: '2027-01-05', carriedToDate: '2027-01-11' };
const CARRIED_WITHIN = { status: 'approved', workDate: '2027-01-11', carriedToDate: '2027-01-13' };
const CARRIED_OUT = { status: 'approved', workDate: '2027-01-12', carriedToDate: '2027-01-18' };
const pendingRequest = { shiftId: 'shift-1' };

function buildPeriodTimesheet(records, filter = EMPTY_FILTER) {
  return buildTimesheet({ pendingRequests: [], summaryExports: [], ...records }, PERIOD, filter);
}

it.each([
  ['an unflagged draft', {}, [], 0, 1],
  ['a flagged draft', { flags: ['late'] }, [], 1, 0],
  ['a flagged draft whose request was resolved', { flags: ['missed'], isReviewed: true }, [], 0, 1],
  ['a draft with a pending request', {}, [pendingRequest], 1, 0],
  ['an approved line with a pending request', { status: 'approved' }, [pendingRequest], 1, 0],
  ['a flagged approved line', { flags: ['late'], status: 'approved' }, [], 0, 0],
  ['a flagged open line', { flags: ['late'], isOpen: true }, [], 0, 0],
])('classifies %s', (_, overrides, pendingRequests, reviewCount, readyCount) => {
  const timesheet = buildPeriodTimesheet({ lines: [buildTestLine(overrides)], pendingRequests });

  expect(timesheet.reviewRows).toHaveLength(reviewCount);
  expect(timesheet.readyRows).toHaveLength(readyCount);
});

it('applies the filter to the totals but not to the draft count', () => {
  const lines = [buildTestLine(), buildTestLine({ siteId: 'site-2', verifiedMin: 60 })];

  expect(buildPeriodTimesheet({ lines }, { ...EMPTY_FILTER, siteId: 'site-2' })).toMatchObject({
    totals: { payableMin: 60 },
    periodDraftCount: 2,
  });
});

it('offers a draft in a closed period for approval without counting it', () => {
  expect(
    buildPeriodTimesheet({ lines: [buildTestLine()], summaryExports: [PERIOD] }),
  ).toMatchObject({
    readyRows: [{ carryDirection: 'out' }],
    totals: { payableMin: 0 },
    periodDraftCount: 0,
    periodCarriedOutCount: 1,
  });
});

it('lists only lines that cross the period’s boundary apart from their day', () => {
  const lines = [CARRIED_OUT, CARRIED_WITHIN, CARRIED_IN].map(buildTestLine);

  expect(listSections('days', buildPeriodTimesheet({ lines }))).toMatchObject([
    { title: 'From earlier periods', items: [CARRIED_IN] },
    { title: 'In a later period', items: [CARRIED_OUT] },
    { title: 'Mon 11 Jan', items: [CARRIED_WITHIN] },
  ]);
});

const lineArbitrary = fc
  .record({
    id: fc.uuid(),
    staffUserId: fc.constantFrom('worker-1', 'worker-2', 'worker-3'),
    staffName: fc.string({ unit: 'grapheme' }),
    siteId: fc.constantFrom('site-1', 'site-2', 'constructor'),
    siteName: fc.string(),
    workDate: fc.constantFrom('2027-01-11', '2027-01-12'),
    carryFields: fc.constantFrom({}, CARRIED_IN, CARRIED_WITHIN, CARRIED_OUT),
    verifiedMin: fc.nat(900),
    adjustmentMin: fc.integer({ min: -120, max: 120 }),
  })
  .map(({ carryFields, ...fields }) => buildTestLine({ ...fields, ...carryFields }));

const sumValues = (items, getValue) => items.reduce((sum, item) => sum + Number(getValue(item)), 0);

it.each([
  ['verifiedMin', 'Verified (min)', (line) => line.verifiedMin],
  ['adjustmentMin', 'Adjustment (min)', (line) => line.adjustmentMin],
  ['payableMin', 'Payable (min)', (line) => line.verifiedMin + line.adjustmentMin],
])('totals %s on screen and in both summaries as the sum of the lines', (field, column, getMin) => {
  const sumColumn = (csv) =>
    sumValues(Papa.parse(csv, { header: true, skipEmptyLines: true }).data, (row) => row[column]);

  const property = fc.property(fc.array(lineArbitrary, { maxLength: 60, size: 'max' }), (lines) => {
    const timesheet = buildPeriodTimesheet({ lines });
    const summaryLines = lines.filter((line) => isLineInSummary(line, PERIOD, []));
    const sumGroups = (grouping) => sumLinesByGroup(summaryLines, grouping);
    const sumView = (view) =>
      sumValues(listSections(view, timesheet)[0].items, (row) => row[field]);
    const expected = sumValues(
      lines.filter(({ carriedToDate }) => carriedToDate !== CARRIED_OUT.carriedToDate),
      getMin,
    );

    expect(timesheet.totals[field]).toBe(expected);
    expect(sumView('staff')).toBe(expected);
    expect(sumView('site')).toBe(expected);
    expect(sumColumn(formatPayrollSummaryCsv(sumGroups('staff'), []))).toBe(expected);
    expect(sumColumn(formatSiteSummaryCsv(sumGroups('site')))).toBe(expected);
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});
