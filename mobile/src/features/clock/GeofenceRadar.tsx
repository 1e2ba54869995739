import { formatDistance, type ClockLocation, type Geofence } from '@dutymark/domain';
import { radii, spacing } from '@dutymark/theme';
import { clamp } from 'es-toolkit';
import Building2 from 'lucide-react-native/icons/building-2';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';

import { Column, Text, useTheme } from '../../ui';
import type { ClockInState } from './clockInState';
import { getRadarLayout, OUTER_RING_RADIUS, RADAR_EXTENT } from './radarLayout';

const FULL_SIZE = 2 * RADAR_EXTENT;
const MIN_SIZE = 150;
/** The window height that the header, text, checklist and footer need at font scale 1. */
const RESERVED_HEIGHT = 560;
const INNER_RING_RADIUS = 85;
const SITE_RADIUS = 23;

interface GeofenceRadarProps {
  geofence: Geofence;
  location: ClockLocation | null;
  state: ClockInState;
  /** Leaves room for a banner. */
  isCompact: boolean;
}

/** Hidden from screen readers: the checklist gives the same values. */
export function GeofenceRadar({ geofence, location, state, isCompact }: GeofenceRadarProps) {
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const size = isCompact
    ? MIN_SIZE
    : clamp(height - RESERVED_HEIGHT * fontScale, MIN_SIZE, FULL_SIZE);
  const scale = size / FULL_SIZE;
  const { geofenceRadius, marker } = getRadarLayout(geofence, location);
  const { tint, graphic } = colors.tones.accent;
  const markerColor = colors.tones[state === 'ready' ? 'success' : 'warning'].graphic;
  const isMarkerBelowSite = marker !== null && marker.y > SITE_RADIUS;
  const labelOffset = scale * (isMarkerBelowSite ? -geofenceRadius : geofenceRadius);

  return (
    <Column aria-hidden align="center" justify="center" style={styles.radar}>
      <Svg
        width={size}
        height={size}
        viewBox={`${-RADAR_EXTENT} ${-RADAR_EXTENT} ${FULL_SIZE} ${FULL_SIZE}`}
      >
        <Circle r={OUTER_RING_RADIUS} fill="none" stroke={colors.border} />
        <Circle r={INNER_RING_RADIUS} fill="none" stroke={colors.border} />
        <Circle r={geofenceRadius} fill={tint} stroke={graphic} strokeWidth={2} />
        {marker && (
          <G fill={markerColor}>
            <Circle cx={marker.x} cy={marker.y} r={marker.accuracyRadius} opacity={0.2} />
            <Line
              x2={marker.x}
              y2={marker.y}
              stroke={markerColor}
              strokeWidth={2}
              strokeDasharray="3 5"
            />
          </G>
        )}
        <Circle r={SITE_RADIUS} fill={colors.accent} />
      </Svg>
      <View style={styles.overlay}>
        {state === 'no_fix' ? (
          <ActivityIndicator color={colors.onAccent} />
        ) : (
          <Building2 size={24 * scale} color={colors.onAccent} />
        )}
      </View>
      <View
        style={[
          styles.overlay,
          styles.label,
          { backgroundColor: colors.surface, borderColor: graphic },
          { transform: [{ translateY: labelOffset }] },
        ]}
      >
        <Text variant="badge" tone="accent" maxFontSizeMultiplier={1.2}>
          {formatDistance(geofence.radiusM)}
        </Text>
      </View>
      {marker && (
        <View
          style={[
            styles.overlay,
            styles.marker,
            { backgroundColor: markerColor, borderColor: colors.surface },
            { transform: [{ translateX: marker.x * scale }, { translateY: marker.y * scale }] },
          ]}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The view box has a margin for the marker, which is usually empty.
  radar: { marginVertical: -spacing.xs },
  overlay: { position: 'absolute' },
  label: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  marker: { width: 20, height: 20, borderWidth: 3, borderRadius: radii.pill },
});
