import { randomUUID } from 'node:crypto';

import { LIMITS } from '@dutymark/domain';
import { chunk, range } from 'es-toolkit';
import { initializeApp } from 'firebase/app';
import * as lite from 'firebase/firestore/lite';

import { LOOPBACK_HOST, PORTS } from '../../../../dev/environment';
import { fetchDocuments } from './listQueries';

jest.setTimeout(120_000);

const firestore = lite.getFirestore(
  initializeApp({ projectId: `demo-${randomUUID().slice(0, 18)}` }),
);
lite.connectFirestoreEmulator(firestore, LOOPBACK_HOST, PORTS.firestore, {
  mockUserToken: 'owner',
});
const records = lite.collection(firestore, 'records');

beforeAll(async () => {
  for (const indexes of chunk(range(LIMITS.exportLineCount + 1), 500)) {
    const batch = lite.writeBatch(firestore);
    indexes.forEach((index) => batch.set(lite.doc(records), { index }));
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
