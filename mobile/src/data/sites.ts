import { useCurrentAgency } from './currentAgency';
import { useLiveQuery } from './useLiveQuery';
import { useSortedByName } from './useSortedByName';

/** Every site of the agency by name, including archived sites. */
export function useSites() {
  const { agency, collections } = useCurrentAgency();
  return useSortedByName(
    useLiveQuery({ key: ['sites', agency.id], source: collections.sites, isPersisted: true }),
  );
}
