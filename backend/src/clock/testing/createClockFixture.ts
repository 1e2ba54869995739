import { randomUUID } from 'node:crypto';

import { buildTestLocation, parseTestTime, TEST_DEVICE } from '@dutymark/domain/testing';

import { createTestAgency } from '../../testing/createTestAgency';

/** Seeds an agency with one shift. Each call defaults to a valid request by its assignee. */
export async function createClockFixture(shiftOverrides = {}) {
  const fixture = await createTestAgency();
  const shift = await fixture.seedShift(shiftOverrides);

  function createCall(name, defaults) {
    return async (overrides = {}, member = fixture.worker) => {
      const deviceTime = await fixture.dependencies.timeProvider.getNow();
      const request = { shiftId: shift.id, clientId: randomUUID(), deviceTime, ...defaults };
      return fixture.callAs(member, name, { ...request, ...overrides });
    };
  }

  const reading = { location: buildTestLocation(80), device: TEST_DEVICE };
  return {
    ...fixture,
    shift,
    clockIn: createCall('clockIn', reading),
    clockOut: createCall('clockOut', reading),
    addNote: createCall('addNote', { text: 'Handover done.' }),
    createReport: createCall('createAttendanceReport', { type: 'in', cause: 'low_accuracy' }),
    rejectReport: (reportId, reason = 'Nobody arrived.') =>
      fixture.callAs(fixture.owner, 'rejectAttendanceReport', { reportId, reason }),
    setTime: (localDateTime) => fixture.setNow(parseTestTime(localDateTime)),
    cancelSubscription: () =>
      fixture.rootCollections.agencies.doc(fixture.agency.id).update({ status: 'cancelled' }),
    updateShift: (changes) => fixture.collections.shifts.doc(shift.id).update(changes),
    readShift: () => fixture.readDocument('shifts', shift.id),
    readLine: () => fixture.readDocument('timesheetLines', shift.id),
  };
}
