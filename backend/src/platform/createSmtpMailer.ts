import { createTransport } from 'nodemailer';

import type { Mailer } from './dependencies';

/** `smtpUrl` has the form `smtps://user:password@host:465`. */
export function createSmtpMailer(smtpUrl: string, fromAddress: string): Mailer {
  const pooledUrl = new URL(smtpUrl);
  pooledUrl.searchParams.set('pool', 'true');
  const transport = createTransport(pooledUrl.href);
  return {
    async send(email) {
      await transport.sendMail({ from: fromAddress, ...email });
    },
  };
}
