import { buildTestLine } from '../testing';
import {
  canCloseEarly,
  findCarrySourceRange,
  getSummaryDate,
  hasPeriodEnded,
} from './summaryExport';

const WEEK_1 = { fromDate: '2027-01-11', toDate: '2027-01-17' };
const WEEK_2 = { fromDate: '2027-01-18', toDate: '2027-01-24' };
const WEEK_3 = { fromDate: '2027-01-25', toDate: '2027-01-31' };
const CARRIED_FIELDS = { status: 'approved', carriedToDate: '2027-01-18' };

it.each([
  ['a draft with no closed period', {}, [], '2027-01-12'],
  ['a draft before a closed period', {}, [WEEK_3], '2027-01-12'],
  ['a draft on the first closed date', { workDate: '2027-01-11' }, [WEEK_1], '2027-01-18'],
  ['a draft on the last closed date', { workDate: '2027-01-17' }, [WEEK_1], '2027-01-18'],
  ['a draft in the earlier of two closed periods', {}, [WEEK_3, WEEK_1], '2027-02-01'],
  ['a line approved before its period closed', { status: 'approved' }, [WEEK_1], '2027-01-12'],
  ['a carried line after a later period closes', CARRIED_FIELDS, [WEEK_1, WEEK_3], '2027-01-18'],
])('dates %s', (_, overrides, closedPeriods, expected) => {
  expect(getSummaryDate(buildTestLine(overrides), closedPeriods)).toBe(expected);
});

it.each([
  ['2027-01-17', [], false],
  ['2027-01-18', [], true],
  ['2027-01-15', [WEEK_1], true],
])('hasPeriodEnded on %s with closed periods %j is %s', (today, closedPeriods, expected) => {
  expect(hasPeriodEnded(WEEK_1, closedPeriods, today)).toBe(expected);
});

it.each([
  ['2027-01-01', '2027-02-01', true],
  ['2027-01-01', '2027-02-02', false],
  ['2027-01-02', '2027-01-08', false],
])('canCloseEarly for %s to %s on 1 January is %s', (fromDate, toDate, expected) => {
  expect(canCloseEarly({ fromDate, toDate }, '2027-01-01')).toBe(expected);
});

it.each([
  ['no closed period', WEEK_2, [], null],
  ['the period after a closed one', WEEK_2, [WEEK_1], WEEK_1],
  ['a later period', WEEK_3, [WEEK_1], null],
  ['a closed period', WEEK_2, [WEEK_1, WEEK_2], null],
  ['a month that contains the closed week', { ...WEEK_3, fromDate: '2027-01-01' }, [WEEK_1], null],
  ['two closed periods', WEEK_3, [WEEK_2, WEEK_1], { ...WEEK_1, toDate: WEEK_2.toDate }],
])('finds the carry source range for %s', (_, period, closedPeriods, expected) => {
  expect(findCarrySourceRange(period, closedPeriods)).toEqual(expected);
});
