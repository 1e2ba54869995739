import { buildTestLocation, parseTestTime, TEST_DEVICE } from '@dutymark/domain/testing';
import { sortBy } from 'es-toolkit';

import { runScheduledJobs } from '../jobs/runScheduledJobs';
import { createTestAgency } from './createTestAgency';

/** Extends `createTestAgency` with the default shift (12 January, 09:00 to 17:30) and the job. */
export async function createJobFixture(agencyOverrides = {}) {
  const fixture = await createTestAgency(agencyOverrides);
  const shift = await fixture.seedShift();

  async function listMessages({ userId }) {
    const messages = await fixture.readCollection('messages');
    return sortBy(messages, ['sentAt']).filter(({ toUserId }) => toUserId === userId);
  }

  function recordClockEvent(name, localDateTime) {
    const deviceTime = parseTestTime(localDateTime);
    fixture.setNow(deviceTime);
    const location = buildTestLocation(80);
    const request = { shiftId: shift.id, deviceTime, location, device: TEST_DEVICE };
    return fixture.callAs(fixture.worker, name, request);
  }

  return {
    ...fixture,
    shift,
    listMessages,
    listTopics: async (member) => (await listMessages(member)).map(({ topic }) => topic),
    readShift: () => fixture.readDocument('shifts', shift.id),
    clockInAt: (localDateTime) => recordClockEvent('clockIn', localDateTime),
    clockOutAt: (localDateTime) => recordClockEvent('clockOut', localDateTime),
    /** The run has its own clock, so it can race a call made at another time. */
    runJobsAt: (localDateTime) =>
      runScheduledJobs({
        ...fixture.dependencies,
        timeProvider: { getNow: async () => parseTestTime(localDateTime) },
      }),
  };
}
