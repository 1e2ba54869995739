import { range, sortBy } from 'es-toolkit';
import fc from 'fast-check';

import { applyWrites, hasMissedWrites, LATEST_WRITE_COUNT } from './listState';

const isListed = (document) => document.isListed;
const buildDocument = (id, writtenAt, fields = {}) => ({
  id,
  writtenAt,
  isListed: true,
  ...fields,
});

describe('applyWrites', () => {
  const first = buildDocument('first', 10);
  const second = buildDocument('second', 20);
  const state = { documents: [first, second], cursor: 20 };

  it('adds a document that starts to match', () => {
    const third = buildDocument('third', 30);

    expect(applyWrites(state, [third], isListed)).toEqual({
      documents: [first, second, third],
      cursor: 30,
    });
  });

  it('removes a document that stops matching', () => {
    const writes = [buildDocument('first', 30, { isListed: false })];

    expect(applyWrites(state, writes, isListed).documents).toEqual([second]);
  });

  it('replaces a document that was stored without writtenAt', () => {
    const storedState = { documents: [{ id: 'first', isListed: true }], cursor: 0 };

    expect(applyWrites(storedState, [first], isListed).documents).toEqual([first]);
  });

  it('applies a write that commits after a later one', () => {
    const lateWrite = buildDocument('first', 15);

    expect(applyWrites(state, [second, lateWrite], isListed).documents).toContain(lateWrite);
  });

  it('keeps a fetched version that is later than the listener’s', () => {
    const fetchedState = { documents: [second], cursor: 15 };

    expect(applyWrites(fetchedState, [buildDocument('second', 15)], isListed)).toBe(fetchedState);
  });

  it('does not restore a removed document from an earlier snapshot', () => {
    const laterState = { documents: [second], cursor: 30 };

    expect(applyWrites(laterState, [second, first], isListed)).toBe(laterState);
  });

  it('keeps the same array when a write is outside the list', () => {
    const writes = [buildDocument('other', 30, { isListed: false }), { ...second }];

    expect(applyWrites(state, writes, isListed).documents).toBe(state.documents);
  });
});

it.each([
  ['a full result that is later than the cursor', LATEST_WRITE_COUNT, 99, true],
  ['a full result that reaches the cursor', LATEST_WRITE_COUNT, 100, false],
  ['a result that holds every write', LATEST_WRITE_COUNT - 1, 0, false],
])('hasMissedWrites of %s', (_, writeCount, cursor, expected) => {
  const writes = range(writeCount).map((index) => buildDocument(`${index}`, 100 + index));

  expect(hasMissedWrites(cursor, writes)).toBe(expected);
});

it('equals the query’s result after every snapshot, whatever the number of writes between them', () => {
  const write = fc.record({ id: fc.nat(60).map(String), isListed: fc.boolean() });
  const batches = fc.array(fc.array(write, { maxLength: 3 * LATEST_WRITE_COUNT, size: 'max' }));

  fc.assert(
    fc.property(batches, (writeBatches) => {
      const documentsById = new Map();
      let writtenAt = 0;
      let state = { documents: [], cursor: 0 };

      for (const batch of writeBatches) {
        batch.forEach((fields) =>
          documentsById.set(fields.id, { ...fields, writtenAt: ++writtenAt }),
        );
        const collection = sortBy([...documentsById.values()], ['writtenAt']);
        const latestWrites = collection.slice(-LATEST_WRITE_COUNT);
        const writes = hasMissedWrites(state.cursor, latestWrites)
          ? collection.filter((document) => document.writtenAt > state.cursor)
          : latestWrites;

        state = applyWrites(state, writes, isListed);

        expect(sortBy(state.documents, ['writtenAt'])).toEqual(collection.filter(isListed));
      }
    }),
    { seed: 20270112, numRuns: 100 },
  );
});
