import { getAssignmentChanges, HOUR_MS } from '@dutymark/domain';
import { parseTestTime } from '@dutymark/domain/testing';

/** Seeds an 8-hour shift for `member`, or an unassigned one if `member` is null. */
export function seedShiftAt(agency, localStart, member, site, overrides = {}) {
  const startAt = parseTestTime(localStart);
  return agency.seedShift({
    ...getAssignmentChanges(member, parseTestTime('2027-01-05T09:00')),
    siteId: site.id,
    siteName: site.name,
    startAt,
    endAt: startAt + 8 * HOUR_MS,
    ...overrides,
  });
}

/** Seeds three sites, five more workers and a week of shifts whose busiest day is 14 January. */
export async function seedSchedule(agency) {
  const oakHouse = agency.site;
  const [elmLodge, riverside, sami, wei, rosa, lena, tom] = await Promise.all([
    agency.seedSite({ name: 'Elm Lodge', address: '3 Elm Grove, Bristol' }),
    agency.seedSite({ name: 'Riverside Court', address: '21 Welsh Back, Bristol' }),
    agency.seedMember({ name: 'Sami Haddad', phone: '07700 900123' }),
    agency.seedMember({ name: 'Wei Lin' }),
    agency.seedMember({ name: 'Rosa Bell', status: 'invited' }),
    agency.seedMember({ name: 'Lena Novak' }),
    agency.seedMember({ name: 'Tom Reyes', phone: '07700 900456' }),
  ]);
  const rows = [
    ['2027-01-12T06:00', wei, oakHouse],
    ['2027-01-12T14:00', sami, oakHouse, { seriesId: 'sami', hasAbsenceReport: true }],
    ['2027-01-13T09:00', agency.worker, oakHouse],
    ['2027-01-14T14:00', null, elmLodge, { isOffered: true }],
    ['2027-01-14T06:00', sami, oakHouse, { seriesId: 'sami' }],
    ['2027-01-14T14:00', wei, oakHouse, { seriesId: 'wei' }],
    ['2027-01-14T22:00', rosa, oakHouse],
    ['2027-01-14T06:00', lena, riverside, { seriesId: 'lena' }],
    ['2027-01-14T14:00', tom, riverside],
    ['2027-01-15T22:00', agency.worker, riverside],
    ['2027-01-16T07:00', null, oakHouse],
    ['2027-01-17T07:00', agency.worker, elmLodge, { changedAt: parseTestTime('2027-01-11T16:00') }],
    ['2027-01-21T06:00', lena, riverside, { seriesId: 'lena' }],
    ['2027-01-21T12:00', tom, elmLodge],
  ];
  await Promise.all(rows.map((row) => seedShiftAt(agency, ...row)));
}
