import { buildChainHead, buildClockEvent, DAY_MS } from '@dutymark/domain';
import { buildTestLocation, buildTestShift, TEST_DEVICE } from '@dutymark/domain/testing';

/** Stores a valid chain with one worked shift on each of the `shiftCount` days before the test day. */
export async function seedChain(fixture, shiftCount, member = fixture.worker) {
  const { agency, collections, dependencies, site } = fixture;
  const { startAt, endAt } = buildTestShift();
  const batch = dependencies.firestore.batch();
  const events = [];

  for (let dayOffset = -shiftCount; dayOffset < 0; dayOffset += 1) {
    const times = { in: startAt + dayOffset * DAY_MS, out: endAt + dayOffset * DAY_MS };
    const shift = buildTestShift({
      id: `${member.userId}${dayOffset}`,
      agencyId: agency.id,
      siteId: site.id,
      staffUserId: member.userId,
      staffName: member.name,
      status: 'completed',
      startAt: times.in,
      endAt: times.out,
      clockInAt: times.in,
      clockOutAt: times.out,
    });
    batch.set(collections.shifts.doc(shift.id), shift);
    for (const [type, time] of Object.entries(times)) {
      const reading = { deviceTime: time, location: buildTestLocation(80), device: TEST_DEVICE };
      const event = buildClockEvent({ type, shift, geofence: site, reading }, events.at(-1), time);
      batch.set(collections.clockEvents.doc(event.id), event);
      events.push(event);
    }
  }

  batch.set(collections.chainHeads.doc(member.userId), buildChainHead(events.at(-1)));
  await batch.commit();
  return events;
}
