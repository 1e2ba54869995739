import {
  getLocalDate,
  type Agency,
  type LocalDate,
  type Membership,
  type TimeFormat,
} from '@dutymark/domain';
import { createContext, use } from 'react';

import type { AgencyCollections } from './collections';
import { useNowSelector } from './serverTime';

export interface CurrentAgency {
  agency: Agency;
  /** The signed-in user's active membership. */
  member: Membership;
  collections: AgencyCollections;
  /** The agency's zone with the phone's hour format. */
  timeFormat: TimeFormat;
}

export const CurrentAgencyContext = createContext<CurrentAgency | null>(null);

export function useCurrentAgency(): CurrentAgency {
  const currentAgency = use(CurrentAgencyContext);
  if (currentAgency === null) {
    throw new Error('useCurrentAgency requires a CurrentAgencyContext provider.');
  }
  return currentAgency;
}

/** Returns the current date in the agency's zone and re-renders when it changes. */
export function useToday(): LocalDate {
  const { timezone } = useCurrentAgency().agency;
  return useNowSelector((now) => getLocalDate(now, timezone));
}
