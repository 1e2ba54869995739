import type { LocationService } from '../services/locationService';
import { requestConfirmation } from '../store/overlays';

/** Returns whether access is granted. If not, a dialog with `settingsMessage` offers Settings. */
export async function requestPreciseLocation(
  location: LocationService,
  settingsMessage: string,
): Promise<boolean> {
  const access = await location.requestAccess();
  if (access === 'granted') {
    return true;
  }
  const shouldOpenSettings = await requestConfirmation({
    title: 'Precise location is off',
    message: settingsMessage,
    confirmLabel: 'Open settings',
  });
  if (shouldOpenSettings) {
    await location.openSettings(access);
  }
  return false;
}
