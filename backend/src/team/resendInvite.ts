import { invariant } from 'es-toolkit';

import type { AgencyHandler } from '../platform/handler';
import { assertMemberStatus } from './memberAssertions';
import { runMemberTransaction } from './runMemberTransaction';
import { sendInviteEmails } from './sendInviteEmails';
import { writeInvites } from './writeInvites';

export const resendInvite: AgencyHandler<'resendInvite'> = async ({ userId }, context) => {
  const invites = await runMemberTransaction(context, userId, (transaction, member) => {
    assertMemberStatus(member, 'invited');
    return writeInvites(transaction, context, [member]);
  });
  const [invite] = await sendInviteEmails(context, invites);
  invariant(invite, `No invite was written for member "${userId}".`);
  return invite;
};
