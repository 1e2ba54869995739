import type { Membership } from '@dutymark/domain';
import { useQuery } from '@tanstack/react-query';
import { signOut, type Auth } from 'firebase/auth';

import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../store/overlays';

async function signOutIfRevoked(auth: Auth, minAuthTime: number): Promise<boolean> {
  await auth.authStateReady();
  const idToken = await auth.currentUser?.getIdTokenResult();
  const isRevoked = idToken !== undefined && Date.parse(idToken.authTime) < minAuthTime;
  if (isRevoked) {
    await signOut(auth);
    showToast('A sign-in link was used for your account. Sign in again to carry on.', 'error');
  }
  return isRevoked;
}

/** Ends a revoked session at once. Auth notices only when the ID token expires, within an hour. */
export function useRevocationCheck(memberships: Membership[] = []): void {
  const { auth } = useServices().firebase;
  const minAuthTime = Math.max(0, ...memberships.map((member) => member.minAuthTime));
  useQuery({
    queryKey: ['revocationCheck', minAuthTime],
    queryFn: () => signOutIfRevoked(auth, minAuthTime),
    staleTime: Infinity,
  });
}
