import type { Membership } from '@dutymark/domain';
import type { ReactNode } from 'react';

import { useAgency } from '../data/agencies';
import { getAgencyCollections } from '../data/collections';
import { CurrentAgencyContext, useCurrentAgency } from '../data/currentAgency';
import { useServices } from '../services/ServicesContext';

/** Makes the agency of `member` the current one for `children`. */
export function MembershipScope({ member, children }: { member: Membership; children: ReactNode }) {
  const { firestore } = useServices().firebase;
  const { is24Hour } = useCurrentAgency().timeFormat;
  const agency = useAgency(member.agencyId).data;
  if (!agency) {
    return null;
  }
  const collections = getAgencyCollections(firestore, agency.id);
  const timeFormat = { timezone: agency.timezone, is24Hour };
  return (
    <CurrentAgencyContext value={{ agency, member, collections, timeFormat }}>
      {children}
    </CurrentAgencyContext>
  );
}
