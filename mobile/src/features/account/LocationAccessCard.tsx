import { useQuery } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';

import { useAction } from '../../data/useAction';
import type { LocationAccess } from '../../services/locationService';
import { useServices } from '../../services/ServicesContext';
import { Badge, Card, IconTile, ListRow, type BadgeProps } from '../../ui';

const ACCESS_DESCRIPTIONS: Record<LocationAccess, { badge: BadgeProps; subtitle: string }> = {
  granted: {
    badge: { label: 'On', tone: 'success' },
    subtitle: 'Never used in the background',
  },
  undetermined: {
    badge: { label: 'Off', tone: 'warning' },
    subtitle: 'Needed to clock in. Tap to allow.',
  },
  denied: {
    badge: { label: 'Off', tone: 'warning' },
    subtitle: 'Needed to clock in. Tap to open Settings.',
  },
  approximate: {
    badge: { label: 'Approximate', tone: 'warning' },
    subtitle: 'Tap to allow precise location.',
  },
  disabled: {
    badge: { label: 'Off', tone: 'warning' },
    subtitle: 'Location is off on this phone. Tap to open Settings.',
  },
};

export function LocationAccessCard() {
  const { location } = useServices();
  // React Query refetches on return to the foreground, which is when Settings can have changed.
  const { data: access, refetch } = useQuery({
    queryKey: ['locationAccessStatus'],
    queryFn: location.getAccess,
  });
  const changeAction = useAction(async () => {
    const canPrompt = access === 'undetermined' || access === 'approximate';
    if (access !== undefined && !(canPrompt && (await location.requestAccess()) === 'granted')) {
      await location.openSettings(access);
    }
    await refetch();
  });
  const description = access && ACCESS_DESCRIPTIONS[access];
  return (
    <Card isFlush>
      <ListRow
        title="Precise location"
        subtitle={description?.subtitle}
        leading={<IconTile icon={MapPin} />}
        trailing={description && <Badge {...description.badge} />}
        onPress={changeAction.run}
      />
    </Card>
  );
}
