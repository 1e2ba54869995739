import { addWriteTime } from '../platform/addWriteTime';
import type { AgencyHandler } from '../platform/handler';

export const setAlertEmail: AgencyHandler<'setAlertEmail'> = async (
  { isEnabled },
  { collections, member },
) => {
  await collections.memberships
    .doc(member.userId)
    .update(addWriteTime({ isAlertEmailEnabled: isEnabled }));
  return {};
};
