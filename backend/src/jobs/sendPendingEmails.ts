import { canReceiveMessages, MINUTE_MS, SECOND_MS } from '@dutymark/domain';
import { forEachAsync } from 'es-toolkit';
import { GrpcStatus, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import { attemptDelivery } from '../platform/attemptDelivery';
import {
  getAgencyCollections,
  getRootCollections,
  type PendingEmail,
} from '../platform/collections';
import { SMTP_CONNECTION_COUNT } from '../platform/createSmtpMailer';
import type { Dependencies } from '../platform/dependencies';
import { attemptStep } from './attemptStep';

const MAX_EMAILS_PER_RUN = 2000;
/** With `SEND_TIMEOUT_MS`, ends a run before the next is due, so a backlog delays no reminder. */
const START_TIMEOUT_MS = 35 * SECOND_MS;
/** A send is not aborted, so an email that the server accepts after this timeout is sent again. */
const SEND_TIMEOUT_MS = 20 * SECOND_MS;
/** Doubles after each attempt. It is at least the job's timeout, so a claim outlasts its run. */
const FIRST_RETRY_DELAY_MS = 5 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 8;

const CLAIM_CONFLICT_CODES: unknown[] = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND];

type PendingEmailSnapshot = QueryDocumentSnapshot<PendingEmail>;

/** Schedules the next attempt. Returns false if an overlapping run has claimed the email. */
async function claimEmail(snapshot: PendingEmailSnapshot, now: number): Promise<boolean> {
  const { attemptCount } = snapshot.data();
  const nextAttemptAt = now + FIRST_RETRY_DELAY_MS * 2 ** attemptCount;
  try {
    await snapshot.ref.update(
      { attemptCount: attemptCount + 1, nextAttemptAt },
      { lastUpdateTime: snapshot.updateTime },
    );
    return true;
  } catch (error) {
    if (CLAIM_CONFLICT_CODES.includes((error as { code?: unknown }).code)) {
      return false;
    }
    throw error;
  }
}

/** Discards the email instead if its recipient is no longer an active member. */
async function sendPendingEmail(
  { firestore, mailer }: Dependencies,
  snapshot: PendingEmailSnapshot,
  now: number,
): Promise<void> {
  if (!(await claimEmail(snapshot, now))) {
    return;
  }
  const { agencyId, toUserId, attemptCount, email } = snapshot.data();
  const recipient = await getAgencyCollections(firestore, agencyId).memberships.doc(toUserId).get();
  if (!canReceiveMessages(recipient.data())) {
    await snapshot.ref.delete();
    return;
  }
  if (await attemptDelivery('email', mailer.send(email), SEND_TIMEOUT_MS)) {
    await snapshot.ref.delete();
  } else if (attemptCount + 1 >= MAX_ATTEMPT_COUNT) {
    logger.error(
      `Email "${snapshot.id}" of agency "${agencyId}" is discarded after ${MAX_ATTEMPT_COUNT} failed attempts.`,
    );
    await snapshot.ref.delete();
  }
}

/** Sends the stored emails that are due, oldest first. The rest stay due for the next run. */
export async function sendPendingEmails(dependencies: Dependencies, now: number): Promise<void> {
  const deadline = performance.now() + START_TIMEOUT_MS;
  const { pendingEmails } = getRootCollections(dependencies.firestore);
  const dueQuery = pendingEmails.where('nextAttemptAt', '<=', now).orderBy('nextAttemptAt');
  const { docs } = await dueQuery.limit(MAX_EMAILS_PER_RUN).get();
  await forEachAsync(
    docs,
    async (snapshot) => {
      if (performance.now() < deadline) {
        await attemptStep(`email "${snapshot.id}"`, sendPendingEmail(dependencies, snapshot, now));
      }
    },
    { concurrency: SMTP_CONNECTION_COUNT },
  );
}
