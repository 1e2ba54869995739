import { flatMapAsync } from 'es-toolkit';
import { deleteApp, getApps } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { listUndeclaredIndexes } from '../../../dev/testing/listUndeclaredIndexes';

// Contended transactions wait for the emulator's lock timeout before they retry.
jest.setTimeout(120_000);

expect.extend({
  /** Asserts that the call is refused with `details.reason` and any further `details`. */
  async toBeRefused(call, reason, details = {}) {
    const expected = { reason, ...details };
    const actual = await call.then(
      (result) => ({ result }),
      (error) => error.details ?? { error: String(error.stack) },
    );
    return {
      pass: this.equals(actual, expect.objectContaining(expected)),
      message: () =>
        `Expected refusal ${JSON.stringify(expected)}, received ${JSON.stringify(actual)}.`,
    };
  },
});

afterAll(async () => {
  const projectIds = getApps().map(({ options }) => options.projectId);
  for (const app of getApps()) {
    await getFirestore(app).terminate();
    await deleteApp(app);
  }
  expect(await flatMapAsync(projectIds, listUndeclaredIndexes, { concurrency: 4 })).toEqual([]);
});
