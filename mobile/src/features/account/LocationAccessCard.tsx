import { useQuery } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';

import { requestPreciseLocation } from '../../components/requestPreciseLocation';
import { useAction } from '../../data/useAction';
import type { LocationAccess } from '../../services/locationService';
import { useServices } from '../../services/ServicesContext';
import { Badge, Card, IconTile, ListRow } from '../../ui';

const ACCESS_DESCRIPTIONS: Record<LocationAccess, string> = {
  granted: 'Never used in the background',
  undetermined: 'Tap to allow it while you use the app',
  denied: 'Allow it in your phone’s settings',
  approximate: 'Only approximate for now',
  disabled: 'Location is switched off on this phone',
};

const ON_BADGE = <Badge label="On" tone="success" />;
const OFF_BADGE = <Badge label="Off" tone="warning" />;

export function LocationAccessCard() {
  const { location } = useServices();
  // React Query refetches on return to the foreground, which is when Settings can have changed.
  const { data: access, refetch } = useQuery({
    queryKey: ['locationAccessStatus'],
    queryFn: () => location.getAccess(),
  });
  const changeAction = useAction(async () => {
    if (access === 'granted') {
      return location.openSettings(access);
    }
    await requestPreciseLocation(location, 'Clocking in needs it. You can turn it on in Settings.');
    await refetch();
  });
  return (
    <Card isFlush>
      <ListRow
        title="Precise location"
        subtitle={access && ACCESS_DESCRIPTIONS[access]}
        leading={<IconTile icon={MapPin} />}
        trailing={access && (access === 'granted' ? ON_BADGE : OFF_BADGE)}
        onPress={changeAction.run}
      />
    </Card>
  );
}
