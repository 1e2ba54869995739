import { SECOND_MS } from '@dutymark/domain';
import { chunk } from 'es-toolkit';

import { getRootCollections } from '../platform/collections';
import type { Email } from '../platform/dependencies';
import type { AgencyScope } from '../platform/handler';
import { sendEmails } from '../platform/sendEmails';

/** A remote SMTP server cannot accept more within `IMMEDIATE_SEND_TIMEOUT_MS`. */
const MAX_IMMEDIATE_EMAIL_COUNT = 200;
const IMMEDIATE_SEND_TIMEOUT_MS = 4 * SECOND_MS;
/** Keeps a commit of the longest messages below Firestore's 10 MiB limit. */
const WRITE_BATCH_SIZE = 250;

function storePendingEmails({ agency, firestore, now }: AgencyScope, emails: Email[]) {
  const { pendingEmails } = getRootCollections(firestore);
  const batch = firestore.batch();
  for (const email of emails) {
    batch.set(pendingEmails.doc(), {
      agencyId: agency.id,
      email,
      attemptCount: 0,
      nextAttemptAt: now,
    });
  }
  return batch.commit();
}

/** Sends `emails` for a bounded time, and stores every unsent one for `sendPendingEmails`. */
export async function deliverEmails(scope: AgencyScope, emails: Email[]): Promise<void> {
  const immediateEmails = emails.length <= MAX_IMMEDIATE_EMAIL_COUNT ? emails : [];
  const sendResults = await sendEmails(scope.mailer, immediateEmails, IMMEDIATE_SEND_TIMEOUT_MS);
  const unsentEmails = emails.filter((_, index) => !sendResults[index]);
  await Promise.all(
    chunk(unsentEmails, WRITE_BATCH_SIZE).map((batch) => storePendingEmails(scope, batch)),
  );
}
