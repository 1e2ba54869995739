import { doc } from 'firebase/firestore';

import { useCurrentAgency } from './currentAgency';
import { useLiveQuery } from './useLiveQuery';

/** One membership, at the cost of one read. A null `userId` disables the listener. */
export function useMember(userId: string | null) {
  const { agency, collections } = useCurrentAgency();
  return useLiveQuery({
    key: ['member', agency.id, userId],
    source: userId === null ? null : doc(collections.memberships, userId),
  });
}
