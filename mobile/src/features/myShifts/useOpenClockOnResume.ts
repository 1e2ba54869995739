import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { isClockActionDue } from '../../components/isClockActionDue';
import { useOwnShifts } from '../../data/ownShifts';
import { getServerNow } from '../../data/serverTime';
import { useIsForeground } from '../../data/useIsForeground';

/** Opens the Clock screen over the focused caller if a window opened during the background state. */
export function useOpenClockOnResume(): void {
  const navigation = useNavigation();
  const shifts = useOwnShifts().data;
  const isForeground = useIsForeground();
  const suspendedAtRef = useRef<number>(null);

  const handleResume = useEffectEvent((suspendedAt: number) => {
    const hasWindowOpened = shifts?.some(
      (shift) => isClockActionDue(shift, getServerNow()) && !isClockActionDue(shift, suspendedAt),
    );
    if (hasWindowOpened && navigation.isFocused()) {
      navigation.navigate('Clock');
    }
  });

  useEffect(() => {
    if (!isForeground) {
      suspendedAtRef.current = getServerNow();
    } else if (suspendedAtRef.current !== null) {
      handleResume(suspendedAtRef.current);
    }
  }, [isForeground]);
}
