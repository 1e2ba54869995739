import { SECOND_MS } from '@dutymark/domain';
import { chunk } from 'es-toolkit';

import { getRootCollections, type PendingEmail } from '../platform/collections';
import type { AgencyScope } from '../platform/handler';
import { sendEmails } from '../platform/sendEmails';

/** A remote SMTP server cannot accept more within `IMMEDIATE_SEND_TIMEOUT_MS`. */
const MAX_IMMEDIATE_EMAIL_COUNT = 200;
const IMMEDIATE_SEND_TIMEOUT_MS = 4 * SECOND_MS;
/** Keeps a commit of the longest messages below Firestore's 10 MiB limit. */
const WRITE_BATCH_SIZE = 250;

type MemberEmail = Pick<PendingEmail, 'toUserId' | 'email'>;

function storePendingEmails({ agency, firestore, now }: AgencyScope, memberEmails: MemberEmail[]) {
  const { pendingEmails } = getRootCollections(firestore);
  const batch = firestore.batch();
  for (const memberEmail of memberEmails) {
    batch.set(pendingEmails.doc(), {
      ...memberEmail,
      agencyId: agency.id,
      attemptCount: 0,
      nextAttemptAt: now,
    });
  }
  return batch.commit();
}

/** Sends `memberEmails` for a bounded time, and stores every unsent one for `sendPendingEmails`. */
export async function deliverEmails(
  scope: AgencyScope,
  memberEmails: MemberEmail[],
): Promise<void> {
  const emails = memberEmails.map(({ email }) => email);
  const immediateEmails = emails.length <= MAX_IMMEDIATE_EMAIL_COUNT ? emails : [];
  const sendResults = await sendEmails(scope.mailer, immediateEmails, IMMEDIATE_SEND_TIMEOUT_MS);
  const unsentEmails = memberEmails.filter((_, index) => !sendResults[index]);
  await Promise.all(
    chunk(unsentEmails, WRITE_BATCH_SIZE).map((batch) => storePendingEmails(scope, batch)),
  );
}
