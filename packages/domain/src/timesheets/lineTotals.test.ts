import { buildTestLine, parseTestTime } from '../testing';
import { sumLinesByGroup } from './lineTotals';

it('separates two workers who have the same name', () => {
  const lines = [buildTestLine(), buildTestLine({ staffUserId: 'worker-2', verifiedMin: 60 })];

  expect(sumLinesByGroup(lines, 'staff')).toMatchObject([{ payableMin: 510 }, { payableMin: 60 }]);
});

it('merges the lines of a renamed worker under the latest name', () => {
  const startAt = parseTestTime('2027-01-13T09:00');
  const lines = [buildTestLine({ staffName: 'Amara Hale', startAt }), buildTestLine()];

  expect(sumLinesByGroup(lines, 'staff')).toMatchObject([{ name: 'Amara Hale', payableMin: 1020 }]);
});

it('orders accented names alphabetically', () => {
  const lines = ['Zoe', 'Şule', 'ana'].map((name) =>
    buildTestLine({ staffUserId: name, staffName: name }),
  );

  expect(sumLinesByGroup(lines, 'staff').map(({ name }) => name)).toEqual(['ana', 'Şule', 'Zoe']);
});
