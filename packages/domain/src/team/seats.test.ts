import { countUsedSeats, findMinimumTier } from './seats';

it.each([
  ['staff', 'active', 1],
  ['staff', 'invited', 1],
  ['staff', 'deactivated', 0],
  ['admin', 'active', 0],
])('counts role %s with status %s as %i seats', (role, status, expected) => {
  expect(countUsedSeats([{ role, status }])).toBe(expected);
});

it.each([
  [20, 'small'],
  [21, 'medium'],
  [51, 'large'],
  [100, 'large'],
  [101, 'enterprise'],
])('fits %i seats in tier %s', (seatCount, expected) => {
  expect(findMinimumTier(seatCount)).toBe(expected);
});
