import { useIsRestoring } from '@tanstack/react-query';

import { useOwnMemberships } from '../data/agencies';
import { useServerTimeSync } from '../data/serverTime';
import { useSessionStore } from '../store/session';
import { AgencyNavigator } from './AgencyNavigator';
import { StartupScreen } from './StartupScreen';

function SignedInNavigator({ userId }: { userId: string }) {
  const selectedAgencyId = useSessionStore((state) => state.selectedAgencyId);
  const memberships = useOwnMemberships(userId);
  const isServerTimeReady = useServerTimeSync();
  if (memberships.data === undefined || !isServerTimeReady) {
    return <StartupScreen result={memberships} />;
  }
  const member =
    memberships.data.find(({ agencyId }) => agencyId === selectedAgencyId) ?? memberships.data[0];
  // SCAFFOLD: no-membership stack
  return member ? (
    <AgencyNavigator key={`${member.agencyId}/${member.role}`} member={member} />
  ) : null;
}

/** Chooses the navigator for the session's state. */
export function AppNavigator() {
  const userId = useSessionStore((state) => state.userId);
  if (useIsRestoring()) {
    return null;
  }
  // SCAFFOLD: signed-out stack and link flows
  return userId === null ? null : <SignedInNavigator userId={userId} />;
}
