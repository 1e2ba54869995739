import { useIsRestoring } from '@tanstack/react-query';

import { useIncomingLinks } from '../data/useIncomingLinks';
import { useSignOutCleanup } from '../features/account/useSignOutCleanup';
import { useServices } from '../services/ServicesContext';
import { useSessionStore } from '../store/session';
import { LinkFlowNavigator } from './LinkFlowNavigator';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutStack } from './SignedOutStack';

/** Chooses the navigator for the session's state. */
export function AppNavigator() {
  const userId = useSessionStore((state) => state.userId);
  useIncomingLinks(useServices());
  useSignOutCleanup(userId);
  if (useIsRestoring()) {
    return null;
  }
  return (
    <LinkFlowNavigator>
      {userId === null ? <SignedOutStack /> : <SignedInNavigator userId={userId} />}
    </LinkFlowNavigator>
  );
}
