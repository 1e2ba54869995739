import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Settings from 'lucide-react-native/icons/settings';

import { useAction } from '../../data/useAction';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui';
import type { LocationPermission } from './useLocationPermission';

/** The next step towards precise location: the system prompt, or else the settings page. */
export function LocationAccessButton({ access, canPrompt, requestAccess }: LocationPermission) {
  const { location } = useServices();
  const settingsAction = useAction(location.openSettings);
  if (access === undefined || access === 'granted') {
    return null;
  }
  return canPrompt ? (
    <Button
      label={access === 'approximate' ? 'Use precise location' : 'Use my location'}
      icon={LocateFixed}
      size="small"
      onPress={requestAccess}
    />
  ) : (
    <Button
      label="Open settings"
      icon={Settings}
      size="small"
      onPress={() => settingsAction.run(access)}
    />
  );
}
