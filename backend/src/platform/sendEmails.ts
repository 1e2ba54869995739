import { chunk } from 'es-toolkit';

import { attemptDelivery } from './attemptDelivery';
import { SMTP_CONNECTION_COUNT } from './createSmtpMailer';
import type { Email, Mailer } from './dependencies';

/**
 * Returns whether each of `emails` was sent. It sends batches of the connection pool's size, and
 * starts none after `timeoutMs` or after a whole batch has failed.
 */
export async function sendEmails(
  mailer: Mailer,
  emails: Email[],
  timeoutMs: number,
): Promise<boolean[]> {
  const deadline = performance.now() + timeoutMs;
  const sendResults: boolean[] = [];
  for (const batch of chunk(emails, SMTP_CONNECTION_COUNT)) {
    const batchResults = await Promise.all(
      batch.map((email) => attemptDelivery('email', mailer.send(email))),
    );
    sendResults.push(...batchResults);
    if (!batchResults.includes(true) || performance.now() >= deadline) {
      break;
    }
  }
  return emails.map((_, index) => sendResults[index] ?? false);
}
