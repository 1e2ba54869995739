import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';

import { useOwnMemberships } from '../data/agencies';
import { useCurrentAgency } from '../data/currentAgency';
import { useOwnShifts } from '../data/ownShifts';
import { useNow } from '../data/serverTime';
import { useSites } from '../data/sites';
import { requestAgencySwitch } from '../store/session';
import { Banner } from '../ui';
import { isClockActionDue } from './isClockActionDue';
import { MembershipScope } from './MembershipScope';

function DueShiftBanner() {
  const { agency } = useCurrentAgency();
  const now = useNow();
  // Stores the geofences that the Clock screen needs after an offline switch.
  useSites();
  const dueShift = useOwnShifts().data?.find((shift) => isClockActionDue(shift, now));
  if (dueShift === undefined) {
    return null;
  }
  const stateText = dueShift.status === 'clocked_in' ? 'You’re clocked in' : 'Clock-in is open';
  return (
    <Banner
      tone="info"
      icon={ArrowLeftRight}
      title={agency.name}
      message={`${stateText} at ${dueShift.siteName}.`}
      action={{ label: 'Switch', onPress: () => void requestAgencySwitch(agency.id) }}
    />
  );
}

/** Links to each of the user's other agencies that has a running shift or an open window. */
export function OtherAgencyBanners() {
  const { agency, member } = useCurrentAgency();
  return useOwnMemberships(member.userId)
    .data?.filter(({ agencyId, role }) => agencyId !== agency.id && role === 'staff')
    .map((otherMember) => (
      <MembershipScope key={otherMember.agencyId} member={otherMember}>
        <DueShiftBanner />
      </MembershipScope>
    ));
}
