import { useCurrentAgency } from './currentAgency';
import { useLiveQuery } from './useLiveQuery';
import { sortResultByName } from './sortResultByName';

/** Every site of the agency by name, including archived sites. */
export function useSites() {
  const { agency, collections } = useCurrentAgency();
  return sortResultByName(
    useLiveQuery({ key: ['sites', agency.id], source: collections.sites, isPersisted: true }),
  );
}
