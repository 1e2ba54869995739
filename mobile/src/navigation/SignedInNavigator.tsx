import { useState } from 'react';

import { useOwnMemberships } from '../data/agencies';
import { useServerTimeSync } from '../data/serverTime';
import { SignOutButton } from '../features/account/SignOutButton';
import { useRevocationCheck } from '../features/account/useRevocationCheck';
import { useSessionStore } from '../store/session';
import { AgencyNavigator } from './AgencyNavigator';
import { NoMembershipStack } from './NoMembershipStack';
import { StartupScreen } from './StartupScreen';

export function SignedInNavigator({ userId }: { userId: string }) {
  const selectedAgencyId = useSessionStore((state) => state.selectedAgencyId);
  const memberships = useOwnMemberships(userId);
  const [cacheUpdatedAt] = useState(memberships.updatedAt);
  const isServerTimeReady = useServerTimeSync();
  useRevocationCheck(memberships.data);

  const { data = [], updatedAt } = memberships;
  const member = data.find(({ agencyId }) => agencyId === selectedAgencyId) ?? data[0];
  if (member !== undefined && isServerTimeReady) {
    return <AgencyNavigator key={`${member.agencyId}/${member.role}`} member={member} />;
  }
  // A cached empty result can predate an accepted invite, so only a newer one counts.
  if (member === undefined && updatedAt !== cacheUpdatedAt) {
    return <NoMembershipStack />;
  }
  return <StartupScreen result={memberships} errorFooter={<SignOutButton />} />;
}
