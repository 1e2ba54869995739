import { INVITE_LIFETIME_DAYS, type IssuedInvite } from '@dutymark/domain';
import { chunk } from 'es-toolkit';

import { attemptDelivery } from '../platform/attemptDelivery';
import type { Email } from '../platform/dependencies';
import type { AgencyContext } from '../platform/handler';
import { renderEmail } from '../platform/renderEmail';
import type { UnsentInvite } from './writeInvites';

// Equal to nodemailer's pool size, so no email spends its timeout waiting for a connection.
const EMAIL_BATCH_SIZE = 5;

const ROLE_DESCRIPTIONS = {
  staff: 'see your shifts, clock in on site and check your hours',
  admin: 'manage shifts, staff and timesheets',
};

function renderInviteEmail({ member, inviteUrl }: UnsentInvite, senderName: string): Email {
  return renderEmail({
    to: member.email,
    subject: `Join ${member.agencyName} on Dutymark`,
    heading: `You’re invited to ${member.agencyName}`,
    paragraphs: [
      `Hello ${member.name},`,
      `${senderName} has invited you to Dutymark, where you can ${ROLE_DESCRIPTIONS[member.role]}. Open this link on your phone to get started.`,
    ],
    action: { label: 'Accept invite', url: inviteUrl },
    footer: `The link works once and expires in ${INVITE_LIFETIME_DAYS} days. If you weren’t expecting it, you can ignore this email.`,
  });
}

/** Sends in batches. Once a whole batch fails, the remaining emails are reported as not sent. */
export async function sendInviteEmails(
  { mailer, member: sender }: AgencyContext,
  invites: UnsentInvite[],
): Promise<IssuedInvite[]> {
  const sendResults: boolean[] = [];
  for (const batch of chunk(invites, EMAIL_BATCH_SIZE)) {
    const batchResults = await Promise.all(
      batch.map((invite) =>
        attemptDelivery('email', mailer.send(renderInviteEmail(invite, sender.name))),
      ),
    );
    sendResults.push(...batchResults);
    if (!batchResults.includes(true)) {
      break;
    }
  }
  return invites.map(({ member: { userId, name, email }, inviteUrl }, index) => ({
    userId,
    name,
    email,
    inviteUrl,
    isEmailSent: sendResults[index] ?? false,
  }));
}
