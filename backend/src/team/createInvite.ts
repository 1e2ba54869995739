import type { AgencyHandler } from '../platform/handler';
import { createRefusal } from '../platform/refusal';
import { inviteMembers } from './inviteMembers';

export const createInvite: AgencyHandler<'createInvite'> = async (request, context) => {
  const [invite] = await inviteMembers(context, [{ ...request, role: request.role ?? 'staff' }]);
  if (invite === undefined) {
    throw createRefusal(
      'already_member',
      `Email "${request.email}" already has an active or invited membership.`,
    );
  }
  return invite;
};
