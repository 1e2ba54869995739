import { HOUR_MS } from '@dutymark/domain';
import {
  buildTestLocation,
  buildTestShift,
  buildTestSite,
  TEST_NOW,
} from '@dutymark/domain/testing';

import { getClockInState } from './clockInState';

const READY_CONDITIONS = {
  shift: buildTestShift(),
  geofence: buildTestSite(),
  location: buildTestLocation(80),
  access: 'granted',
  isOnline: true,
  isReadOnly: false,
};

it.each([
  ['ready', {}],
  ['read_only', { isReadOnly: true, isOnline: false }],
  ['outside_window', { shift: buildTestShift({ startAt: TEST_NOW + HOUR_MS }), isOnline: false }],
  ['offline', { isOnline: false }],
  ['permission_undetermined', { access: 'undetermined' }],
  ['permission_denied', { access: 'denied' }],
  ['approximate_location', { access: 'approximate' }],
  ['location_disabled', { access: 'disabled' }],
  ['no_fix', { location: null }],
  ['location_mocked', { location: { ...buildTestLocation(80), isMocked: true } }],
  ['low_accuracy', { location: { ...buildTestLocation(400), accuracyM: 500 } }],
  ['outside_geofence', { location: buildTestLocation(400) }],
])('returns %s', (expectedState, overrides) => {
  expect(getClockInState({ ...READY_CONDITIONS, ...overrides }, TEST_NOW)).toBe(expectedState);
});
