import { useCurrentAgency } from './currentAgency';
import { useLiveQuery } from './useLiveQuery';
import { useSortedByName } from './useSortedByName';

/** Every membership of the agency by name, in any status. Only admins can read it. */
export function useMembers() {
  const { agency, collections } = useCurrentAgency();
  return useSortedByName(
    useLiveQuery({ key: ['members', agency.id], source: collections.memberships }),
  );
}
