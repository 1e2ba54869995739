import type { Firestore } from 'firebase-admin/firestore';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST, PORTS } from '../environment';
import { recordReceivedEmail } from '../fakes/server/receivedEmails';

/** Accepts every email and stores it in Firestore before it acknowledges the sender. */
export function startSmtpServer(firestore: Firestore): void {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, acknowledge) {
      const to = envelope.rcptTo.map(({ address }) => address).join(', ');
      simpleParser(stream)
        .then(({ subject = '', text = '', html }) =>
          recordReceivedEmail(firestore, { to, subject, text, html: html || '' }),
        )
        .then(() => acknowledge(), acknowledge);
    },
  });
  server.on('error', (error) => console.error(`SMTP server: ${error.message}`));
  server.listen(PORTS.smtp, LOOPBACK_HOST);
}
