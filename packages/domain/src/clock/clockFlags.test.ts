import { MINUTE_MS } from '..';
import { buildTestLocation, buildTestShift, buildTestSite, TEST_DEVICE } from '../testing';
import { getClockInFlags, getClockOutFlags } from './clockFlags';

const { startAt, endAt } = buildTestShift();

describe('getClockInFlags', () => {
  it.each([
    [5 * MINUTE_MS - 1, []],
    [5 * MINUTE_MS, ['late']],
  ])('flags a clock-in %i ms after the start with %j', (delayMs, expectedFlags) => {
    const now = startAt + delayMs;

    expect(getClockInFlags(buildTestShift(), now, now)).toEqual(expectedFlags);
  });

  it('measures lateness from an assignment after the start', () => {
    const shift = buildTestShift({ assignedAt: startAt + 60 * MINUTE_MS });
    const now = shift.assignedAt + 4 * MINUTE_MS;

    expect(getClockInFlags(shift, now, now)).toEqual([]);
  });

  it.each([
    [5 * MINUTE_MS, []],
    [5 * MINUTE_MS + 1, ['clock_drift']],
    [-5 * MINUTE_MS - 1, ['clock_drift']],
  ])('flags a drift of %i ms with %j', (driftMs, expectedFlags) => {
    expect(getClockInFlags(buildTestShift(), startAt, startAt + driftMs)).toEqual(expectedFlags);
  });
});

describe('getClockOutFlags', () => {
  const shift = buildTestShift({ status: 'clocked_in', clockInAt: startAt });
  const onSiteLocation = buildTestLocation(80);

  function getFlags(now, readingOverrides = {}) {
    const reading = { deviceTime: now, location: onSiteLocation, device: TEST_DEVICE };
    return getClockOutFlags(shift, buildTestSite(), now, { ...reading, ...readingOverrides });
  }

  it.each([
    ['an on-site fix', onSiteLocation, []],
    ['an off-site fix', buildTestLocation(400), ['off_site_clock_out']],
    ['no fix', null, ['unverified_clock_out']],
    ['a mocked fix', { ...onSiteLocation, isMocked: true }, ['unverified_clock_out']],
    ['an inaccurate fix', { ...onSiteLocation, accuracyM: 101 }, ['unverified_clock_out']],
  ])('evaluates %s', (_, location, expectedFlags) => {
    expect(getFlags(endAt, { location })).toEqual(expectedFlags);
  });

  it.each([
    [30, []],
    [-30, []],
    [31, ['duration_mismatch']],
    [-31, ['duration_mismatch']],
  ])('flags a difference of %i minutes with %j', (differenceMin, expectedFlags) => {
    expect(getFlags(endAt + differenceMin * MINUTE_MS)).toEqual(expectedFlags);
  });

  it('flags a drifted device clock', () => {
    expect(getFlags(endAt, { deviceTime: startAt })).toEqual(['clock_drift']);
  });

  it('gives an automatic clock-out no location flag', () => {
    expect(getClockOutFlags(shift, buildTestSite(), endAt, null)).toEqual(['auto_clock_out']);
  });
});
