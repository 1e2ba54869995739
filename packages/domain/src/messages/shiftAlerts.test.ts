import { buildTestShift } from '../testing';
import { buildShiftAlerts } from './shiftAlerts';

it.each([
  [{}, 'No clock-in was recorded.'],
  [{ hasAbsenceReport: true }, 'They said they can’t make it.'],
  [{ hasAttendanceReport: true }, 'They reported being on site but couldn’t clock in.'],
])('describes a late shift with %j in the time zone of the agency', (overrides, expectedText) => {
  expect(
    buildShiftAlerts(buildTestShift(overrides), 'late', ['admin-1'], 'Europe/Paris'),
  ).toMatchObject([
    { title: 'Amara Obi is late', body: `Tue 12 Jan, 10:00 – 18:30 at Oak House\n${expectedText}` },
  ]);
});
