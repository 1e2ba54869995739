import { calculateDistanceM, EARTH_RADIUS_M } from './distance';

it.each([
  ['on longitude 0', { lat: 51.4779, lng: 0 }, { lat: 51.4786, lng: 0 }, 77.8],
  ['across the antimeridian', { lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 }, 111.2],
  ['between equal points', { lat: 0, lng: 0 }, { lat: 0, lng: 0 }, 0],
  ['between antipodes', { lat: 12, lng: 0 }, { lat: -12, lng: 180 }, Math.PI * EARTH_RADIUS_M],
])('calculates the distance %s', (_description, from, to, expectedDistanceM) => {
  expect(calculateDistanceM(from, to)).toBeCloseTo(expectedDistanceM, 1);
});
