import {
  buildTestShift,
  parseTestTime,
  TEST_NOW,
  UNASSIGNED_FIELDS,
} from '@dutymark/domain/testing';

import { getShiftGroupKey, groupShifts, listShiftSites } from './shiftGroups';

it.each([
  ['09:04', {}, 'scheduled'],
  ['09:05', {}, 'late'],
  ['17:30', {}, 'missed'],
  ['09:05', { hasAbsenceReport: true }, 'absence_reported'],
  ['09:05', { hasAbsenceReport: true, status: 'clocked_in' }, 'clocked_in'],
  ['09:05', { hasAbsenceReport: true, hasAttendanceReport: true }, 'late'],
  ['17:30', { hasAbsenceReport: true }, 'missed'],
  ['17:30', UNASSIGNED_FIELDS, 'unassigned'],
])('at %s groups a 09:00 to 17:30 shift with %j as %s', (time, overrides, expectedKey) => {
  const now = parseTestTime(`2027-01-12T${time}`);

  expect(getShiftGroupKey(buildTestShift(overrides), now)).toBe(expectedKey);
});

it('omits cancelled shifts, assigned or not', () => {
  const shifts = [{}, UNASSIGNED_FIELDS].map((fields) =>
    buildTestShift({ ...fields, status: 'cancelled' }),
  );

  expect(groupShifts(shifts, TEST_NOW).flatMap(({ items }) => items)).toEqual([]);
  expect(listShiftSites(shifts)).toEqual([]);
});

it('sorts a group by start and then by name', () => {
  const shifts = [
    buildTestShift({ staffName: 'Ana', startAt: parseTestTime('2027-01-12T10:00') }),
    buildTestShift({ staffName: 'Cy' }),
    buildTestShift({ staffName: 'Bo' }),
  ];

  const { items } = groupShifts(shifts, TEST_NOW).find(({ key }) => key === 'scheduled');

  expect(items.map(({ staffName }) => staffName)).toEqual(['Bo', 'Cy', 'Ana']);
});

it('lists each site once, by name', () => {
  const elmShift = buildTestShift({ siteId: 'site-2', siteName: 'Elm Lodge' });

  expect(listShiftSites([buildTestShift(), elmShift, buildTestShift()])).toEqual([
    { id: 'site-2', name: 'Elm Lodge' },
    { id: 'site-1', name: 'Oak House' },
  ]);
});
