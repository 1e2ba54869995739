import { SECOND_MS } from '@dutymark/domain';
import type { LocationService } from '@dutymark/mobile/src/services/locationService';

import { appendOutput, type PhoneStore } from './phoneState';

export function createFakeLocationService(phone: PhoneStore): LocationService {
  function addToWatchCount(increment: number): void {
    phone.setState((state) => ({ locationWatchCount: state.locationWatchCount + increment }));
  }

  return {
    getAccess: () => Promise.resolve(phone.getState().locationAccess),

    requestAccess() {
      const { locationAccess, promptResponse } = phone.getState();
      const isUpgraded = locationAccess === 'approximate' && promptResponse === 'granted';
      if (locationAccess === 'undetermined' || isUpgraded) {
        phone.setState({ locationAccess: promptResponse });
      }
      return Promise.resolve(phone.getState().locationAccess);
    },

    openSettings: () => appendOutput(phone, 'openedUrls', 'settings:location'),

    watchPosition(onFix, onError) {
      function emitFix(): void {
        const { location, locationAccess } = phone.getState();
        if (locationAccess !== 'granted') {
          onError();
        } else if (location !== null) {
          onFix({ ...location, measuredAt: Date.now() });
        }
      }
      const firstFixTimer = setTimeout(emitFix, 100);
      const interval = setInterval(emitFix, SECOND_MS);
      addToWatchCount(1);
      return () => {
        clearTimeout(firstFixTimer);
        clearInterval(interval);
        addToWatchCount(-1);
      };
    },
  };
}
