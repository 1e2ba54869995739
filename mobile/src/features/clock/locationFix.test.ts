import { buildTestLocation } from '@dutymark/domain/testing';
import { focusManager } from '@tanstack/react-query';

import { readLocationOnce } from './locationFix';

jest.useFakeTimers();

const ACCURATE_LOCATION = buildTestLocation(80);
const INACCURATE_LOCATION = { ...ACCURATE_LOCATION, accuracyM: 500 };

function createLocationService(locations, ageMs = 0) {
  const stopWatch = jest.fn();
  const watchPosition = jest.fn((onFix) => {
    locations.forEach((location) => onFix({ ...location, measuredAt: Date.now() - ageMs }));
    return stopWatch;
  });
  return { getAccess: async () => 'granted', watchPosition, stopWatch };
}

it('returns the first accurate fix without waiting and stops the watch', async () => {
  const service = createLocationService([INACCURATE_LOCATION, ACCURATE_LOCATION], 30_000);

  expect(await readLocationOnce(service)).toEqual(ACCURATE_LOCATION);
  expect(service.stopWatch).toHaveBeenCalledTimes(1);
});

it.each([
  ['an inaccurate fix', [INACCURATE_LOCATION], 0, INACCURATE_LOCATION],
  ['a fix older than 30 s', [ACCURATE_LOCATION], 30_001, null],
  ['no fix', [], 0, null],
])('times out after 4 s with %s', async (_, locations, ageMs, expectedLocation) => {
  const service = createLocationService(locations, ageMs);

  const result = readLocationOnce(service);
  await jest.advanceTimersByTimeAsync(4000);

  expect(await result).toEqual(expectedLocation);
  expect(service.stopWatch).toHaveBeenCalledTimes(1);
});

it.each([
  ['is denied', async () => 'denied'],
  ['cannot be checked', () => Promise.reject(new Error('Native module failure'))],
])('returns null without a watch when access %s', async (_, getAccess) => {
  const service = { ...createLocationService([ACCURATE_LOCATION]), getAccess };

  expect(await readLocationOnce(service)).toBeNull();
  expect(service.watchPosition).not.toHaveBeenCalled();
});

it('stops waiting when the app leaves the foreground', async () => {
  const service = createLocationService([]);
  const result = readLocationOnce(service);
  await jest.advanceTimersByTimeAsync(0);

  focusManager.setFocused(false);

  expect(await result).toBeNull();
  expect(service.stopWatch).toHaveBeenCalledTimes(1);
});
