import type { Agency, Membership } from '@dutymark/domain';
import { useMemo, type ReactNode } from 'react';

import { useAgency } from '../data/agencies';
import { getAgencyCollections } from '../data/collections';
import { CurrentAgencyContext } from '../data/currentAgency';
import { getErrorDetails } from '../data/errors';
import { SignOutButton } from '../features/account/SignOutButton';
import { useServices } from '../services/ServicesContext';
import { AgencyStack } from './AgencyStack';
import { StartupScreen } from './StartupScreen';

function CurrentAgencyProvider({
  agency,
  member,
  children,
}: {
  agency: Agency;
  member: Membership;
  children: ReactNode;
}) {
  const { device, firebase } = useServices();
  const is24Hour = device.is24HourClock();
  const collections = useMemo(
    () => getAgencyCollections(firebase.firestore, agency.id),
    [agency.id, firebase],
  );
  const currentAgency = useMemo(
    () => ({ agency, member, collections, timeFormat: { timezone: agency.timezone, is24Hour } }),
    [agency, collections, is24Hour, member],
  );
  return <CurrentAgencyContext value={currentAgency}>{children}</CurrentAgencyContext>;
}

/** Loads the agency of `member` and provides it to every screen. */
export function AgencyNavigator({ member }: { member: Membership }) {
  const agency = useAgency(member.agencyId);
  if (!agency.data || getErrorDetails(agency.error).reason === 'permission_denied') {
    return <StartupScreen result={agency} errorFooter={<SignOutButton />} />;
  }
  return (
    <CurrentAgencyProvider agency={agency.data} member={member}>
      <AgencyStack role={member.role} />
    </CurrentAgencyProvider>
  );
}
