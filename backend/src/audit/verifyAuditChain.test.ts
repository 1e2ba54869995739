import { buildChainHead, calculateEventHash } from '@dutymark/domain';
import { buildTestLocation, TEST_DEVICE, TEST_NOW } from '@dutymark/domain/testing';
import { omit, range } from 'es-toolkit';

import { createTestAgency } from '../testing/createTestAgency';
import { seedChain } from './testing/seedChain';

let fixture;
beforeEach(async () => {
  fixture = await createTestAgency();
});

function verifyChain(caller = fixture.owner, staffUserId = fixture.worker.userId) {
  return fixture.callAs(caller, 'verifyAuditChain', { staffUserId });
}

it('accepts an empty chain', async () => {
  expect(await verifyChain()).toEqual({ isValid: true, eventCount: 0, firstInvalidSequence: null });
});

it('accepts a chain that spans several pages', async () => {
  await seedChain(fixture, 260);

  expect(await verifyChain()).toMatchObject({ isValid: true, eventCount: 520 });
});

it('accepts the chain while the worker clocks in and out', async () => {
  const shifts = await Promise.all(range(6).map(() => fixture.seedShift()));
  const reading = { deviceTime: TEST_NOW, location: buildTestLocation(80), device: TEST_DEVICE };
  const results = [];

  async function workShifts() {
    for (const { id: shiftId } of shifts) {
      await fixture.callAs(fixture.worker, 'clockIn', { shiftId, ...reading });
      await fixture.callAs(fixture.worker, 'clockOut', { shiftId, ...reading });
    }
  }
  async function verifyUntilComplete() {
    while (!results.some(({ eventCount }) => eventCount === 12)) {
      results.push(await verifyChain());
    }
  }
  await Promise.all([workShifts(), ...range(3).map(verifyUntilComplete)]);

  expect(new Set(results.map(({ eventCount }) => eventCount)).size).toBeGreaterThan(2);
  expect(results.filter(({ isValid }) => !isValid)).toEqual([]);
});

describe('a chain of 4 events', () => {
  const getEventReference = (event) => fixture.collections.clockEvents.doc(event.id);
  const getHeadReference = () => fixture.collections.chainHeads.doc(fixture.worker.userId);
  const deleteEvents = (events) =>
    Promise.all(events.map((event) => getEventReference(event).delete()));

  function rewriteWithValidHash(event, changes) {
    const fields = { ...omit(event, ['prevHash', 'hash']), ...changes };
    const hash = calculateEventHash(event.prevHash, fields);
    return getEventReference(fields).set({ ...event, ...fields, hash });
  }

  function swapSequences(first, second) {
    return Promise.all([
      rewriteWithValidHash(first, { sequence: second.sequence }),
      rewriteWithValidHash(second, { sequence: first.sequence }),
    ]);
  }

  it.each([
    ['an edited event', 2, (events) => getEventReference(events[1]).update({ serverTime: 1 })],
    ['an added field', 2, (events) => getEventReference(events[1]).update({ isApproved: true })],
    ['an edited, rehashed event', 3, (events) => rewriteWithValidHash(events[1], { lat: 0 })],
    ['an edited, rehashed last event', 4, (events) => rewriteWithValidHash(events[3], { lat: 0 })],
    ['a removed first event', 1, (events) => deleteEvents([events[0]])],
    ['a removed middle event', 3, (events) => deleteEvents([events[2]])],
    ['reordered events', 2, (events) => swapSequences(events[1], events[2])],
    ['a truncated end', 3, (events) => deleteEvents(events.slice(2))],
    ['every event removed', 1, deleteEvents],
    ['a duplicated event', 3, (events) => rewriteWithValidHash(events[1], { id: 'duplicate' })],
    ['a rewound head', 3, (events) => getHeadReference().set(buildChainHead(events[1]))],
    ['a removed head', 1, () => getHeadReference().delete()],
  ])('with %s fails at sequence %i', async (_, firstInvalidSequence, alterChain) => {
    await alterChain(await seedChain(fixture, 2));

    expect(await verifyChain()).toMatchObject({ isValid: false, firstInvalidSequence });
  });
});

it('lets a worker verify their own chain', async () => {
  await seedChain(fixture, 1);

  expect(await verifyChain(fixture.worker)).toMatchObject({ isValid: true, eventCount: 2 });
});

it('refuses a worker who names a colleague', async () => {
  await expect(verifyChain(await fixture.seedMember())).toBeRefused('permission_denied');
});

it('refuses an unknown staffUserId', async () => {
  await expect(verifyChain(fixture.owner, 'unknown')).toBeRefused('not_found');
});
