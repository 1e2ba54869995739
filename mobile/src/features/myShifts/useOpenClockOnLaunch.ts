import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { isClockActionDue } from '../../components/isClockActionDue';
import { useOwnShifts } from '../../data/ownShifts';
import { getServerNow } from '../../data/serverTime';

/**
 * Opens the Clock screen at most once if a shift is running or its window is open. It checks the
 * stored shifts and the first server result, and stops as soon as another screen has focus.
 */
export function useOpenClockOnLaunch(): void {
  const navigation = useNavigation();
  const { data: shifts, updatedAt } = useOwnShifts();
  const [mountedAt] = useState(() => Date.now());
  const isSettledRef = useRef(false);

  useEffect(
    () => navigation.addListener('blur', () => (isSettledRef.current = true)),
    [navigation],
  );

  useEffect(() => {
    if (isSettledRef.current || shifts === undefined) {
      return;
    }
    const shouldOpen = shifts.some((shift) => isClockActionDue(shift, getServerNow()));
    isSettledRef.current = shouldOpen || updatedAt >= mountedAt;
    if (shouldOpen && navigation.isFocused()) {
      navigation.navigate('Clock');
    }
  }, [mountedAt, navigation, shifts, updatedAt]);
}
