import { INVITE_LIFETIME_DAYS, type IssuedInvite } from '@dutymark/domain';

import { useCurrentAgency } from '../../data/currentAgency';
import { useAction } from '../../data/useAction';
import { useServices } from '../../services/ServicesContext';

/** Returns a function that opens the phone's share sheet with an invite's link. */
export function useShareInvite(): (invite: IssuedInvite) => void {
  const { share } = useServices();
  const { agency } = useCurrentAgency();
  return useAction(({ name, inviteUrl }: IssuedInvite) =>
    share.shareText({
      title: `Join ${agency.name} on Dutymark`,
      message: `Hello ${name}, join ${agency.name} on Dutymark. Open this link on your phone within ${INVITE_LIFETIME_DAYS} days: ${inviteUrl}`,
    }),
  ).run;
}
