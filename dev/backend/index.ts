import { createFunctions } from '@dutymark/backend/src/createFunctions';
import { getDocuments } from '@dutymark/backend/src/platform/documents';
import { onCall } from 'firebase-functions/https';

import { listReceivedEmails } from '../fakes/server/receivedEmails';
import { billingControls } from './billingControls';
import { devDependencies } from './devDependencies';

const { firestore, pushSender, timeProvider } = devDependencies;
const functions = createFunctions(() => devDependencies);

export default {
  ...functions,
  ...billingControls,

  setDevClock: onCall<{ now?: number | null } | null>(({ data }) =>
    timeProvider.setNow(data?.now ?? null),
  ),

  runDevJobs: onCall({ timeoutSeconds: 300 }, () =>
    functions.runScheduledJobs.run({ scheduleTime: new Date().toISOString() }),
  ),

  listDevDeliveries: onCall(async () => ({
    emails: await listReceivedEmails(firestore),
    pushes: await pushSender.listPushes(),
  })),

  listDevPushes: onCall<{ token: string }>(({ data }) => pushSender.listPushes(data.token)),

  /** The baseline of the clock-in benchmark: the clock read, one read and one write. */
  runDevBareTransaction: onCall<{ documentId: string }>(async ({ data }) => {
    const now = await timeProvider.getNow();
    const reference = firestore.collection('devBaseline').doc(data.documentId);
    await firestore.runTransaction(async (transaction) => {
      await transaction.get(reference);
      transaction.set(reference, { now });
    });
  }),

  listDevAgencies: onCall(() => firestore.collection('agencies').get().then(getDocuments)),

  listDevSites: onCall(() => firestore.collectionGroup('sites').get().then(getDocuments)),
};
