import { SECOND_MS } from '@dutymark/domain';
import { limitAsync } from 'es-toolkit';
import { createTransport } from 'nodemailer';

import type { Email, Mailer } from './dependencies';

export const SMTP_CONNECTION_COUNT = 5;

/** Shorter than the timeout of `attemptDelivery`, so a queued email is not both sent and retried. */
const QUEUE_TIMEOUT_MS = 3 * SECOND_MS;

/** `smtpUrl` has the form `smtps://user:password@host:465`. */
export function createSmtpMailer(smtpUrl: string, fromAddress: string): Mailer {
  const pooledUrl = new URL(smtpUrl);
  pooledUrl.searchParams.set('pool', 'true');
  pooledUrl.searchParams.set('maxConnections', String(SMTP_CONNECTION_COUNT));
  const transport = createTransport(pooledUrl.href);

  const sendQueuedEmail = limitAsync(async (email: Email, queuedAt: number) => {
    if (performance.now() - queuedAt > QUEUE_TIMEOUT_MS) {
      throw new Error(`No SMTP connection was free within ${QUEUE_TIMEOUT_MS} ms.`);
    }
    await transport.sendMail({ from: fromAddress, ...email });
  }, SMTP_CONNECTION_COUNT);
  return { send: (email) => sendQueuedEmail(email, performance.now()) };
}
