import { formatLocalDate } from '@dutymark/domain';
import { limit, query, where, type Query } from 'firebase/firestore';

import { useCurrentAgency } from '../../data/currentAgency';
import { useLiveQuery } from '../../data/useLiveQuery';

/** For each step, the description of a record that completes it, or null if there is none. */
export type SetupProgress = Record<'site' | 'shift' | 'staff', string | null>;

/** Gives undefined until the server has answered, and null if `source` has no document. */
function useFirstDocument<Document>(name: string, source: Query<Document>, isEnabled: boolean) {
  const { agency } = useCurrentAgency();
  const { data } = useLiveQuery({
    key: ['setupRecord', agency.id, name],
    source: isEnabled ? query(source, limit(1)) : null,
  });
  return data && (data[0] ?? null);
}

/** Gives undefined until the server has answered for every step. */
export function useSetupProgress(isEnabled: boolean): SetupProgress | undefined {
  const { memberships, shifts, sites } = useCurrentAgency().collections;
  const staffQuery = query(memberships, where('role', '==', 'staff'));
  const site = useFirstDocument('site', sites, isEnabled);
  const shift = useFirstDocument('shift', shifts, isEnabled);
  const worker = useFirstDocument('staff', staffQuery, isEnabled);
  if (site === undefined || shift === undefined || worker === undefined) {
    return undefined;
  }
  return {
    site: site && site.name,
    shift: shift && `${formatLocalDate(shift.workDate)} at ${shift.siteName}`,
    staff: worker && worker.name,
  };
}
