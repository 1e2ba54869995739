import { compareNames } from './compareNames';

it.each([
  ['Ward 2', 'Ward 10'],
  ['Şule', 'Tom'],
  ['de Souza', 'Evans'],
])('orders %s before %s', (first, second) => {
  expect(compareNames(first, second)).toBeLessThan(0);
});
