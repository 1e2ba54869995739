import { getLocalTime } from '@dutymark/domain';
import {
  buildTestAgency,
  buildTestShift,
  parseTestTime,
  TEST_TIMEZONE,
} from '@dutymark/domain/testing';

import { listPlannedReminders } from './listPlannedReminders';

function listReminderTimes({ shift = {}, agency = {}, time = '07:00' }) {
  const now = parseTestTime(`2027-01-12T${time}`);
  return listPlannedReminders([buildTestShift(shift)], buildTestAgency(agency), now).map(
    ({ dueAt }) => getLocalTime(dueAt, TEST_TIMEZONE),
  );
}

it.each([
  [{}, ['08:00', '08:50', '09:05']],
  [{ status: 'clocked_in' }, ['17:45']],
  [{ status: 'cancelled' }, []],
  [{ hasAbsenceReport: true }, []],
  [{ hasAbsenceReport: true, status: 'clocked_in' }, ['17:45']],
])('a shift with %j has reminders at %j', (shift, expected) => {
  expect(listReminderTimes({ shift })).toEqual(expected);
});

it('omits reminders that are already due', () => {
  expect(listReminderTimes({ time: '08:50' })).toEqual(['09:05']);
});

it('omits reminders that fall after the trial ends', () => {
  const agency = { trialEndsAt: parseTestTime('2027-01-12T08:30') };

  expect(listReminderTimes({ agency })).toEqual(['08:00']);
});
