import { buildTestShift, parseTestTime, UNASSIGNED_FIELDS } from '@dutymark/domain/testing';

import { listShiftNotices } from './shiftNotices';

it.each([
  ['09:04', {}, []],
  ['09:12', {}, ['12m late']],
  ['09:12', { hasAttendanceReport: true }, ['12m late', 'Says they’re on site']],
  ['09:12', { hasAbsenceReport: true }, ['Can’t make it']],
  ['09:12', { ...UNASSIGNED_FIELDS, isOffered: true }, ['Offered to staff']],
  ['17:30', { status: 'clocked_in' }, []],
  ['17:45', { status: 'clocked_in' }, ['15m over']],
  ['17:45', { hasAttendanceReport: true }, ['Reported a clock problem']],
])(
  'at %s gives a 09:00 to 17:30 shift with %j the notices %j',
  (time, overrides, expectedLabels) => {
    const notices = listShiftNotices(
      buildTestShift(overrides),
      parseTestTime(`2027-01-12T${time}`),
    );

    expect(notices.map(({ label }) => label)).toEqual(expectedLabels);
  },
);
