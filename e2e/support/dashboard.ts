import { parseTestTime } from '@dutymark/domain/testing';

export const AGGREGATION_URL = /:runAggregationQuery/;
export const QUERY_URL = /:runQuery/;
export const LISTEN_URL = /Firestore\/Listen/;

/** Converts `HH:mm` on 12 January 2027, or `DDTHH:mm` in that month, to epoch milliseconds. */
export function parseJanuaryTime(time) {
  return parseTestTime(`2027-01-${time.includes('T') ? time : `12T${time}`}`);
}

export function seedNamedShift(agency, staffName, startTime, endTime, overrides = {}) {
  const [startAt, endAt] = [startTime, endTime].map(parseJanuaryTime);
  return agency.seedShift({ staffName, startAt, endAt, ...overrides });
}

export function buildClockedInFields(time) {
  return { status: 'clocked_in', clockInAt: parseJanuaryTime(time) };
}

/** Opens Shift detail from the first row of the dashboard whose label matches `rowPattern`. */
export async function openShiftDetail(phone, rowPattern = /^Amara Obi/) {
  await phone.getButton(rowPattern).first().click();
  await phone.getByRole('heading', 'Details').waitFor();
}

export async function openAuditLog(phone) {
  await phone.openTab('Agency');
  await phone.pressButton(/^Audit log/);
}
