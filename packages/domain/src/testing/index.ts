import {
  buildShift,
  buildTimesheetLine,
  buildTrialAgency,
  EARTH_RADIUS_M,
  getInstant,
  type Agency,
  type AssignedShift,
  type ClockLocation,
  type Coordinates,
  type Membership,
  type Shift,
  type Site,
  type TimesheetLine,
} from '..';

export const TEST_TIMEZONE = 'Europe/London';

/** Converts `YYYY-MM-DDTHH:mm` in `TEST_TIMEZONE` to epoch milliseconds. */
export function parseTestTime(localDateTime: string): number {
  return getInstant(localDateTime, TEST_TIMEZONE);
}

/** A Tuesday, 10 minutes before the start of the default test shift. */
export const TEST_NOW = parseTestTime('2027-01-12T08:50');

export const TEST_DEVICE = {
  deviceId: 'device-1',
  deviceModel: 'Pixel 8',
  osVersion: 'Android 15',
  appVersion: '1.0.0',
};

export function buildTestAgency(overrides: Partial<Agency> = {}): Agency {
  const fields = { id: 'agency-1', name: 'Harbour Care', timezone: TEST_TIMEZONE };
  return { ...buildTrialAgency(fields, TEST_NOW), ...overrides };
}

export function buildTestMembership(overrides: Partial<Membership> = {}): Membership {
  const userId = overrides.userId ?? 'worker-1';
  return {
    id: userId,
    agencyId: 'agency-1',
    agencyName: 'Harbour Care',
    userId,
    role: 'staff',
    isOwner: false,
    status: 'active',
    name: 'Amara Obi',
    email: `${userId}@example.com`,
    phone: null,
    payrollId: null,
    createdAt: TEST_NOW,
    acceptedAt: overrides.status === 'invited' ? null : TEST_NOW,
    inviteExpiresAt: null,
    minAuthTime: 0,
    isAlertEmailEnabled: true,
    ...overrides,
  };
}

export function buildTestSite(overrides: Partial<Site> = {}): Site {
  return {
    id: 'site-1',
    agencyId: 'agency-1',
    name: 'Oak House',
    address: '14 Mill Lane, Bristol',
    lat: 51.4621,
    lng: -2.6018,
    radiusM: 150,
    archived: false,
    ...overrides,
  };
}

/** By default: 12 January 2027, 09:00 to 17:30, assigned to `worker-1` a week earlier. */
export function buildTestShift(overrides: Partial<Shift> = {}): AssignedShift {
  const fields = {
    id: 'shift-1',
    agencyId: 'agency-1',
    siteId: 'site-1',
    siteName: 'Oak House',
    staffUserId: 'worker-1',
    staffName: 'Amara Obi',
    assignedAt: parseTestTime('2027-01-05T09:00'),
    startAt: parseTestTime('2027-01-12T09:00'),
    endAt: parseTestTime('2027-01-12T17:30'),
  };
  return buildShift({ ...fields, ...overrides }, TEST_TIMEZONE) as AssignedShift;
}

export const UNASSIGNED_FIELDS = { staffUserId: null, staffName: null, assignedAt: null };

/** By default: the closed draft line of the default test shift, with 510 verified minutes. */
export function buildTestLine(overrides: Partial<TimesheetLine> = {}): TimesheetLine {
  const { startAt, endAt } = buildTestShift();
  const shift = buildTestShift({ status: 'completed', clockInAt: startAt, clockOutAt: endAt });
  return { ...buildTimesheetLine(shift), ...overrides };
}

/** Returns an accurate fix `distanceM` metres north of `origin`. */
export function buildTestLocation(
  distanceM: number,
  origin: Coordinates = buildTestSite(),
): ClockLocation {
  const latitudeOffset = (distanceM / EARTH_RADIUS_M) * (180 / Math.PI);
  return { lat: origin.lat + latitudeOffset, lng: origin.lng, accuracyM: 9, isMocked: false };
}
