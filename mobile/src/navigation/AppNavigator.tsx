import { useIsRestoring } from '@tanstack/react-query';

import { useSignOutCleanup } from '../features/account/useSignOutCleanup';
import { useSessionStore } from '../store/session';
import { LinkFlowNavigator } from './LinkFlowNavigator';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutStack } from './SignedOutStack';

/** Chooses the navigator for the session's state. */
export function AppNavigator() {
  const userId = useSessionStore((state) => state.userId);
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
