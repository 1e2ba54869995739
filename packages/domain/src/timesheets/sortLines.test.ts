import { buildTestLine, parseTestTime } from '../testing';
import { sortLines } from './sortLines';

it('orders by date, then by start, then by collated name', () => {
  const expectedLines = [
    { staffName: 'Zoe', workDate: '2027-01-11' },
    { staffName: 'Zoe', startAt: parseTestTime('2027-01-12T07:00') },
    ...['ana', 'Şule', 'Worker 2', 'Worker 10', 'Zoe'].map((staffName) => ({ staffName })),
  ].map(buildTestLine);

  expect(sortLines([...expectedLines].reverse())).toEqual(expectedLines);
});
