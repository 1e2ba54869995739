import fc from 'fast-check';

import { addDays } from '../time';
import { buildPayPeriod, findPayPeriod, formatPeriod, offsetPayPeriod } from './payPeriod';

function parseRange(text) {
  const [fromDate, toDate] = text.split('/');
  return { fromDate, toDate };
}

it.each([
  ['weekly', '2027-01-04/2027-01-10', '2027-03-08/2027-03-14'],
  ['two-weekly', '2027-01-04/2027-01-17', '2027-03-01/2027-03-14'],
  ['four-weekly', '2027-02-08/2027-03-07', '2027-03-08/2027-04-04'],
  ['calendar month', '2027-05-01/2027-05-31', '2027-03-01/2027-03-31'],
  ['28-day calendar month', '2027-02-01/2027-02-28', '2027-03-01/2027-03-31'],
  ['26th-to-25th', '2026-12-26/2027-01-25', '2027-02-26/2027-03-25'],
])('finds 10 March in a %s cycle', (_, range, expected) => {
  const period = buildPayPeriod(parseRange(range));

  expect(findPayPeriod(period, '2027-03-10')).toMatchObject(parseRange(expected));
});

it('leaves no gap or overlap between consecutive periods', () => {
  const property = fc.property(fc.nat(800), fc.nat(35), (startOffset, endOffset) => {
    const fromDate = addDays('2027-01-01', startOffset);
    const period = buildPayPeriod({ fromDate, toDate: addDays(fromDate, endOffset) });

    expect(offsetPayPeriod(period, 1).fromDate).toBe(addDays(period.toDate, 1));
    expect(offsetPayPeriod(period, -1).toDate).toBe(addDays(period.fromDate, -1));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

it.each([
  ['2027-01-04/2027-01-10', '4 – 10 January'],
  ['2027-01-01/2027-01-31', 'January 2027'],
  ['2026-12-07/2026-12-13', '7 – 13 December 2026'],
])('formats %s as %s', (range, expected) => {
  expect(formatPeriod(parseRange(range), '2027-01-12')).toBe(expected);
});
