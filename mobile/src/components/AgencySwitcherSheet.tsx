import { sortBy } from 'es-toolkit';

import { useOwnMemberships } from '../data/agencies';
import { useCurrentAgency } from '../data/currentAgency';
import { requestAgencySwitch } from '../store/session';
import { Avatar, OptionSheet } from '../ui';
import { formatRole } from './formatRole';

export function AgencySwitcherSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { member } = useCurrentAgency();
  const memberships = useOwnMemberships(member.userId).data ?? [member];
  return (
    <OptionSheet
      title="Switch agency"
      subtitle="Each agency has its own shifts, hours and inbox."
      isOpen={isOpen}
      onClose={onClose}
      options={sortBy(memberships, ['agencyName']).map((membership) => ({
        value: membership.agencyId,
        label: membership.agencyName,
        description: formatRole(membership),
        leading: <Avatar name={membership.agencyName} />,
      }))}
      value={member.agencyId}
      onSelect={(agencyId) => agencyId !== member.agencyId && void requestAgencySwitch(agencyId)}
    />
  );
}
