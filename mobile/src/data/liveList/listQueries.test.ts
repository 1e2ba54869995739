import { randomUUID } from 'node:crypto';

import { LIMITS } from '@dutymark/domain';
import { TEST_NOW } from '@dutymark/domain/testing';
import { chunk, range } from 'es-toolkit';
import { initializeApp } from 'firebase/app';
import * as lite from 'firebase/firestore/lite';

import { LOOPBACK_HOST, PORTS } from '../../../../dev/environment';
import { fetchListState } from './fetchListState';
import { calculateChecksum, fetchChecksum } from './listChecksum';
import { fetchDocuments } from './listQueries';
import { LATEST_WRITE_COUNT } from './listState';

jest.setTimeout(120_000);

const firestore = lite.getFirestore(
  initializeApp({ projectId: `demo-${randomUUID().slice(0, 18)}` }),
);
lite.connectFirestoreEmulator(firestore, LOOPBACK_HOST, PORTS.firestore, {
  mockUserToken: 'owner',
});
const records = lite.collection(firestore, 'records');
const RECORD_COUNT = LIMITS.exportLineCount + 1;
const buildRecord = (index) => ({ id: `${index}`, index, writtenAt: TEST_NOW + 101 * index });

beforeAll(async () => {
  for (const indexes of chunk(range(RECORD_COUNT), 500)) {
    const batch = lite.writeBatch(firestore);
    indexes.forEach((index) => batch.set(lite.doc(records), buildRecord(index)));
    await batch.commit();
  }
});

it.each([0, 10_000, 10_001])('returns each of %i documents once', async (documentCount) => {
  const source = lite.query(records, lite.where('index', '<', documentCount));

  expect((await fetchDocuments(source)).map(({ index }) => index)).toEqual(range(documentCount));
});

it('refuses a list past the limit', async () => {
  await expect(fetchDocuments(records)).rejects.toMatchObject({
    details: { reason: 'list_too_large' },
  });
});

it('calculates the server’s checksum past the precision of a number', async () => {
  const documents = range(RECORD_COUNT).map(buildRecord);

  expect(calculateChecksum(documents, 'writtenAt')).toBe(await fetchChecksum(records, 'writtenAt'));
});

describe('fetchListState', () => {
  // Only a fetch of the whole list returns index 0.
  const filter = {
    constraint: lite.and(lite.where('index', '==', 0)),
    matchesDocument: () => true,
  };
  const latestWrites = range(RECORD_COUNT - LATEST_WRITE_COUNT, RECORD_COUNT)
    .reverse()
    .map(buildRecord);

  async function fetchIndexes(lastAppliedIndex) {
    const state = { documents: [], latestWrites: [buildRecord(lastAppliedIndex)] };
    const { documents } = await fetchListState(
      { collection: records, filter },
      state,
      latestWrites,
    );
    return documents.map(({ index }) => index);
  }

  it('fetches the missed writes and those of the preceding second', async () => {
    expect(await fetchIndexes(49_900)).toEqual(range(49_891, RECORD_COUNT));
  });

  it('fetches the whole list instead of a longer run of missed writes', async () => {
    expect(await fetchIndexes(40_000)).toEqual([0]);
  });
});
