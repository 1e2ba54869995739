import { and } from 'firebase/firestore/lite';

import { useCurrentAgency } from './currentAgency';
import { useReconciledList } from './liveList/useReconciledList';
import { sortResultByName } from './sortResultByName';

/** Every membership of the agency by name, in any status. Only admins can read it. */
export function useMembers() {
  const { collections } = useCurrentAgency();
  return sortResultByName(
    useReconciledList({
      collection: collections.memberships,
      filter: { key: ['all'], constraint: and(), matchesDocument: () => true },
      checksumField: 'writtenAt',
    }),
  );
}
