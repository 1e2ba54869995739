import { SECOND_MS, SITE_RADIUS_M } from '@dutymark/domain';
import { useEffect, useEffectEvent, useState } from 'react';

import { requestPreciseLocation } from '../../components/requestPreciseLocation';
import { useAction } from '../../data/useAction';
import type { LocationFix } from '../../services/locationService';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../store/overlays';

const FIX_TIMEOUT_MS = 20 * SECOND_MS;

/** `requestLocation` reports one recent fix that is at least as accurate as the smallest radius. */
export function useCurrentLocation(onFix: (fix: LocationFix) => void) {
  const { location } = useServices();
  const [isWatching, setIsWatching] = useState(false);

  const handleFix = useEffectEvent((fix: LocationFix) => {
    if (fix.accuracyM <= SITE_RADIUS_M.min && Date.now() - fix.measuredAt < FIX_TIMEOUT_MS) {
      setIsWatching(false);
      onFix(fix);
    }
  });

  useEffect(() => {
    if (!isWatching) {
      return;
    }
    function reportFailure(): void {
      setIsWatching(false);
      showToast(
        'We couldn’t get an accurate location. Move outside, or paste coordinates.',
        'error',
      );
    }
    const timer = setTimeout(reportFailure, FIX_TIMEOUT_MS);
    const stopWatch = location.watchPosition((fix) => handleFix(fix), reportFailure);
    return () => {
      clearTimeout(timer);
      stopWatch();
    };
  }, [isWatching, location]);

  const accessRequest = useAction(async () => {
    const settingsMessage = 'Turn it on in Settings to place the pin where you’re standing.';
    setIsWatching(await requestPreciseLocation(location, settingsMessage));
  });

  return { requestLocation: accessRequest.run, isLocating: isWatching };
}
