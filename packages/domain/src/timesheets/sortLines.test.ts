import { buildTestLine, parseTestTime } from '../testing';
import { sortLines } from './sortLines';

it('orders by date, start, collated name and id', () => {
  const expectedLines = [
    { staffName: 'Zoe', workDate: '2027-01-11' },
    { staffName: 'Zoe', startAt: parseTestTime('2027-01-12T07:00') },
    ...['ana', 'Şule', 'Worker 2', 'Worker 10', 'Zoe'].map((staffName) => ({ staffName })),
    { staffName: 'Zoe', id: 'shift-2' },
  ].map(buildTestLine);

  expect(sortLines([...expectedLines].reverse())).toEqual(expectedLines);
});
