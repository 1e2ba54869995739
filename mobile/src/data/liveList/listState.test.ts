import { orderBy, range } from 'es-toolkit';
import fc from 'fast-check';

import { applyLatestWrites, applyWrites, hasMissedWrites, LATEST_WRITE_COUNT } from './listState';

const isListed = (document) => document.isListed;
const buildDocument = (id, writtenAt, fields = {}) => ({
  id,
  writtenAt,
  isListed: true,
  ...fields,
});
const sortLatestFirst = (documents) => orderBy(documents, ['writtenAt'], ['desc']);

const first = buildDocument('first', 10);
const second = buildDocument('second', 20);
const documents = [first, second];

describe('applyWrites', () => {
  it('adds a document that starts to match', () => {
    expect(applyWrites([first], [second], isListed)).toEqual(documents);
  });

  it('removes a document that stops matching', () => {
    const writes = [buildDocument('first', 30, { isListed: false })];

    expect(applyWrites(documents, writes, isListed)).toEqual([second]);
  });

  it('replaces a document that was stored without writtenAt', () => {
    expect(applyWrites([{ id: 'first', isListed: true }], [first], isListed)).toEqual([first]);
  });

  it('keeps a fetched version that is later than the listener’s', () => {
    expect(applyWrites(documents, [buildDocument('second', 15)], isListed)).toBe(documents);
  });

  it('keeps the same array when a write is outside the list', () => {
    const writes = [buildDocument('other', 30, { isListed: false }), { ...second }];

    expect(applyWrites(documents, writes, isListed)).toBe(documents);
  });
});

describe('applyLatestWrites', () => {
  it('applies a write that commits after a later one', () => {
    const state = { documents, latestWrites: [second, first] };
    const lateWrite = buildDocument('first', 15);

    expect(applyLatestWrites(state, [second, lateWrite], isListed).documents).toContain(lateWrite);
  });

  it('does not restore a document that a fetch removed', () => {
    const state = { documents: [], latestWrites: [first] };

    expect(applyLatestWrites(state, [second, first], isListed).documents).toEqual([second]);
  });
});

describe('hasMissedWrites', () => {
  const buildWrites = (writtenAt) =>
    range(LATEST_WRITE_COUNT - 1).map((index) => buildDocument(`${index}`, writtenAt));

  it.each([
    ['is not full', buildWrites(30), false],
    ['ends with an applied write', [...buildWrites(30), second], false],
    ['ends with a new version', [...buildWrites(30), buildDocument('second', 25)], true],
    ['ends with a new write of the same millisecond', [second, ...buildWrites(20)], true],
    ['ends with writes that committed late', [second, ...buildWrites(15)], true],
  ])('of a result that %s', (_, latestWrites, expected) => {
    expect(hasMissedWrites({ documents, latestWrites: [second, first] }, latestWrites)).toBe(
      expected,
    );
  });
});

it('equals the query’s result after every snapshot that reports no missed writes', () => {
  const write = fc.record({ id: fc.nat(60).map(String), isListed: fc.boolean() });
  const batches = fc.array(fc.array(write, { maxLength: 2 * LATEST_WRITE_COUNT, size: 'max' }));

  fc.assert(
    fc.property(batches, (writeBatches) => {
      const documentsById = new Map();
      let writtenAt = 0;
      let state = { documents: [], latestWrites: [] };

      for (const batch of writeBatches) {
        batch.forEach((fields) =>
          documentsById.set(fields.id, { ...fields, writtenAt: ++writtenAt }),
        );
        const collection = sortLatestFirst([...documentsById.values()]);
        const latestWrites = collection.slice(0, LATEST_WRITE_COUNT);
        const expected = collection.filter(isListed);

        state = hasMissedWrites(state, latestWrites)
          ? { documents: expected, latestWrites }
          : applyLatestWrites(state, latestWrites, isListed);

        expect(sortLatestFirst(state.documents)).toEqual(expected);
      }
    }),
    { seed: 20270112, numRuns: 100 },
  );
});
