import { randomUUID } from 'node:crypto';

import { sortBy } from 'es-toolkit';

import { createTestAgency } from '../../testing/createTestAgency';

export function buildTimes(date, startTime = '08:00', endTime = '14:00') {
  return { localStart: `${date}T${startTime}`, localEnd: `${date}T${endTime}` };
}

/** Extends `createTestAgency` with a second worker and the owner's scheduling calls. */
export async function createScheduleFixture() {
  const fixture = await createTestAgency();
  const callAsOwner = (name, data) =>
    fixture.callAs(fixture.owner, name, { idempotencyKey: randomUUID(), ...data });

  return {
    ...fixture,
    colleague: await fixture.seedMember({ name: 'Tom Reyes' }),
    callAsOwner,
    /** Returns the shift ids. By default: the worker on Thursday 14 January, 08:00 to 14:00. */
    async createShifts(overrides = {}) {
      const { shiftIds } = await callAsOwner('createShifts', {
        siteId: fixture.site.id,
        staffUserId: fixture.worker.userId,
        ...buildTimes('2027-01-14'),
        ...overrides,
      });
      return shiftIds;
    },
    updateShift: (shiftId, data) => callAsOwner('updateShift', { shiftId, ...data }),
    copyWeek: (overrides = {}) =>
      callAsOwner('copyWeek', {
        sourceWeekStart: '2027-01-11',
        targetWeekStart: '2027-01-18',
        isDryRun: false,
        ...overrides,
      }),
    readShifts: async () => sortBy(await fixture.readCollection('shifts'), ['startAt']),
    /** Returns the messages that `performAction` adds. */
    async captureMessages(performAction) {
      const earlierIds = (await fixture.readCollection('messages')).map(({ id }) => id);
      await performAction();
      return (await fixture.readCollection('messages')).filter(
        ({ id }) => !earlierIds.includes(id),
      );
    },
  };
}
