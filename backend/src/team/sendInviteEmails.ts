import { INVITE_LIFETIME_DAYS, MINUTE_MS, type IssuedInvite } from '@dutymark/domain';

import { addWriteTime } from '../platform/addWriteTime';
import type { Email } from '../platform/dependencies';
import type { AgencyContext } from '../platform/handler';
import { renderEmail } from '../platform/renderEmail';
import { sendEmails } from '../platform/sendEmails';
import type { UnsentInvite } from './writeInvites';

/** Allows 1.2 s for each email of the largest import, and ends well before `importStaff` times out. */
const SEND_TIMEOUT_MS = 2 * MINUTE_MS;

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

/**
 * An invite email holds its token, so it is never stored for a retry. An unsent one is reported in
 * the result and as `hasInviteEmailFailed` on the membership.
 */
export async function sendInviteEmails(
  { collections, mailer, member: sender }: AgencyContext,
  invites: UnsentInvite[],
): Promise<IssuedInvite[]> {
  const emails = invites.map((invite) => renderInviteEmail(invite, sender.name));
  const sendResults = await sendEmails(mailer, emails, SEND_TIMEOUT_MS);
  const issuedInvites = invites.map(({ member: { userId, name, email }, inviteUrl }, index) => ({
    userId,
    name,
    email,
    inviteUrl,
    isEmailSent: sendResults[index] === true,
  }));
  await Promise.all(
    issuedInvites
      .filter(({ isEmailSent }) => !isEmailSent)
      .map(({ userId }) =>
        collections.memberships.doc(userId).update(addWriteTime({ hasInviteEmailFailed: true })),
      ),
  );
  return issuedInvites;
}
