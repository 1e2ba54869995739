import { isShiftClaimable, isShiftLocked, isShiftPending, type Shift } from '@dutymark/domain';
import { useNavigation } from '@react-navigation/native';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';

import { useCurrentAgency } from '../data/currentAgency';
import { useNow } from '../data/serverTime';
import { Button, Row } from '../ui';
import { AbsenceButton } from './AbsenceButton';
import { ClaimShiftButton } from './ClaimShiftButton';
import { useSiteDirections } from './useSiteDirections';

/** The worker's actions for an offered, upcoming or running shift; nothing for a closed one. */
export function WorkerShiftActions({ shift }: { shift: Shift }) {
  const navigation = useNavigation();
  const { member } = useCurrentAgency();
  const directions = useSiteDirections(shift.siteId);
  const now = useNow();
  const isClaimable = isShiftClaimable(shift, now);
  const isClockAvailable =
    shift.staffUserId === member.userId &&
    (shift.status === 'clocked_in' || isShiftPending(shift, now));

  if (!isClaimable && !isClockAvailable) {
    return null;
  }
  return (
    <>
      {isClockAvailable && !isShiftLocked(shift, now) && <AbsenceButton shift={shift} />}
      <Row gap="sm" canWrap>
        {directions && (
          <Button
            label="Directions"
            variant="secondary"
            isFlexible
            onPress={directions.openDirections}
          />
        )}
        {isClaimable ? (
          <ClaimShiftButton shift={shift} label="Claim shift" isFlexible />
        ) : (
          <Button
            label="Go to clock"
            icon={MapPinCheck}
            isFlexible
            onPress={() => navigation.navigate('Clock', { shiftId: shift.id })}
          />
        )}
      </Row>
    </>
  );
}
