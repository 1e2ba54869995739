import { formatCoordinates, formatDistance, type Coordinates } from '@dutymark/domain';
import { spacing } from '@dutymark/theme';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { use } from 'react';
import { StyleSheet } from 'react-native';

import { GeofenceMap } from '../../components/GeofenceMap';
import { HasMapsApiKeyContext } from '../../services/native/HasMapsApiKeyContext';
import { showToast } from '../../store/overlays';
import { Button, Card, Column, Field, IconTile, Row, Text, useTheme } from '../../ui';
import { useCurrentLocation } from './useCurrentLocation';

const MAP_HEIGHT = 220;

interface SitePinCardProps {
  pin: Coordinates | null;
  radiusM: number;
  error: string | undefined;
  onChange: (pin: Coordinates) => void;
}

export function SitePinCard({ pin, radiusM, error, onChange }: SitePinCardProps) {
  const { colors } = useTheme();
  const pinHint = use(HasMapsApiKeyContext)
    ? 'Tap the map or drag the pin to fine-tune it.'
    : 'To move the pin, use your location or paste coordinates into Address.';
  const { requestLocation, isLocating } = useCurrentLocation((fix) => {
    onChange(fix);
    showToast(`Pin placed, accurate to ${formatDistance(fix.accuracyM)}`);
  });

  return (
    <Field label="Pin" isLabelHidden error={error} hint={pin ? pinHint : undefined}>
      <Card isFlush>
        {pin ? (
          <GeofenceMap height={MAP_HEIGHT} geofence={{ ...pin, radiusM }} onPinChange={onChange} />
        ) : (
          <Column
            align="center"
            justify="center"
            gap="sm"
            style={[styles.placeholder, { backgroundColor: colors.track }]}
          >
            <IconTile icon={MapPinPlus} tone={error === undefined ? 'accent' : 'danger'} />
            <Text variant="bodyStrong">No pin yet</Text>
            <Text variant="caption" tone="muted" align="center">
              Search for the address, or use your location if you’re there now.
            </Text>
          </Column>
        )}
        <Row justify="space-between" canWrap style={styles.footer}>
          <Text variant="caption" tone="muted" isTabular style={styles.coordinates}>
            {pin ? formatCoordinates(pin) : 'No coordinates'}
          </Text>
          <Button
            label="Use my location"
            variant="link"
            icon={LocateFixed}
            isBusy={isLocating}
            onPress={requestLocation}
          />
        </Row>
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  placeholder: { minHeight: 160, padding: spacing.xl },
  coordinates: { marginVertical: spacing.sm },
  footer: { paddingHorizontal: spacing.lg },
});
